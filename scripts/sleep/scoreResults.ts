import { findMedian } from "../../src/core/math";
import { SECONDS_PER_MINUTE } from "../../src/core/time/constants";
import type { OnsetLabels } from "./recordings";
import type { ReplayResult } from "./replayRecording";

const DETECTION_WINDOW_MIN = 60;
const LATE_ONSET_TOLERANCE_MIN = 2;

/** A median is null when it has no nights. */
export interface Scores {
  nightCount: number;
  /** Detections before the labeled onset. */
  earlyCount: number;
  /** Detections within 60 minutes after the labeled onset. */
  inWindowCount: number;
  undetectedCount: number;
  /** Over every detection at or after the labeled onset. */
  medianDelayMin: number | null;
  /** The absolute difference between the estimated and the labeled onset, over every detection. */
  medianOnsetErrorMin: number | null;
  /** Estimates more than 2 minutes after the labeled onset. Their rewind skips audio. */
  lateOnsetCount: number;
}

export function scoreResults(
  results: ReplayResult[],
  labels: OnsetLabels,
): Scores {
  function listMinutesAfterLabel(
    field: "detectedAtSec" | "onsetSec",
  ): number[] {
    return results.flatMap((result) => {
      const labeledSec = labels.get(result.nightId);
      const timeSec = result[field];
      if (labeledSec === undefined) {
        throw new Error(`labels.csv has no row for night_id ${result.nightId}`);
      }
      return timeSec === null
        ? []
        : [(timeSec - labeledSec) / SECONDS_PER_MINUTE];
    });
  }

  const delaysMin = listMinutesAfterLabel("detectedAtSec");
  const asleepDelaysMin = delaysMin.filter((delayMin) => delayMin >= 0);
  const onsetErrorsMin = listMinutesAfterLabel("onsetSec");
  return {
    nightCount: results.length,
    earlyCount: delaysMin.length - asleepDelaysMin.length,
    inWindowCount: asleepDelaysMin.filter(
      (delayMin) => delayMin <= DETECTION_WINDOW_MIN,
    ).length,
    undetectedCount: results.length - delaysMin.length,
    medianDelayMin: findMedian(asleepDelaysMin),
    medianOnsetErrorMin: findMedian(onsetErrorsMin.map(Math.abs)),
    lateOnsetCount: onsetErrorsMin.filter(
      (errorMin) => errorMin > LATE_ONSET_TOLERANCE_MIN,
    ).length,
  };
}
