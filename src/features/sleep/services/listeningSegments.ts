import { clampNumber } from "../../../core/math";
import { MS_PER_SECOND } from "../../../core/time/constants";
import type { ListeningSegment } from "../../../models/ListeningSegment";

export interface BookPosition {
  bookId: string;
  positionSec: number;
}

/** The position at `timeMs` if `segment` plays until then. */
export function extrapolatePositionSec(
  { startedAt, startPositionSec, speed }: ListeningSegment,
  timeMs: number,
): number {
  return (
    startPositionSec +
    ((timeMs - Date.parse(startedAt)) / MS_PER_SECOND) * speed
  );
}

/**
 * Returns the book position at `timeMs`. Between segments, that is where playback last stopped.
 * Null if `segments` is empty.
 */
export function findPositionAt(
  segments: readonly ListeningSegment[],
  timeMs: number,
): BookPosition | null {
  const segment =
    segments
      .filter(({ startedAt }) => Date.parse(startedAt) <= timeMs)
      .at(-1) ?? segments.at(0);
  if (!segment) {
    return null;
  }
  const { bookId, startedAt, endedAt } = segment;
  const playedUntilMs = clampNumber(
    timeMs,
    Date.parse(startedAt),
    Date.parse(endedAt),
  );
  return {
    bookId,
    positionSec: extrapolatePositionSec(segment, playedUntilMs),
  };
}
