import type { NightChanges } from "../../../../core/database/repositories/nightRepository";
import type { Night } from "../../../../models/Night";
import type { TimelineChange } from "../../../../models/TimelineChange";

/** The changes that keep the positions of `night` on the same audio. */
export function getRemappingChanges(
  night: Night,
  { mapPosition }: TimelineChange,
): NightChanges {
  const mapNullablePosition = (positionSec: number | null): number | null =>
    positionSec === null ? null : mapPosition(positionSec);
  return {
    sleepOnsetPositionSec: mapNullablePosition(night.sleepOnsetPositionSec),
    pausedPositionSec: mapNullablePosition(night.pausedPositionSec),
    rewindPrevPositionSec: mapNullablePosition(night.rewindPrevPositionSec),
  };
}
