import type { Night } from "../../../../models/Night";
import type { NightPause } from "../../../../models/NightPause";
import type { Progress } from "../../../../models/Progress";
import type { SegmentRecorder } from "../recording/segmentRecorder";

/**
 * Returns the pause that a killed process could not record. Progress is saved more often than
 * segments are, so `lastProgress` first completes the last segment.
 */
export function recoverPause(
  night: Night,
  recorder: SegmentRecorder,
  lastProgress: Progress | null,
): NightPause {
  if (lastProgress) {
    recorder.extendSegment(lastProgress, Date.parse(lastProgress.updatedAt));
  }
  const { sleepOnsetAt, pausedAt } = night;
  const isOnsetOfEarlierSession =
    sleepOnsetAt !== null && pausedAt !== null && sleepOnsetAt < pausedAt;
  return {
    nightId: night.id,
    at: recorder.getSegments().at(-1)?.endedAt ?? night.startedAt,
    reason: night.state === "asleepDetected" ? "autoSleep" : null,
    sleepOnsetAt: isOnsetOfEarlierSession ? null : sleepOnsetAt,
  };
}
