import type { Clock } from "../platform/Clock";
import { getElapsedMs } from "../time/elapsedTime";

/** Long enough for a command to start the phone's process. */
const MAX_COMMAND_AGE_MS = 10_000;

/** Returns a function that accepts each fresh command once, and none that a newer one has overtaken. */
export function createCommandFilter(
  clock: Clock,
): (issuedAtMs: number) => boolean {
  let lastAcceptedMs = -Infinity;

  // A time in the future was taken before the phone's clock was set back, so its age is unknown.
  const isFresh = (timeMs: number): boolean =>
    getElapsedMs(timeMs, clock.getTimeMs()) <= MAX_COMMAND_AGE_MS;

  return (issuedAtMs) => {
    const isSuperseded =
      isFresh(lastAcceptedMs) && issuedAtMs <= lastAcceptedMs;
    if (!isFresh(issuedAtMs) || isSuperseded) {
      return false;
    }
    lastAcceptedMs = issuedAtMs;
    return true;
  };
}
