import type { AudioRoute } from "../../../core/platform/AudioSession";
import type { ServiceContext } from "../../../core/ServiceContext";
import { audioRouteAtom } from "../atoms/playerAtoms";
import type { PlaybackController } from "./playbackController";

/** Bluetooth needs a moment to leave its call profile. */
const ROUTE_RETURN_TIMEOUT_MS = 5000;

function isSameRoute(left: AudioRoute, right: AudioRoute): boolean {
  // The phone's earpiece and speaker have different names.
  return (
    left.type === right.type &&
    (left.type === "phone" || left.name === right.name)
  );
}

/** Pauses for a call or an alarm, and resumes only that playback, on the route it had. */
export function startInterruptionHandling(
  { platform, store }: ServiceContext,
  controller: PlaybackController,
): void {
  const { audioSession, clock } = platform;
  let savedRoute = audioSession.getCurrentRoute();
  let resumeDeadlineMs: number | null = null;

  const isInterrupted = (): boolean =>
    controller.getState().stopReason === "interruption";

  function resumeIfRouteReturned(): void {
    if (resumeDeadlineMs === null || !isInterrupted()) {
      return;
    }
    if (clock.getTimeMs() > resumeDeadlineMs) {
      controller.stopPlayback(
        savedRoute.type === "phone" ? "user" : "speakerLost",
      );
    } else if (isSameRoute(audioSession.getCurrentRoute(), savedRoute)) {
      void controller.startPlayback(null);
    }
  }

  audioSession.addListener("interruptionBegan", () => {
    resumeDeadlineMs = null;
    if (!isInterrupted()) {
      savedRoute = store.get(audioRouteAtom);
      controller.stopPlayback("interruption");
    }
  });
  audioSession.addListener("interruptionEnded", ({ shouldResume }) => {
    if (shouldResume) {
      resumeDeadlineMs = clock.getTimeMs() + ROUTE_RETURN_TIMEOUT_MS;
      resumeIfRouteReturned();
    } else if (isInterrupted()) {
      controller.stopPlayback("user");
    }
  });
  audioSession.addListener("mediaServicesReset", () => {
    controller.stopPlayback("outputUnavailable");
    controller.transport.closeFile();
  });
  audioSession.addListener("routeChanged", resumeIfRouteReturned);
  clock.addListener("tick", resumeIfRouteReturned);
}
