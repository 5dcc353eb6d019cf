import { z } from "zod";

import { createEventEmitter } from "../../eventEmitter";
import {
  createWatchAdapters,
  type WatchAdapters,
} from "../../watch/watchAdapters";
import {
  LINK_STATUSES,
  type WatchTransport,
  type WatchTransportEvents,
} from "../../watch/WatchTransport";
import type { AppLifecycle } from "../AppLifecycle";
import type { Clock } from "../Clock";
import NativeWatchConnection from "./specs/NativeWatchConnection";

const linkStatusSchema = z.enum(LINK_STATUSES);

export function createNativeWatchAdapters(
  clock: Clock,
  appLifecycle: AppLifecycle,
): WatchAdapters {
  const { addListener, emitEvent } = createEventEmitter<WatchTransportEvents>();

  const transport: WatchTransport = {
    addListener,
    sendMessage: (message) => NativeWatchConnection.sendMessage(message),
    launchWatchApp: () => NativeWatchConnection.launchWatchApp(),
    startListening() {
      NativeWatchConnection.onMessage((message) =>
        emitEvent("message", message),
      );
      NativeWatchConnection.onLinkStatus((status) =>
        emitEvent("linkStatusChanged", linkStatusSchema.parse(status)),
      );
      NativeWatchConnection.startListening();
      NativeWatchConnection.refreshLinkStatus();
      // Android has no event for pairing a watch that lacks the app.
      appLifecycle.addListener("enteredForeground", () =>
        NativeWatchConnection.refreshLinkStatus(),
      );
    },
  };

  return createWatchAdapters(transport, clock);
}
