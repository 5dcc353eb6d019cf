import { clampNumber } from "../../../../core/math";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { createBaseline } from "./baseline";
import { findBaselineDropOnsetMs } from "./baselineDropRule";
import { EPOCH_DURATION_MS } from "./epoch";
import { createSampleSeries } from "./sampleSeries";
import { isSignalWeak, SIGNAL_WINDOW_MS } from "./signalStrength";
import {
  advanceStabilityState,
  findStabilityOnsetMs,
  INITIAL_STABILITY_STATE,
  type StabilityState,
} from "./stabilityRule";

const MIN_BPM = 30;
const MAX_BPM = 220;
/** A watch needs time to start measuring, so a shorter session is never reported as weak. */
const MIN_OBSERVATION_MS = 5 * MS_PER_MINUTE;

export type SleepRule = "baselineDrop" | "stability";

export interface SleepDetection {
  rule: SleepRule;
  onsetMs: number;
}

/** Detects sleep in one night. It reads no clock, and accepts late, repeated and unordered samples. */
export interface SleepDetector {
  /** Returns false for a dropped sample: a duplicate, one before the night or one outside 30–220 bpm. */
  addHeartRate(timeMs: number, bpm: number): boolean;
  /** `startMs` is the start of the 30 s that `peakDeviationG` covers. */
  addMotion(startMs: number, peakDeviationG: number): void;
  /** Restarts the windows of both rules. */
  addCommand(timeMs: number): void;
  /** Starts a resumed session, which keeps the night's baseline. */
  startSession(timeMs: number): void;
  /** Evaluates the epochs that are complete at `timeMs`, up to the first in which a rule fires. */
  detectSleep(timeMs: number): SleepDetection | null;
  isSignalWeak(timeMs: number): boolean;
}

/** Of `rules` that fire in the same epoch, the first wins. */
export function createSleepDetector(
  nightStartMs: number,
  rules: SleepRule[] = ["baselineDrop", "stability"],
): SleepDetector {
  const heartRate = createSampleSeries();
  const motion = createSampleSeries();
  const baseline = createBaseline(heartRate, nightStartMs);
  let sessionStartMs = nightStartMs;
  let lastCommandMs = nightStartMs;
  let newestSampleMs = nightStartMs;
  let lastAddedSampleMs = -Infinity;
  let shortestIntervalMs = MS_PER_MINUTE;
  /** One per evaluated epoch of the session, so that evaluation can resume from any of them. */
  let stabilityStates: StabilityState[] = [];

  const getNextEpochEndMs = (): number =>
    sessionStartMs + (stabilityStates.length + 1) * EPOCH_DURATION_MS;

  function invalidateEpochsFrom(timeMs: number): void {
    const epochIndex = Math.floor(
      (timeMs - sessionStartMs) / EPOCH_DURATION_MS,
    );
    stabilityStates.length = clampNumber(epochIndex, 0, stabilityStates.length);
  }

  function evaluateNextEpoch(): SleepDetection | null {
    const endMs = getNextEpochEndMs();
    const epoch = {
      endMs,
      sessionStartMs,
      lastCommandMs,
      baselineBpm: baseline.findBpm(endMs),
      heartRate,
      motion,
    };
    const state = advanceStabilityState(
      stabilityStates.at(-1) ?? INITIAL_STABILITY_STATE,
      epoch,
    );
    stabilityStates.push(state);

    for (const rule of rules) {
      const onsetMs =
        rule === "baselineDrop"
          ? findBaselineDropOnsetMs(epoch)
          : findStabilityOnsetMs(state, epoch);
      if (onsetMs !== null) {
        return { rule, onsetMs };
      }
    }
    return null;
  }

  return {
    addHeartRate(timeMs, bpm) {
      const isValid =
        timeMs >= nightStartMs && bpm >= MIN_BPM && bpm <= MAX_BPM;
      if (!isValid || !heartRate.addValue(timeMs, bpm)) {
        return false;
      }
      baseline.invalidateFrom(timeMs);
      invalidateEpochsFrom(timeMs);
      newestSampleMs = Math.max(newestSampleMs, timeMs);
      shortestIntervalMs = Math.min(
        shortestIntervalMs,
        Math.abs(timeMs - lastAddedSampleMs),
      );
      lastAddedSampleMs = timeMs;
      return true;
    },

    addMotion(startMs, peakDeviationG) {
      // Stored at its last instant, so that no window starts before the movement has ended.
      const timeMs = startMs + EPOCH_DURATION_MS - 1;
      if (timeMs >= nightStartMs && motion.addValue(timeMs, peakDeviationG)) {
        invalidateEpochsFrom(timeMs);
      }
    },

    addCommand(timeMs) {
      lastCommandMs = timeMs;
      // A command on a boundary resets the epoch that ends there.
      invalidateEpochsFrom(timeMs - 1);
    },

    startSession(timeMs) {
      sessionStartMs = timeMs;
      lastCommandMs = timeMs;
      stabilityStates = [];
    },

    detectSleep(timeMs) {
      // Later epochs wait, because a batch that is still in transit may hold samples for them.
      const deliveredUntilMs = newestSampleMs + shortestIntervalMs;
      let detection: SleepDetection | null = null;
      while (
        !detection &&
        getNextEpochEndMs() <= Math.min(timeMs, deliveredUntilMs)
      ) {
        detection = evaluateNextEpoch();
      }
      return detection;
    },

    isSignalWeak: (timeMs) =>
      timeMs - sessionStartMs >= MIN_OBSERVATION_MS &&
      isSignalWeak(
        heartRate,
        Math.max(sessionStartMs, timeMs - SIGNAL_WINDOW_MS),
        timeMs,
      ),
  };
}
