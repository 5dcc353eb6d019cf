import { findChapterAt } from "../../../../core/chapters";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../../../../core/time/constants";
import type { Chapter } from "../../../../models/Chapter";

/** Longest pause first. */
const REWIND_STEPS = [
  { minPauseMs: MS_PER_HOUR, rewindSec: 30 },
  { minPauseMs: 10 * MS_PER_MINUTE, rewindSec: 15 },
  { minPauseMs: MS_PER_MINUTE, rewindSec: 3 },
];

/** Where to resume after a pause of `pauseDurationMs`. It is never before the chapter's start. */
export function getSmartRewindPositionSec(
  chapters: Chapter[],
  positionSec: number,
  pauseDurationMs: number,
): number {
  const step = REWIND_STEPS.find(
    ({ minPauseMs }) => pauseDurationMs >= minPauseMs,
  );
  return Math.max(
    positionSec - (step?.rewindSec ?? 0),
    findChapterAt(chapters, positionSec).startSec,
  );
}
