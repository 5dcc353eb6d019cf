import { computeMean, computeMedian } from "../../../../core/math";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import {
  type Epoch,
  EPOCH_DURATION_MS,
  hasMovement,
  isMinuteEnd,
} from "./epoch";

interface Thresholds {
  /** A sample above this multiple of the trailing median is a surge. */
  surgeRatio: number;
  /** The length of a run without a reset that counts as sleep. */
  sleepRunMs: number;
}

const HEART_RATE_THRESHOLDS: Thresholds = {
  surgeRatio: 1.08,
  sleepRunMs: 14 * MS_PER_MINUTE,
};
const MOTION_THRESHOLDS: Thresholds = {
  surgeRatio: 1.15,
  sleepRunMs: 10 * MS_PER_MINUTE,
};

const MEDIAN_WINDOW_MS = 5 * MS_PER_MINUTE;
const COVERAGE_WINDOW_MS = 3 * MS_PER_MINUTE;
const MAX_SAMPLE_INTERVAL_MS = 15_000;
const MIN_RANGE_RATIO = 1.05;
const ONSET_RUN_MS = 3 * MS_PER_MINUTE;

export interface StabilityState {
  /** The extremes of the session's 1-minute means. */
  lowestMeanBpm: number;
  highestMeanBpm: number;
  /** The time since the last reset. */
  runDurationMs: number;
  /** The start of the first 3-minute run. It errs early, because a late rewind skips audio. */
  onsetMs: number | null;
}

export const INITIAL_STABILITY_STATE: StabilityState = {
  lowestMeanBpm: Infinity,
  highestMeanBpm: 0,
  runDurationMs: 0,
  onsetMs: null,
};

function getThresholds({ motion, endMs }: Epoch): Thresholds {
  return motion.listValues(endMs - COVERAGE_WINDOW_MS, endMs).length > 0
    ? MOTION_THRESHOLDS
    : HEART_RATE_THRESHOLDS;
}

function listTrailingBpm(
  { heartRate, endMs }: Epoch,
  durationMs: number,
): number[] {
  return heartRate.listValues(endMs - durationMs, endMs);
}

function isSparse(epoch: Epoch): boolean {
  return (
    listTrailingBpm(epoch, COVERAGE_WINDOW_MS).length <
    COVERAGE_WINDOW_MS / MAX_SAMPLE_INTERVAL_MS
  );
}

/** Requires an epoch that is not sparse. */
function hasSurge(epoch: Epoch): boolean {
  const limitBpm =
    getThresholds(epoch).surgeRatio *
    computeMedian(listTrailingBpm(epoch, MEDIAN_WINDOW_MS));
  return listTrailingBpm(epoch, EPOCH_DURATION_MS).some(
    (bpm) => bpm > limitBpm,
  );
}

/** Returns the state after `epoch`. */
export function advanceStabilityState(
  state: StabilityState,
  epoch: Epoch,
): StabilityState {
  const minuteBpm = isMinuteEnd(epoch)
    ? listTrailingBpm(epoch, MS_PER_MINUTE)
    : [];
  const newMeansBpm = minuteBpm.length > 0 ? [computeMean(minuteBpm)] : [];
  const lowestMeanBpm = Math.min(state.lowestMeanBpm, ...newMeansBpm);
  const highestMeanBpm = Math.max(state.highestMeanBpm, ...newMeansBpm);

  if (epoch.endMs - EPOCH_DURATION_MS < epoch.lastCommandMs) {
    return { ...INITIAL_STABILITY_STATE, lowestMeanBpm, highestMeanBpm };
  }
  const isReset =
    highestMeanBpm < MIN_RANGE_RATIO * lowestMeanBpm ||
    hasMovement(epoch, EPOCH_DURATION_MS) ||
    isSparse(epoch) ||
    hasSurge(epoch);
  const runDurationMs = isReset ? 0 : state.runDurationMs + EPOCH_DURATION_MS;
  const onsetMs =
    state.onsetMs ??
    (runDurationMs >= ONSET_RUN_MS ? epoch.endMs - runDurationMs : null);
  return { lowestMeanBpm, highestMeanBpm, runDurationMs, onsetMs };
}

/** Returns the onset once the surges and movements of a wakeful listener have stopped for long enough. */
export function findStabilityOnsetMs(
  state: StabilityState,
  epoch: Epoch,
): number | null {
  return state.runDurationMs >= getThresholds(epoch).sleepRunMs
    ? state.onsetMs
    : null;
}
