import type { EventSource } from "../eventEmitter";

export type WatchStatus =
  | "notPaired"
  | "appNotInstalled"
  | "unreachable"
  | "permissionDenied"
  | "connected";

export interface WatchConnectionEvents {
  statusChanged: WatchStatus;
}

export interface WatchConnection extends EventSource<WatchConnectionEvents> {
  getStatus(): WatchStatus;
}
