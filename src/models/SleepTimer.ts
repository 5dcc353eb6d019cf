import type { TimerSelection } from "./Settings";

export const MIN_TIMER_MINUTES = 1;
export const MAX_TIMER_MINUTES = 240;
export const TIMER_EXTENSION_MINUTES = 10;
export const TIMER_FADE_SEC = 10;

export interface SleepTimer {
  selection: TimerSelection;
  /** Whether "Start every night" set it and the listener has not changed it. */
  isAutomatic: boolean;
  /** The listening time that was left when `endsAtMs` was computed. */
  remainingMs: number;
  /** Null while playback is paused. A minutes timer starts its fade then; a chapter's fade ends then. */
  endsAtMs: number | null;
  isFading: boolean;
}

export function isValidTimerLength(minutes: number): boolean {
  return (
    Number.isInteger(minutes) &&
    minutes >= MIN_TIMER_MINUTES &&
    minutes <= MAX_TIMER_MINUTES
  );
}
