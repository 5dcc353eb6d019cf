export const SKIP_OPTIONS_SEC = [10, 15, 30, 60] as const;
export const MIN_SPEED = 0.5;
export const MAX_SPEED = 3;
export const MIN_VOLUME_DB = -20;

export type SkipSec = (typeof SKIP_OPTIONS_SEC)[number];
export type Appearance = "dark" | "light" | "system";

export type TimerSelection =
  { mode: "minutes"; minutes: number } | { mode: "endOfChapter" };

export interface Settings {
  skipSec: SkipSec;
  defaultSpeed: number;
  smartRewind: boolean;
  /** Gain relative to the system volume, from MIN_VOLUME_DB to 0. */
  volumeDb: number;
  /** The external output that playback last started on. */
  outputRouteName: string | null;
  lastTimer: TimerSelection;
  /** Whether each Play between the two minutes of the day starts `lastTimer`. */
  autoTimer: boolean;
  autoTimerStartMinuteOfDay: number;
  autoTimerEndMinuteOfDay: number;
  /** A night without a detection stops this long after the last command. Null disables it. */
  nightTimeoutMin: number | null;
  eveningReminder: boolean;
  appearance: Appearance;
  /** The language filter of Discover. Null includes every language. */
  catalogLanguage: string | null;
  diagnostics: boolean;
}

export const SETTING_DEFAULTS: Settings = {
  skipSec: 30,
  defaultSpeed: 1,
  smartRewind: true,
  volumeDb: 0,
  outputRouteName: null,
  lastTimer: { mode: "minutes", minutes: 30 },
  autoTimer: false,
  autoTimerStartMinuteOfDay: 21 * 60,
  autoTimerEndMinuteOfDay: 6 * 60,
  nightTimeoutMin: 90,
  eveningReminder: true,
  appearance: "dark",
  catalogLanguage: "English",
  diagnostics: true,
};
