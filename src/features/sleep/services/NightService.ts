import type { Night } from "../../../models/Night";
import type { TimelineChange } from "../../../models/TimelineChange";
import type { CommandOrigin } from "../../player/services/PlayerService";
import type { BookPosition } from "./listeningSegments";

/** Why a night cannot start. */
export type NightBlocker =
  | "premiumRequired"
  | "noWatch"
  | "permissionDenied"
  | "noBook"
  | "bookFinished";

/** An unused rewind to a night's onset, in a book that still exists. */
export interface RewindOffer {
  night: Night;
  bookTitle: string;
  positionSec: number;
  /** One-based. */
  chapterNumber: number;
}

/** Records nights, pauses the book when the listener falls asleep and rewinds to that moment. */
export interface NightService {
  /**
   * Starts or reopens the night of the current date, or starts a nap, and plays the loaded book.
   * Rejects while `nightBlockerAtom` is set.
   */
  startNight(origin?: CommandOrigin): Promise<void>;
  /** Ends the active night, if there is one. Playback continues. */
  endNight(): Promise<void>;

  /**
   * Moves the night's book to the onset and offers Undo in a toast for 10 s. Rejects, and moves
   * nothing, when the night has no onset, the book was deleted or the write fails.
   */
  rewindToOnset(nightId: string): Promise<void>;
  /** Rewinds to a position from `findPositionAt` instead of the onset, then plays. */
  playFromPosition(nightId: string, position: BookPosition): Promise<void>;
  /** Does nothing unless the night's offer is open. */
  dismissOffer(nightId: string): Promise<void>;

  /** Clears `dueSummaryNightIdAtom`. The offer stays open. */
  markSummaryShown(nightId: string): void;
  /** Clears `isReminderPressPendingAtom`. */
  acknowledgeReminderPress(): void;

  /** Ends the night first if it is active. */
  deleteNight(nightId: string): Promise<void>;
  deleteAllNights(): Promise<void>;
  /** Reads the latest night and its offer again, after nights or books changed outside this service. */
  reloadLatestNight(): Promise<void>;
  /** Keeps the latest night's positions on the same audio after a book's chapter durations changed. */
  remapPositions(change: TimelineChange): void;
}
