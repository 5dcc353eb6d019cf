import type { AudioRoute } from "../../../../core/platform/AudioSession";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../../../../core/time/constants";
import { getElapsedMs } from "../../../../core/time/elapsedTime";
import { audioRouteAtom } from "../../atoms/playerAtoms";
import type { PlaybackController } from "../playback/playbackController";

/** Bluetooth needs a moment to leave its call profile. */
const ROUTE_RETURN_TIMEOUT_MS = 5000;
/** One call may be reported twice. A later report is another interruption, because iOS can omit an end. */
const REPEATED_REPORT_WINDOW_MS = 5 * MS_PER_MINUTE;
/** After a longer interruption the listener may be asleep, so playback does not resume. */
const INTERRUPTION_TIMEOUT_MS = 2 * MS_PER_HOUR;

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
  let interruptedAtMs = 0;
  let resumeDeadlineMs: number | null = null;

  const isInterrupted = (): boolean =>
    controller.getState().stopReason === "interruption";
  const getInterruptionDurationMs = (): number =>
    getElapsedMs(interruptedAtMs, clock.getTimeMs());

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
    const isRepeatedReport =
      isInterrupted() &&
      getInterruptionDurationMs() <= REPEATED_REPORT_WINDOW_MS;
    if (controller.getState().isPlaying) {
      savedRoute = store.get(audioRouteAtom);
      interruptedAtMs = clock.getTimeMs();
      controller.stopPlayback("interruption");
    } else if (!isRepeatedReport) {
      // Cancels the resume after a download or an earlier interruption.
      controller.stopPlayback("user");
    }
  });
  audioSession.addListener("interruptionEnded", ({ shouldResume }) => {
    if (
      shouldResume &&
      getInterruptionDurationMs() <= INTERRUPTION_TIMEOUT_MS
    ) {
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
