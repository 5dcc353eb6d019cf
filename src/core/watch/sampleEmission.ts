import type { EventEmitter } from "../eventEmitter";
import type { HeartRateSourceEvents } from "../platform/HeartRateSource";
import { formatTimestamp } from "../time/timestamps";
import type { SampleBatch } from "./messages";

const MAX_CLOCK_ERROR_MS = 10_000;

/** Drops a sample from after `timeMs`: the watch stamped it before it learned that the phone's clock was set back. */
export function emitSamples(
  { emitEvent }: EventEmitter<HeartRateSourceEvents>,
  batches: SampleBatch[],
  timeMs: number,
): void {
  const hasValidTime = ({ atMs }: { atMs: number }): boolean =>
    atMs <= timeMs + MAX_CLOCK_ERROR_MS;

  for (const { heartRate, motion } of batches) {
    for (const { atMs, bpm } of heartRate.filter(hasValidTime)) {
      emitEvent("heartRate", { at: formatTimestamp(atMs), bpm });
    }
    for (const { atMs, peakDeviationG } of motion.filter(hasValidTime)) {
      emitEvent("motion", { at: formatTimestamp(atMs), peakDeviationG });
    }
  }
}
