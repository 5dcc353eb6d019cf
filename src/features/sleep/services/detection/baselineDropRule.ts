import { computeMean } from "../../../../core/math";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { type Epoch, hasMovement, isMinuteEnd } from "./epoch";

const WINDOW_MINUTE_COUNT = 10;
const WINDOW_DURATION_MS = WINDOW_MINUTE_COUNT * MS_PER_MINUTE;
const MIN_SAMPLED_MINUTE_COUNT = 8;
const MAX_BASELINE_RATIO = 0.9;

/** The mean of each minute of the window that holds a sample. */
function listMinuteMeans({ heartRate, endMs }: Epoch): number[] {
  return Array.from({ length: WINDOW_MINUTE_COUNT }, (_, index) => {
    const minuteEndMs = endMs - index * MS_PER_MINUTE;
    return heartRate.listValues(minuteEndMs - MS_PER_MINUTE, minuteEndMs);
  })
    .filter((values) => values.length > 0)
    .map(computeMean);
}

/** Returns the start of the last 10 minutes if each of their means is at most 0.9 × the baseline. */
export function findBaselineDropOnsetMs(epoch: Epoch): number | null {
  const windowStartMs = epoch.endMs - WINDOW_DURATION_MS;
  if (
    epoch.baselineBpm === null ||
    !isMinuteEnd(epoch) ||
    windowStartMs < epoch.lastCommandMs ||
    hasMovement(epoch, WINDOW_DURATION_MS)
  ) {
    return null;
  }
  const meansBpm = listMinuteMeans(epoch);
  const hasDropped =
    meansBpm.length >= MIN_SAMPLED_MINUTE_COUNT &&
    Math.max(...meansBpm) <= MAX_BASELINE_RATIO * epoch.baselineBpm;
  return hasDropped ? windowStartMs : null;
}
