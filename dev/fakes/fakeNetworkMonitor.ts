import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  NetworkMonitor,
  NetworkMonitorEvents,
} from "../../src/core/platform/NetworkMonitor";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { addListener, emitEvent } = createEventEmitter<NetworkMonitorEvents>();
  let isOnline = true;

  return {
    addListener,
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      emitEvent("connectivityChanged", { isOnline });
    },
  };
}
