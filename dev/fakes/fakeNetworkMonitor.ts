import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  NetworkMonitor,
  NetworkMonitorEvents,
} from "../../src/core/platform/NetworkMonitor";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
  /** Read by the preview's downloader. */
  conditions: { isSlow: boolean; dropsConnections: boolean };
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const { addListener, emitEvent } = createEventEmitter<NetworkMonitorEvents>();
  let isOnline = true;

  return {
    addListener,
    conditions: { isSlow: false, dropsConnections: false },
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      emitEvent("connectivityChanged", { isOnline });
    },
  };
}
