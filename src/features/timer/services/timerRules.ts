import { clampNumber } from "../../../core/math";
import type { SleepTimer } from "../../../models/SleepTimer";

export function getRemainingMs(
  { endsAtMs, remainingMs }: SleepTimer,
  timeMs: number,
): number {
  return endsAtMs === null
    ? remainingMs
    : clampNumber(endsAtMs - timeMs, 0, remainingMs);
}
