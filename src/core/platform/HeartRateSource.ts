import type { EventSource } from "../eventEmitter";

export interface HeartRateSample {
  at: string;
  bpm: number;
}

export interface MotionSample {
  /** The start of a 30 s epoch. The sample is emitted after the epoch's end. */
  at: string;
  /** The largest 5 s standard deviation of acceleration in the epoch, in g. */
  peakDeviationG: number;
}

export interface HeartRateSourceEvents {
  /** Samples may arrive late, in batches, repeated or out of order. */
  heartRate: HeartRateSample;
  motion: MotionSample;
}

export interface HeartRateSource extends EventSource<HeartRateSourceEvents> {
  /** Both calls are safe to repeat, and take effect once the watch is reachable. */
  startMeasurement(): void;
  stopMeasurement(): void;
}
