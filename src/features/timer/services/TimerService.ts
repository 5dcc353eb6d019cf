import type { TimerSelection } from "../../../models/Settings";
import type { SleepTimer } from "../../../models/SleepTimer";

/** The sleep timer. It counts listening time, so it holds while playback is paused. */
export interface TimerService {
  getTimer(): SleepTimer | null;
  /**
   * Replaces the timer at once, then stores `selection` as the last-used timer.
   * Rejects when its length fails `isValidTimerLength`.
   */
  startTimer(selection: TimerSelection): Promise<void>;
  /** Adds TIMER_EXTENSION_MINUTES to the remaining time, and restores the volume during the fade. */
  extendTimer(): void;
  cancelTimer(): void;
  /** An active night cancels an automatic timer and suppresses new ones. The listener's own timer keeps running. */
  setNightActive(isActive: boolean): void;
}
