import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

// Codegen resolves no imports, so these types repeat those in AudioSession.ts.

type Route = {
  type: "phone" | "wired" | "bluetooth" | "airPlay";
  name: string;
};

type NowPlaying = {
  bookTitle: string;
  author: string;
  chapterTitle: string;
  coverUri: string | null;
  chapterDurationSec: number;
  chapterPositionSec: number;
  speed: number;
  skipSec: number;
  isPlaying: boolean;
};

type RemoteCommand = {
  type:
    | "play"
    | "pause"
    | "togglePlayPause"
    | "skipForward"
    | "skipBackward"
    | "nextTrack"
    | "previousTrack";
};

type RemoteSeek = { chapterPositionSec: number };

type InterruptionEnd = { shouldResume: boolean };

export interface Spec extends TurboModule {
  /** Call it once, before any other method. No event is emitted earlier. */
  startObserving(): void;
  activateSession(): Promise<void>;
  deactivateSession(): void;
  getCurrentRoute(): Route;
  showRoutePicker(): void;
  /** May precede `activateSession`. */
  updateNowPlaying(nowPlaying: NowPlaying): void;
  /** Safe to repeat. One `endBackgroundTask` ends the task. */
  beginBackgroundTask(): void;
  endBackgroundTask(): void;

  /** The outputs changed. The current route may be the same. */
  readonly onOutputsChanged: CodegenTypes.EventEmitter<void>;
  readonly onRouteLost: CodegenTypes.EventEmitter<void>;
  readonly onInterruptionBegan: CodegenTypes.EventEmitter<void>;
  readonly onInterruptionEnded: CodegenTypes.EventEmitter<InterruptionEnd>;
  readonly onRemoteCommand: CodegenTypes.EventEmitter<RemoteCommand>;
  readonly onRemoteSeek: CodegenTypes.EventEmitter<RemoteSeek>;
  /** iOS only. */
  readonly onMediaServicesReset: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AudioSession");
