import { format } from "date-fns/format";

import { i18n } from "../i18n";
import type { Clock } from "../platform/Clock";
import {
  MINUTES_PER_HOUR,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
} from "./constants";
import { createLocalDate, padTwoDigits } from "./localTime";

function splitDuration(
  totalSec: number,
): [hours: number, minutes: number, seconds: number] {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return [
    Math.floor(wholeSec / SECONDS_PER_HOUR),
    Math.floor(wholeSec / SECONDS_PER_MINUTE) % MINUTES_PER_HOUR,
    wholeSec % SECONDS_PER_MINUTE,
  ];
}

/** A position in a book: "01:12:40". */
export function formatBookPosition(positionSec: number): string {
  return splitDuration(positionSec).map(padTwoDigits).join(":");
}

/** A counter: "4:05", or "1:04:05" from one hour. */
export function formatTimecode(totalSec: number): string {
  const [hours, minutes, seconds] = splitDuration(totalSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** A rounded length: "45 s", "14 min", "3 h" or "3 h 6 min". */
export function formatRoundedDuration(totalSec: number): string {
  const seconds = Math.max(0, Math.round(totalSec));
  if (seconds < SECONDS_PER_MINUTE) {
    return i18n.t("duration.seconds", { seconds });
  }
  const [hours, minutes] = splitDuration(seconds + SECONDS_PER_MINUTE / 2);
  if (hours === 0) {
    return i18n.t("duration.minutes", { minutes });
  }
  return minutes === 0
    ? i18n.t("duration.hours", { hours })
    : i18n.t("duration.hoursAndMinutes", { hours, minutes });
}

/** A time of day: "23:12" or "11:12 PM". */
export function formatClockTime(
  timeMs: number,
  utcOffsetMin: number,
  uses24HourFormat: boolean,
): string {
  return format(
    createLocalDate(timeMs, utcOffsetMin),
    uses24HourFormat ? "HH:mm" : "h:mm a",
  );
}

/** Formats an ISO `timestamp` in the device's time zone, with a date-fns `pattern`. */
export function formatLocalTime(
  clock: Clock,
  timestamp: string,
  pattern: string,
): string {
  const timeMs = Date.parse(timestamp);
  return format(
    createLocalDate(timeMs, clock.getUtcOffsetMin(timeMs)),
    pattern,
  );
}
