import NetInfo from "@react-native-community/netinfo";

import { createEventEmitter } from "../../eventEmitter";
import type { NetworkMonitor, NetworkMonitorEvents } from "../NetworkMonitor";

export function createNativeNetworkMonitor(): NetworkMonitor {
  const { addListener, emitEvent } = createEventEmitter<NetworkMonitorEvents>();
  let isOnline = true;

  // On iOS the library would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means that the state is not known yet.
    if (isConnected !== null && isConnected !== isOnline) {
      isOnline = isConnected;
      emitEvent("connectivityChanged", { isOnline });
    }
  });

  return { addListener, isOnline: () => isOnline };
}
