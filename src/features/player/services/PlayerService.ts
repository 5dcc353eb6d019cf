import type { EventSource } from "../../../core/eventEmitter";
import type { BookWithChapters } from "../../../models/Book";
import type { PauseReason } from "../../../models/PauseReason";

/** "remote" is the lock screen, the media notification or a headset. */
export type CommandOrigin = "screen" | "remote" | "watch";

export type StopReason =
  | PauseReason
  | "interruption"
  | "waitingForDownload"
  | "fileError"
  | "outputUnavailable"
  | "finished"
  | "bookChanged";

export interface PlaybackState {
  isPlaying: boolean;
  /** Null while playing, and for a book that has not played since it was loaded. */
  stopReason: StopReason | null;
}

/** A "nightTimeout" fade stops with the reason "timer". */
export type FadeReason = "autoSleep" | "timer" | "nightTimeout";

/** A command that the player does not execute, but that shows that the listener is awake. */
type ReportedCommandType = "timer" | "bookmark";

/** Listeners run synchronously. Except for `command`, the getters already return the new state. */
export interface PlayerEvents {
  /** The listener issued a command. Emitted before it takes effect, also when it changes nothing. */
  command: {
    type:
      | "play"
      | "pause"
      | "skip"
      | "seek"
      | "speed"
      | "volume"
      | ReportedCommandType;
    /** Null for a reported command. */
    origin: CommandOrigin | null;
  };
  /** `origin` is null when playback resumes by itself, after a call or a download. */
  started: { origin: CommandOrigin | null };
  /**
   * Playback stopped, or the resume after an interruption or a download was canceled.
   * A change of file between chapters emits neither `stopped` nor `started`.
   */
  stopped: { reason: StopReason };
  /** Playback advanced; a few times a second. */
  positionChanged: void;
  /** The position was moved, while playing or paused. */
  seeked: { fromPositionSec: number; toPositionSec: number };
  speedChanged: void;
  /** A book was loaded, reloaded or unloaded. */
  bookChanged: void;
}

/**
 * Plays one book at a time. Positions are absolute in the book. Commands run in the order they
 * were issued, and `origin` defaults to "screen". A playback failure becomes a StopReason;
 * a promise rejects only when the database fails.
 */
export interface PlayerService extends EventSource<PlayerEvents> {
  getLoadedBook(): BookWithChapters | null;
  getPlaybackState(): PlaybackState;
  getPositionSec(): number;
  getSpeed(): number;

  /** Loads `bookId` paused at its saved position. Does nothing when it is already loaded. */
  loadBook(bookId: string): Promise<void>;
  /** Loads `bookId` and plays it, from `positionSec` when given. */
  playBook(bookId: string, positionSec?: number): Promise<void>;
  /**
   * Reads `bookId` again after its rows changed, if it is loaded. Playback keeps its offset in the
   * current chapter, and continues if it was waiting for a chapter that is now available.
   */
  reloadBook(bookId: string): Promise<void>;
  /** Stops and unloads `bookId`, if it is loaded. */
  unloadBook(bookId: string): Promise<void>;

  /** Does nothing while playing, or when the book is finished. */
  startPlayback(origin?: CommandOrigin): Promise<void>;
  /**
   * For a Play that has to wait for other work. Returns the function that issues it, which does
   * nothing if a Pause or a route loss came in between.
   */
  deferPlayback(origin?: CommandOrigin): () => Promise<void>;
  /** Silences the audio at once. Does nothing while paused. */
  pausePlayback(origin?: CommandOrigin): Promise<void>;
  skipBySeconds(offsetSec: number, origin?: CommandOrigin): Promise<void>;
  /**
   * A jump longer than the skip length enters the position history and offers Undo in a toast.
   * Any move to the end of the book finishes it, also while paused.
   */
  seekToPosition(positionSec: number, origin?: CommandOrigin): Promise<void>;
  /** Loads `bookId` and seeks without a history entry or a toast, as an Undo needs. */
  restorePosition(bookId: string, positionSec: number): Promise<void>;
  /** Stores the speed with the loaded book. */
  setSpeed(speed: number): Promise<void>;
  setVolume(volumeDb: number, origin?: CommandOrigin): Promise<void>;
  /** Emits `command`, and changes nothing. */
  reportCommand(type: ReportedCommandType): void;

  /**
   * Fades to silence over `durationSec` of clock time, then stops with `reason`. Each reason has its own
   * fade; the first to end stops playback. Any stop ends every fade, and the next start has the full volume.
   */
  startFade(reason: FadeReason, durationSec: number): void;
  cancelFade(reason: FadeReason): void;
  /**
   * Stops with the reason "timer" when playback reaches `positionSec`, and saves exactly that
   * position. Null, a seek or another book clears it.
   */
  setStopPosition(positionSec: number | null): void;
}
