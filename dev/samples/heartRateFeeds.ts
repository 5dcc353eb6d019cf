import { SECONDS_PER_MINUTE } from "../../src/core/time/constants";
import type { FeedSample } from "../fakes/fakeHeartRateSource";

const WATCH_INTERVAL_SEC = 5;
const WEAK_SIGNAL_INTERVAL_SEC = 180;
const SCRIPT_DURATION_MIN = 10 * 60;
const SURGE_PERIOD_SEC = 120;
const SURGE_DURATION_SEC = 10;
const SURGE_BPM = 11;
const AWAKE_BPM = 70;
const ASLEEP_BPM = 58;

interface FeedPhase {
  durationMin: number;
  bpm: number;
}

interface FeedOptions {
  intervalSec?: number;
  /** The largest deviation of a sample from its phase. */
  noiseBpm?: number;
}

/** A repeatable pseudorandom number in [-1, 1]. */
function getNoise(seed: number): number {
  return (Math.sin(seed) * 10_000) % 1;
}

function sampleSignal(
  durationMin: number,
  intervalSec: number,
  getBpm: (elapsedSec: number) => number,
): FeedSample[] {
  return Array.from(
    { length: Math.ceil((durationMin * SECONDS_PER_MINUTE) / intervalSec) },
    (_, index) => ({
      elapsedSec: index * intervalSec,
      bpm: Math.round(getBpm(index * intervalSec)),
    }),
  );
}

/** Holds the heart rate of each phase in turn. */
export function buildFeed(
  phases: FeedPhase[],
  { intervalSec = WATCH_INTERVAL_SEC, noiseBpm = 0 }: FeedOptions = {},
): FeedSample[] {
  const bpmBySecond = phases.flatMap(({ durationMin, bpm }) =>
    Array<number>(Math.round(durationMin * SECONDS_PER_MINUTE)).fill(bpm),
  );
  return sampleSignal(
    bpmBySecond.length / SECONDS_PER_MINUTE,
    intervalSec,
    (elapsedSec) => bpmBySecond[elapsedSec] + noiseBpm * getNoise(elapsedSec),
  );
}

/** 70 bpm, then 60 bpm from `onsetMin` on. Sleep is detected 10 minutes after that. */
export function buildStepFeed(
  onsetMin = 10,
  options?: FeedOptions,
): FeedSample[] {
  return buildFeed(
    [
      { durationMin: onsetMin, bpm: 70 },
      { durationMin: SCRIPT_DURATION_MIN, bpm: 60 },
    ],
    options,
  );
}

function getVariationBpm(elapsedSec: number): number {
  return (
    Math.sin(elapsedSec / 170) +
    0.6 * Math.sin(elapsedSec / 47) +
    getNoise(elapsedSec)
  );
}

function getAwakeBpm(elapsedSec: number): number {
  const isSurge =
    elapsedSec % SURGE_PERIOD_SEC >= SURGE_PERIOD_SEC - SURGE_DURATION_SEC;
  return AWAKE_BPM + getVariationBpm(elapsedSec) + (isSurge ? SURGE_BPM : 0);
}

/** Short surges until about `onsetMin`, then a lower and steadier heart rate. */
export function buildFallingAsleepFeed(
  onsetMin = 14,
  durationMin = SCRIPT_DURATION_MIN,
): FeedSample[] {
  return sampleSignal(durationMin, WATCH_INTERVAL_SEC, (elapsedSec) => {
    const asleepMin = elapsedSec / SECONDS_PER_MINUTE - onsetMin;
    // A logistic curve that is most of the way down at the onset.
    const dropBpm = (AWAKE_BPM - ASLEEP_BPM) / (1 + Math.exp(-asleepMin - 0.7));
    return (
      (asleepMin < 0
        ? getAwakeBpm(elapsedSec)
        : AWAKE_BPM + getVariationBpm(elapsedSec)) - dropBpm
    );
  });
}

/** Irregular, smooth variation in [-1, 1], which turns about once per `periodSec`. */
function getDrift(elapsedSec: number, periodSec: number): number {
  const index = Math.floor(elapsedSec / periodSec);
  const weight = (1 - Math.cos((elapsedSec / periodSec - index) * Math.PI)) / 2;
  return (
    getNoise(index + periodSec) * (1 - weight) +
    getNoise(index + periodSec + 1) * weight
  );
}

/** A lifelike curve for a stored night, different for each `onsetMin`. It is not tuned to the detector. */
export function buildRecordedFeed(
  onsetMin: number,
  durationMin: number,
): FeedSample[] {
  const awakeBpm = AWAKE_BPM + 3 * getNoise(onsetMin);
  return sampleSignal(durationMin, WATCH_INTERVAL_SEC, (elapsedSec) => {
    const asleepMin = elapsedSec / SECONDS_PER_MINUTE - onsetMin;
    const sleepFraction = 1 / (1 + Math.exp(-asleepMin / 3 - 0.7));
    const seedSec = elapsedSec + onsetMin * 1000;
    const variationBpm =
      2 * getDrift(seedSec, 260) + 2.5 * getDrift(seedSec, 55);
    return (
      awakeBpm -
      (AWAKE_BPM - ASLEEP_BPM) * sleepFraction +
      variationBpm * (1 - 0.6 * sleepFraction)
    );
  });
}

export function buildAwakeFeed(
  durationMin = SCRIPT_DURATION_MIN,
): FeedSample[] {
  return sampleSignal(durationMin, WATCH_INTERVAL_SEC, getAwakeBpm);
}

/** The step feed with too few samples for a decision. */
export function buildWeakSignalFeed(): FeedSample[] {
  return buildStepFeed(10, { intervalSec: WEAK_SIGNAL_INTERVAL_SEC });
}
