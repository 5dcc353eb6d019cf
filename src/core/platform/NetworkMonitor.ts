import type { EventSource } from "../eventEmitter";

export interface NetworkMonitorEvents {
  connectivityChanged: { isOnline: boolean };
}

export interface NetworkMonitor extends EventSource<NetworkMonitorEvents> {
  isOnline(): boolean;
}
