import type { EventSource } from "../eventEmitter";
import type { WatchCommand, WatchDisplay } from "../watch/messages";

export type WatchStatus =
  | "notPaired"
  /** Also when the installed app uses another protocol version. */
  | "appNotInstalled"
  | "unreachable"
  | "permissionDenied"
  | "connected";

export interface WatchConnectionEvents {
  statusChanged: WatchStatus;
  /** Stale, repeated and out-of-order commands are not emitted. */
  command: WatchCommand;
  failed:
    "invalidMessage" | "unsupportedVersion" | "staleCommand" | "launchRefused";
}

export interface WatchConnection extends EventSource<WatchConnectionEvents> {
  getStatus(): WatchStatus;
  /** Sets what the watch shows. An unchanged `display` is not sent again. */
  updateDisplay(display: WatchDisplay): void;
  /**
   * Starts the exchange of messages. Call it once, after the night is restored: an earlier call
   * would stop the watch's sensors and acknowledge samples that nothing stores.
   */
  openConnection(): void;
}
