import type { HeartRateSample } from "../../../../core/platform/HeartRateSource";
import { MS_PER_SECOND } from "../../../../core/time/constants";
import type { Range } from "./scales";

/** Longer than the interval of a watch that reports once a minute. */
const MIN_GAP_SEC = 100;
/** Neighboring means are one interval apart, so a longer distance is a missing one. */
const GAP_INTERVAL_RATIO = 1.75;
const SMOOTHING_TIME_CONSTANT_MS = 90_000;
const AXIS_MARGIN_BPM = 4;
const EMPTY_AXIS_RANGE: Range = { min: 45, max: 75 };

export interface HeartRatePoint {
  timeMs: number;
  bpm: number;
}

export interface HeartRateSeries {
  /** The points, split at each gap in the signal. */
  runs: HeartRatePoint[][];
  /** Points further apart than this have a gap between them. */
  maxStepMs: number;
  /** Null without samples. */
  bpmRange: Range | null;
  axisRange: Range;
}

/** `samples` are in order. Pass `meanIntervalSec` when each is the mean of that interval. */
export function buildHeartRateSeries(
  samples: HeartRateSample[],
  meanIntervalSec = 0,
): HeartRateSeries {
  const maxStepMs =
    Math.max(MIN_GAP_SEC, meanIntervalSec * GAP_INTERVAL_RATIO) * MS_PER_SECOND;
  if (samples.length === 0) {
    return { runs: [], maxStepMs, bpmRange: null, axisRange: EMPTY_AXIS_RANGE };
  }

  const runs: HeartRatePoint[][] = [];
  let previousTimeMs = -Infinity;
  for (const { at, bpm } of samples) {
    const timeMs = Date.parse(at);
    if (timeMs - previousTimeMs > maxStepMs) {
      runs.push([]);
    }
    runs[runs.length - 1].push({ timeMs, bpm });
    previousTimeMs = timeMs;
  }

  const values = samples.map(({ bpm }) => Math.round(bpm));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    runs,
    maxStepMs,
    bpmRange: { min, max },
    axisRange: { min: min - AXIS_MARGIN_BPM, max: max + AXIS_MARGIN_BPM },
  };
}

/** The heart rate nearest to `timeMs`, or null inside a gap. */
export function findBpmAt(
  { runs, maxStepMs }: HeartRateSeries,
  timeMs: number,
): number | null {
  const getDistanceMs = (point: HeartRatePoint): number =>
    Math.abs(point.timeMs - timeMs);
  const nearestPoint = runs
    .flat()
    .filter((point) => getDistanceMs(point) <= maxStepMs / 2)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))
    .at(0);
  return nearestPoint ? Math.round(nearestPoint.bpm) : null;
}

/** An exponential moving average, which shows the trend of raw samples without their short surges. */
export function smoothSamples(samples: HeartRateSample[]): HeartRateSample[] {
  let previous = samples[0];
  return samples.map(({ at, bpm }) => {
    const previousWeight = Math.exp(
      (Date.parse(previous.at) - Date.parse(at)) / SMOOTHING_TIME_CONSTANT_MS,
    );
    previous = { at, bpm: bpm + (previous.bpm - bpm) * previousWeight };
    return previous;
  });
}
