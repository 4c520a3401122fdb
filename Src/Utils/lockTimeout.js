const LOCK_TIMEOUT_MS = 60_000;

/** Network time synchronization can step the wall clock by this much. */
const MAX_CLOCK_CORRECTION_MS = 2_000;

/**
 * Both arguments are `{wallMs, monotonicMs}`. The wall clock covers device sleep, and the monotonic
 * clock exposes a wall clock that was set back, in which case the elapsed time is unknown.
 */
export function hasLockTimeoutElapsed(backgroundTime, currentTime) {
  const wallElapsedMs = currentTime.wallMs - backgroundTime.wallMs;
  const monotonicElapsedMs = currentTime.monotonicMs - backgroundTime.monotonicMs;
  const wasClockSetBack = wallElapsedMs < monotonicElapsedMs - MAX_CLOCK_CORRECTION_MS;

  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
