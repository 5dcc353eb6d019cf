import { Platform } from "react-native";

import { createEventEmitter, type EventSource } from "../../../eventEmitter";
import { MS_PER_HOUR } from "../../../time/constants";
import type { AudioSession, AudioSessionEvents } from "../../AudioSession";
import type { Clock } from "../../Clock";
import NativeAudioSession from "../specs/NativeAudioSession";

/** Android's foreground service outlasts a paused night, in which the watch may send Play. */
const PAUSED_SERVICE_TIMEOUT_MS = 13 * MS_PER_HOUR;

function observeSession(clock: Clock): EventSource<AudioSessionEvents> {
  const { addListener, emitEvent } = createEventEmitter<AudioSessionEvents>();
  NativeAudioSession.startObserving();
  let reportedRoute = NativeAudioSession.getCurrentRoute();

  function reportRouteChange(): void {
    const route = NativeAudioSession.getCurrentRoute();
    if (
      route.type !== reportedRoute.type ||
      route.name !== reportedRoute.name
    ) {
      reportedRoute = route;
      emitEvent("routeChanged", route);
    }
  }

  // Android has no event for a switch between two connected outputs.
  clock.addListener("tick", reportRouteChange);
  NativeAudioSession.onOutputsChanged(reportRouteChange);
  NativeAudioSession.onRouteLost(() => emitEvent("routeLost"));
  NativeAudioSession.onInterruptionBegan(() => emitEvent("interruptionBegan"));
  NativeAudioSession.onInterruptionEnded((event) =>
    emitEvent("interruptionEnded", event),
  );
  NativeAudioSession.onRemoteCommand((command) => {
    // The Play that a speaker sends as it connects can arrive before the route event.
    reportRouteChange();
    emitEvent("remoteCommand", command);
  });
  NativeAudioSession.onRemoteSeek(({ chapterPositionSec }) =>
    emitEvent("remoteCommand", { type: "seek", chapterPositionSec }),
  );
  NativeAudioSession.onMediaServicesReset(() =>
    emitEvent("mediaServicesReset"),
  );
  return { addListener };
}

export function createNativeAudioSession(clock: Clock): AudioSession {
  let backgroundTaskCount = 0;
  let deactivationDeadlineMs = Infinity;

  function deactivateSession(): void {
    deactivationDeadlineMs = Infinity;
    NativeAudioSession.deactivateSession();
  }

  clock.addListener("tick", () => {
    if (clock.getTimeMs() >= deactivationDeadlineMs) {
      deactivateSession();
    }
  });

  return {
    ...observeSession(clock),
    activateSession: () => NativeAudioSession.activateSession(),
    deactivateSession,
    getCurrentRoute: () => NativeAudioSession.getCurrentRoute(),
    showRoutePicker: () => NativeAudioSession.showRoutePicker(),
    updateNowPlaying(info) {
      deactivationDeadlineMs =
        Platform.OS === "android" && !info.isPlaying
          ? clock.getTimeMs() + PAUSED_SERVICE_TIMEOUT_MS
          : Infinity;
      NativeAudioSession.updateNowPlaying(info);
    },
    async runBackgroundTask(task) {
      backgroundTaskCount += 1;
      NativeAudioSession.beginBackgroundTask();
      try {
        await task();
      } finally {
        backgroundTaskCount -= 1;
        if (backgroundTaskCount === 0) {
          NativeAudioSession.endBackgroundTask();
        }
      }
    },
  };
}
