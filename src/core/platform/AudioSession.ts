import type { EventSource } from "../eventEmitter";

export interface AudioRoute {
  /** A Bluetooth device has the same type and name on its media and call profiles. */
  type: "phone" | "wired" | "bluetooth" | "airPlay";
  name: string;
}

/** A command from the lock screen, the media notification or a headset. */
export type RemoteCommand =
  | { type: "play" | "pause" | "skipForward" | "skipBackward" }
  | { type: "nextTrack" | "previousTrack" }
  /** Sent by headsets that have a single button. */
  | { type: "togglePlayPause" }
  | { type: "seek"; chapterPositionSec: number };

export interface NowPlayingInfo {
  bookTitle: string;
  author: string;
  chapterTitle: string;
  coverUri: string | null;
  chapterDurationSec: number;
  chapterPositionSec: number;
  speed: number;
  skipSec: number;
  isPlaying: boolean;
}

export interface AudioSessionEvents {
  routeChanged: AudioRoute;
  /** The active external output is disconnecting. It may precede or follow `routeChanged`. */
  routeLost: void;
  interruptionBegan: void;
  interruptionEnded: { shouldResume: boolean };
  remoteCommand: RemoteCommand;
  /** The system's audio service restarted; the open file is invalid. */
  mediaServicesReset: void;
}

/** Audio focus, background execution, output routes and lock-screen controls. */
export interface AudioSession extends EventSource<AudioSessionEvents> {
  /** Takes audio focus and keeps the process running. Rejects when the system refuses. Safe to repeat. */
  activateSession(): Promise<void>;
  /** Gives up focus and removes the lock-screen controls. A pause does not call it. */
  deactivateSession(): void;
  getCurrentRoute(): AudioRoute;
  showRoutePicker(): void;
  updateNowPlaying(info: NowPlayingInfo): void;
  /** Asks the system not to suspend the process until `task` settles. */
  runBackgroundTask(task: () => Promise<void>): Promise<void>;
}
