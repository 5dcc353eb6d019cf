import type { PauseReason } from "./PauseReason";

/** "asleepDetected" lasts for the fade between a detection and its pause. */
export type NightState = "listening" | "asleepDetected" | "paused" | "ended";

export type RewindOfferState =
  "none" | "offered" | "applied" | "undone" | "dismissed";

export interface Night {
  id: string;
  kind: "night" | "nap";
  /** The local date on which the evening or the nap began, as "2027-01-07". */
  nightDate: string;
  /** The offset at `startedAt`. The night's times are displayed in it. */
  utcOffsetMin: number;
  state: NightState;
  startedAt: string;
  endedAt: string | null;
  /** The book that played at the onset, or last if there is no onset. It may have been deleted. */
  bookId: string;
  sleepOnsetAt: string | null;
  sleepOnsetPositionSec: number | null;
  /** The latest pause. */
  pausedAt: string | null;
  /** The position of the latest pause in `bookId`. */
  pausedPositionSec: number | null;
  /** Also null when the book ended, playback failed or the process was killed. */
  pauseReason: PauseReason | null;
  rewindOfferState: RewindOfferState;
  rewindPrevPositionSec: number | null;
  /** The state in which the Morning Summary last opened. Each detection clears it. */
  summaryShownInState: NightState | null;
}

export interface NightHistoryEntry extends Night {
  /** Null when the book was deleted. */
  bookTitle: string | null;
  /** Clock time with audio playing, over the whole night. */
  listenedSec: number;
  /** The part of `listenedSec` before the onset. Null without an onset. */
  listenedBeforeOnsetSec: number | null;
}
