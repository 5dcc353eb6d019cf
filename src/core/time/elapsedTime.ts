/** The absolute difference, so that a clock that is set back cannot extend a backoff or an interval. */
export function getElapsedMs(
  startTimeMs: number,
  currentTimeMs: number,
): number {
  return Math.abs(currentTimeMs - startTimeMs);
}
