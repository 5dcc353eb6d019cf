import type { EventSource } from "../eventEmitter";

export const LINK_STATUSES = [
  "notPaired",
  "appNotInstalled",
  "unreachable",
  "connected",
] as const;

/** What the phone's operating system knows about the watch. */
export type LinkStatus = (typeof LINK_STATUSES)[number];

export interface WatchTransportEvents {
  linkStatusChanged: LinkStatus;
  message: string;
}

/** WatchConnectivity or the Data Layer. A message may be lost, delayed, repeated or reordered. */
export interface WatchTransport extends EventSource<WatchTransportEvents> {
  /** Emits the link status and the messages buffered since the process started, then later ones. */
  startListening(): void;
  sendMessage(message: string): void;
  launchWatchApp(): Promise<void>;
}
