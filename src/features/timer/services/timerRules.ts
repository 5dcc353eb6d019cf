import { clampNumber } from "../../../core/math";
import type { TimerSelection } from "../../../models/Settings";
import {
  isValidTimerLength,
  MAX_TIMER_MINUTES,
  MIN_TIMER_MINUTES,
  type SleepTimer,
} from "../../../models/SleepTimer";

export function getRemainingMs(
  { endsAtMs, remainingMs }: SleepTimer,
  timeMs: number,
): number {
  return endsAtMs === null
    ? remainingMs
    : clampNumber(endsAtMs - timeMs, 0, remainingMs);
}

/** Whether a minutes timer has run out. A chapter timer stops playback at the moment that it does. */
export function isTimerExpired(
  timer: SleepTimer | null,
  timeMs: number,
): boolean {
  return (
    timer?.selection.mode === "minutes" && getRemainingMs(timer, timeMs) === 0
  );
}

export function validateSelection(selection: TimerSelection): void {
  if (selection.mode === "minutes" && !isValidTimerLength(selection.minutes)) {
    throw new RangeError(
      `minutes must be an integer from ${MIN_TIMER_MINUTES} to ${MAX_TIMER_MINUTES}, got ${selection.minutes}`,
    );
  }
}
