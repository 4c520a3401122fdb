import { useCallback, useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

function createCountdown(seconds) {
  return { remainingSeconds: seconds, deadlineMs: Date.now() + seconds * 1000 };
}

/** Returns `[remainingSeconds, restart(seconds)]`. Time in the background counts too. */
export function useCountdown(initialSeconds) {
  const [{ remainingSeconds, deadlineMs }, setCountdown] = useState(() =>
    createCountdown(initialSeconds),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      const seconds = Math.max(0, Math.round((deadlineMs - Date.now()) / 1000));
      setCountdown({ remainingSeconds: seconds, deadlineMs });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deadlineMs, isRunning]);

  const restart = useCallback((seconds) => setCountdown(createCountdown(seconds)), []);

  return [remainingSeconds, restart];
}
