import type { NightChanges } from "../../../../core/database/repositories/nightRepository";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { Night, RewindOfferState } from "../../../../models/Night";
import type { PlayerService } from "../../../player/services/PlayerService";
import type { SleepDetection } from "../detection/sleepDetector";
import { findPositionAt } from "../listeningSegments";
import type { HeartRateMonitor } from "../recording/heartRateMonitor";
import type { NightStore } from "../recording/nightStore";
import type { SegmentRecorder } from "../recording/segmentRecorder";
import { addActivityListener } from "./listenerActivity";

const AUTO_PAUSE_FADE_SEC = 20;

/** A night keeps its first onset until the listener has rewound. */
const ONSET_PRESERVING_STATES: RewindOfferState[] = ["offered", "dismissed"];

/** Records the onset and fades the book out when the detector fires. */
interface AutoPause {
  /** Reverts the detection of a running fade, and restores the volume. */
  cancelDetection(): void;
  /** Makes the detection of a running fade final and returns its onset, or null if there is none. */
  confirmDetection(): string | null;
}

interface AutoPauseDependencies {
  player: PlayerService;
  nightStore: NightStore;
  monitor: HeartRateMonitor;
  recorder: SegmentRecorder;
}

/** The values that `changes` would overwrite. */
function getRevertingChanges(
  night: Night,
  changes: NightChanges,
): NightChanges {
  return Object.fromEntries(
    Object.entries(night).filter(([key]) => key in changes),
  );
}

export function startAutoPause(
  { logger, platform: { clock } }: ServiceContext,
  { player, nightStore, monitor, recorder }: AutoPauseDependencies,
): AutoPause {
  let pendingDetection: {
    onsetAt: string;
    revertingChanges: NightChanges;
  } | null = null;

  function getOnsetChanges(night: Night, onsetMs: number): NightChanges {
    const position = findPositionAt(recorder.getSegments(), onsetMs);
    if (!position || ONSET_PRESERVING_STATES.includes(night.rewindOfferState)) {
      return {};
    }
    return {
      bookId: position.bookId,
      sleepOnsetAt: formatTimestamp(onsetMs),
      sleepOnsetPositionSec: position.positionSec,
      rewindOfferState: "offered",
      rewindPrevPositionSec: null,
    };
  }

  function applyDetection(
    night: Night,
    { rule, onsetMs }: SleepDetection,
  ): void {
    const changes: NightChanges = {
      ...getOnsetChanges(night, onsetMs),
      state: "asleepDetected",
      summaryShownInState: null,
    };
    pendingDetection = {
      onsetAt: formatTimestamp(onsetMs),
      revertingChanges: getRevertingChanges(night, changes),
    };
    nightStore.changeNight(changes);
    player.startFade("autoSleep", AUTO_PAUSE_FADE_SEC);
    logger.logEvent("sleep.detected", rule);
  }

  function cancelDetection(): void {
    if (pendingDetection) {
      nightStore.changeNight(pendingDetection.revertingChanges);
      pendingDetection = null;
      player.cancelFade("autoSleep");
    }
  }

  // On the tick instead of on each sample, so that a batch is evaluated as a whole.
  clock.addListener("tick", () => {
    const night = nightStore.getActiveNight();
    if (night?.state !== "listening" || !player.getPlaybackState().isPlaying) {
      return;
    }
    const detection = monitor.getDetector()?.detectSleep(clock.getTimeMs());
    if (detection) {
      applyDetection(night, detection);
    }
  });

  addActivityListener(clock, player, (timeMs) =>
    monitor.getDetector()?.addCommand(timeMs),
  );
  player.addListener("command", ({ type }) => {
    if (type !== "pause") {
      cancelDetection();
    }
  });

  // An interruption ends the fade, but not the detection.
  player.addListener("started", () => {
    if (pendingDetection) {
      player.startFade("autoSleep", AUTO_PAUSE_FADE_SEC);
    }
  });

  return {
    cancelDetection,
    confirmDetection() {
      const onsetAt = pendingDetection?.onsetAt ?? null;
      pendingDetection = null;
      return onsetAt;
    },
  };
}
