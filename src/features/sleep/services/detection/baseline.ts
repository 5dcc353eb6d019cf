import { computeMedian } from "../../../../core/math";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import type { SampleSeries } from "./sampleSeries";
import { isSignalWeak } from "./signalStrength";

const BASELINE_DURATION_MS = 10 * MS_PER_MINUTE;

/** The median of the night's first 10 minutes. If their signal is weak, the next 10 are used. */
export interface Baseline {
  /** Null until a window that ends by `timeMs` has enough samples. */
  findBpm(timeMs: number): number | null;
  /** Call it for each added sample, because a late one can change the cached median. */
  invalidateFrom(timeMs: number): void;
}

interface BaselineWindow {
  endMs: number;
  medianBpm: number;
}

export function createBaseline(
  heartRate: SampleSeries,
  nightStartMs: number,
): Baseline {
  let cachedWindow: BaselineWindow | null = null;

  function findWindow(timeMs: number): BaselineWindow | null {
    for (
      let endMs = nightStartMs + BASELINE_DURATION_MS;
      endMs <= timeMs;
      endMs += BASELINE_DURATION_MS
    ) {
      const startMs = endMs - BASELINE_DURATION_MS;
      if (!isSignalWeak(heartRate, startMs, endMs)) {
        return {
          endMs,
          medianBpm: computeMedian(heartRate.listValues(startMs, endMs)),
        };
      }
    }
    return null;
  }

  return {
    findBpm(timeMs) {
      cachedWindow ??= findWindow(timeMs);
      return cachedWindow && cachedWindow.endMs <= timeMs
        ? cachedWindow.medianBpm
        : null;
    },
    invalidateFrom(timeMs) {
      if (cachedWindow && timeMs < cachedWindow.endMs) {
        cachedWindow = null;
      }
    },
  };
}
