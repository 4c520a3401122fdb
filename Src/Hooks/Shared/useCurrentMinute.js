import { useEffect, useState } from "react";

const MINUTE_MS = 60_000;

/** The current time in milliseconds, updated once a minute. */
export function useCurrentMinute() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);

  return now;
}
