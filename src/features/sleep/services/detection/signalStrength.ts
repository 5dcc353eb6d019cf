import { MS_PER_MINUTE } from "../../../../core/time/constants";
import type { SampleSeries } from "./sampleSeries";

export const SIGNAL_WINDOW_MS = 10 * MS_PER_MINUTE;
const MIN_SAMPLES_PER_WINDOW = 8;

/** Whether [startMs, endMs) holds fewer than 8 samples per 10 minutes. */
export function isSignalWeak(
  heartRate: SampleSeries,
  startMs: number,
  endMs: number,
): boolean {
  const requiredCount = Math.floor(
    (MIN_SAMPLES_PER_WINDOW * (endMs - startMs)) / SIGNAL_WINDOW_MS,
  );
  return heartRate.listValues(startMs, endMs).length < requiredCount;
}
