import { insertNightPauses } from "../../../../core/database/repositories/nightTimelineRepository";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { Night } from "../../../../models/Night";
import type { NightPause } from "../../../../models/NightPause";
import type { Progress } from "../../../../models/Progress";
import type {
  PlayerService,
  StopReason,
} from "../../../player/services/PlayerService";
import { isTemporaryStop } from "../../../player/services/stopReasons";
import { latestNightAtom } from "../../atoms/nightAtoms";
import { type BookPosition, findPositionAt } from "../listeningSegments";
import { getAutomaticEndMs, PAUSE_GRACE_PERIOD_MS } from "../nightSchedule";
import { createHeartRateMonitor } from "../recording/heartRateMonitor";
import type { NightStore } from "../recording/nightStore";
import {
  getPlayerPosition,
  type SegmentRecorder,
} from "../recording/segmentRecorder";
import { startAutoPause } from "./autoPause";
import { getResumingChanges, type NightRecording } from "./nightOpening";
import { recoverPause } from "./nightRecovery";
import { PAUSE_REASONS } from "./pauseReasons";

/** Moves the active night between its states as playback starts and stops. Each transition is synchronous. */
interface NightLifecycle {
  /** Makes a night that was just opened the active one, and awaits `startPlayback`. */
  beginNight(
    recording: NightRecording,
    startPlayback: () => Promise<void>,
  ): Promise<void>;
  /** Continues the night of an earlier process, paused where `lastProgress` was saved. */
  restoreNight(recording: NightRecording, lastProgress: Progress | null): void;
  endNight(): void;
  /**
   * Stops the measurement and ends the night once a pause has lasted long enough. A suspended app
   * gets no tick, so each event that can wake it calls this first.
   */
  applyDeadlines(): void;
}

export function startNightLifecycle(
  context: ServiceContext,
  player: PlayerService,
  nightStore: NightStore,
  recorder: SegmentRecorder,
): NightLifecycle {
  const { appLifecycle, clock } = context.platform;
  const { getActiveNight, changeNight } = nightStore;
  const monitor = createHeartRateMonitor(context, nightStore);
  // Before the auto-pause's listener, which would cancel a detection that has become final.
  player.addListener("command", applyDeadlines);
  const autoPause = startAutoPause(context, {
    player,
    nightStore,
    monitor,
    recorder,
  });
  /** Null while the book plays. */
  let stoppedAtMs: number | null = null;

  function loadRecording({ night, samples, segments }: NightRecording): void {
    monitor.loadNight(night, samples);
    recorder.loadSegments(segments);
    stoppedAtMs = clock.getTimeMs();
    context.store.set(latestNightAtom, night);
  }

  function pauseNight(
    night: Night,
    pause: NightPause,
    position: BookPosition | null,
  ): void {
    nightStore.bufferWrite((transaction) =>
      insertNightPauses(transaction, [pause]),
    );
    changeNight({
      state: "paused",
      pausedAt: pause.at,
      pauseReason: pause.reason,
      ...(position?.bookId === night.bookId && {
        pausedPositionSec: position.positionSec,
      }),
    });
  }

  function endNightAt(endMs: number): void {
    if (getActiveNight()) {
      autoPause.cancelDetection();
      recorder.stopRecording();
      recorder.loadSegments([]);
      monitor.unloadNight();
      monitor.setMeasuring(false);
      changeNight({ state: "ended", endedAt: formatTimestamp(endMs) });
    }
  }

  function applyDeadlines(): void {
    const night = getActiveNight();
    if (!night || stoppedAtMs === null) {
      monitor.setMeasuring(night !== null);
      return;
    }
    const isInGracePeriod =
      clock.getTimeMs() < stoppedAtMs + PAUSE_GRACE_PERIOD_MS;
    if (!isInGracePeriod && night.state === "asleepDetected") {
      // The fade was interrupted and never resumed.
      handlePlaybackStop("autoSleep");
    }
    const endMs = getAutomaticEndMs(clock, night, stoppedAtMs);
    if (clock.getTimeMs() >= endMs) {
      endNightAt(endMs);
    } else {
      monitor.setMeasuring(isInGracePeriod);
    }
  }

  function handlePlaybackStart(): void {
    applyDeadlines();
    const night = getActiveNight();
    const position = getPlayerPosition(player);
    if (!night || !position) {
      return;
    }
    stoppedAtMs = null;
    if (night.state === "paused") {
      monitor.getDetector()?.startSession(clock.getTimeMs());
      changeNight(getResumingChanges(night, position.bookId));
    }
    recorder.startRecording();
    monitor.setMeasuring(true);
  }

  function handlePlaybackStop(reason: StopReason): void {
    const night = getActiveNight();
    if (!night || night.state === "paused") {
      return;
    }
    recorder.stopRecording();
    stoppedAtMs ??= clock.getTimeMs();
    if (isTemporaryStop(reason)) {
      nightStore.flushWrites();
      return;
    }
    const pause = {
      nightId: night.id,
      at: formatTimestamp(stoppedAtMs),
      reason: PAUSE_REASONS[reason],
      sleepOnsetAt: autoPause.confirmDetection(),
    };
    pauseNight(night, pause, getPlayerPosition(player));
  }

  player.addListener("started", handlePlaybackStart);
  player.addListener("stopped", ({ reason }) => handlePlaybackStop(reason));
  clock.addListener("tick", applyDeadlines);
  appLifecycle.addListener("enteredForeground", applyDeadlines);

  return {
    applyDeadlines,

    endNight() {
      applyDeadlines();
      endNightAt(clock.getTimeMs());
    },

    async beginNight(recording, startPlayback) {
      loadRecording(recording);
      if (player.getPlaybackState().isPlaying) {
        handlePlaybackStart();
      }
      await startPlayback();
      // A Pause can cancel a queued Play without any event.
      const { isPlaying, stopReason } = player.getPlaybackState();
      if (!isPlaying && !isTemporaryStop(stopReason)) {
        handlePlaybackStop("user");
      }
    },

    restoreNight(recording, lastProgress) {
      const { night } = recording;
      loadRecording(recording);
      if (night.state !== "paused") {
        const pause = recoverPause(night, recorder, lastProgress);
        const position = findPositionAt(
          recorder.getSegments(),
          Date.parse(pause.at),
        );
        pauseNight(night, pause, position);
      }
      stoppedAtMs = Date.parse(getActiveNight()?.pausedAt ?? night.startedAt);
      applyDeadlines();
      // A Play from a headset may have launched this process.
      if (player.getPlaybackState().isPlaying) {
        handlePlaybackStart();
      }
    },
  };
}
