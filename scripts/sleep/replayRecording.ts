import { MS_PER_MINUTE, MS_PER_SECOND } from "../../src/core/time/constants";
import { EPOCH_DURATION_MS } from "../../src/features/sleep/services/detection/epoch";
import {
  createSleepDetector,
  type SleepRule,
} from "../../src/features/sleep/services/detection/sleepDetector";
import type { Recording } from "./recordings";

/** Both times are null when no rule fired. */
export interface ReplayResult {
  nightId: string;
  detectedAtSec: number | null;
  onsetSec: number | null;
}

/** Infinity past the last row. */
function getRowTimeMs(rows: { elapsedSec: number }[], index: number): number {
  return Math.round((rows.at(index)?.elapsedSec ?? Infinity) * MS_PER_SECOND);
}

/** Runs the app's detector once a second, each time with only the samples that exist by then. */
export function replayRecording(
  { nightId, heartRate, motion }: Recording,
  rules?: SleepRule[],
): ReplayResult {
  const detector = createSleepDetector(0, rules);
  const endMs =
    (heartRate.at(-1)?.elapsedSec ?? 0) * MS_PER_SECOND + MS_PER_MINUTE;
  let heartRateIndex = 0;
  let motionIndex = 0;

  for (let timeMs = 0; timeMs <= endMs; timeMs += MS_PER_SECOND) {
    while (getRowTimeMs(heartRate, heartRateIndex) <= timeMs) {
      detector.addHeartRate(
        getRowTimeMs(heartRate, heartRateIndex),
        heartRate[heartRateIndex].bpm,
      );
      heartRateIndex += 1;
    }
    while (getRowTimeMs(motion, motionIndex) + EPOCH_DURATION_MS <= timeMs) {
      detector.addMotion(
        getRowTimeMs(motion, motionIndex),
        motion[motionIndex].peakDeviationG,
      );
      motionIndex += 1;
    }
    const detection = detector.detectSleep(timeMs);
    if (detection) {
      return {
        nightId,
        detectedAtSec: timeMs / MS_PER_SECOND,
        onsetSec: detection.onsetMs / MS_PER_SECOND,
      };
    }
  }
  return { nightId, detectedAtSec: null, onsetSec: null };
}
