import type { LinkStatus } from "../../../src/core/watch/WatchTransport";

let messageListener = (_message: string) => {};
let statusListener = (_status: string) => {};

/** Stands in for the TurboModule. A new listener replaces the old one, as a new process does. */
export const mockWatchModule = {
  startListening: jest.fn(),
  refreshLinkStatus: jest.fn(() => statusListener("connected")),
  sendMessage: jest.fn<void, [string]>(),
  launchWatchApp: jest.fn(async () => {}),
  onMessage(listener: typeof messageListener) {
    messageListener = listener;
  },
  onLinkStatus(listener: typeof statusListener) {
    statusListener = listener;
  },
};

export function emitWatchText(text: string) {
  messageListener(text);
}

export function emitWatchMessage(body: object) {
  emitWatchText(JSON.stringify({ version: 1, body }));
}

export function emitLinkStatus(status: LinkStatus) {
  statusListener(status);
}
