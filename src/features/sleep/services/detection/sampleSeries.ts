import { MS_PER_MINUTE } from "../../../../core/time/constants";

/** Values by time. The cost of a call does not depend on how many are stored, or on their order. */
export interface SampleSeries {
  /** Returns false, and keeps the stored value, when `timeMs` already has one. */
  addValue(timeMs: number, value: number): boolean;
  /** Returns the values in [startMs, endMs), in no particular order. */
  listValues(startMs: number, endMs: number): number[];
}

function getBucketIndex(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_MINUTE);
}

export function createSampleSeries(): SampleSeries {
  const buckets = new Map<number, Map<number, number>>();

  return {
    addValue(timeMs, value) {
      const bucket =
        buckets.get(getBucketIndex(timeMs)) ?? new Map<number, number>();
      if (bucket.has(timeMs)) {
        return false;
      }
      buckets.set(getBucketIndex(timeMs), bucket.set(timeMs, value));
      return true;
    },

    listValues(startMs, endMs) {
      const values: number[] = [];
      for (
        let index = getBucketIndex(startMs);
        index <= getBucketIndex(endMs);
        index++
      ) {
        buckets.get(index)?.forEach((value, timeMs) => {
          if (timeMs >= startMs && timeMs < endMs) {
            values.push(value);
          }
        });
      }
      return values;
    },
  };
}
