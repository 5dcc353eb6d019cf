import { i18n } from "../../../core/i18n";
import { formatRoundedDuration } from "../../../core/time/formatting";

/** The clock time that playback at `speed` takes from `positionSec` to `endSec`. */
export function getListeningTimeSec(
  positionSec: number,
  endSec: number,
  speed: number,
): number {
  return Math.max(0, endSec - positionSec) / speed;
}

/** "3 h 6 min left". */
export function formatTimeLeft(
  positionSec: number,
  endSec: number,
  speed: number,
): string {
  return i18n.t("player:timeLeft", {
    duration: formatRoundedDuration(
      getListeningTimeSec(positionSec, endSec, speed),
    ),
  });
}
