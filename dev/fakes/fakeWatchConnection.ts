import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  WatchConnection,
  WatchConnectionEvents,
  WatchStatus,
} from "../../src/core/platform/WatchConnection";

export interface FakeWatchConnection extends WatchConnection {
  setStatus(status: WatchStatus): void;
}

export function createFakeWatchConnection(): FakeWatchConnection {
  const { addListener, emitEvent } =
    createEventEmitter<WatchConnectionEvents>();
  let currentStatus: WatchStatus = "connected";

  return {
    addListener,
    getStatus: () => currentStatus,
    setStatus(status) {
      currentStatus = status;
      emitEvent("statusChanged", status);
    },
  };
}
