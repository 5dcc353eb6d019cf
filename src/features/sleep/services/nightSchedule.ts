import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";

import type { Clock } from "../../../core/platform/Clock";
import {
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from "../../../core/time/constants";
import {
  createLocalDate,
  getMinuteOfDay,
  isInDailyRange,
} from "../../../core/time/localTime";
import type { Night } from "../../../models/Night";

const EVENING_CARD_END_HOUR = 3;
const NIGHT_END_HOUR = 7;
const NAP_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const REMINDER_HOUR = 20;

/** For this long after a pause, the night stays active and the watch keeps measuring. */
export const PAUSE_GRACE_PERIOD_MS = 30 * MS_PER_MINUTE;

export type NightPeriod = Pick<Night, "kind" | "nightDate" | "utcOffsetMin">;

/** Classifies a session that starts at `timeMs`: 18:00 to 11:59 is one night, and the rest is a nap. */
export function getNightPeriod(clock: Clock, timeMs: number): NightPeriod {
  const utcOffsetMin = clock.getUtcOffsetMin(timeMs);
  const date = createLocalDate(timeMs, utcOffsetMin);
  const isMorning = date.getHours() < NAP_START_HOUR;
  const isEvening = date.getHours() >= EVENING_START_HOUR;
  return {
    kind: isMorning || isEvening ? "night" : "nap",
    nightDate: format(isMorning ? subDays(date, 1) : date, "yyyy-MM-dd"),
    utcOffsetMin,
  };
}

/** Returns when the device's clock shows `hour` on the day that the listener wakes up from `period`. */
function getWakeDayTimeMs(
  clock: Clock,
  period: NightPeriod,
  hour: number,
): number {
  const wallTimeMs =
    Date.parse(period.nightDate) +
    (period.kind === "night" ? MS_PER_DAY : 0) +
    hour * MS_PER_HOUR;
  // Daylight saving or travel may have changed the offset since the night started.
  const estimateMs = wallTimeMs - period.utcOffsetMin * MS_PER_MINUTE;
  return wallTimeMs - clock.getUtcOffsetMin(estimateMs) * MS_PER_MINUTE;
}

/** Returns when a night that was paused at `pausedAtMs` ends by itself. */
export function getAutomaticEndMs(
  clock: Clock,
  period: NightPeriod,
  pausedAtMs: number,
): number {
  const gracePeriodEndMs = pausedAtMs + PAUSE_GRACE_PERIOD_MS;
  return period.kind === "nap"
    ? gracePeriodEndMs
    : Math.max(
        gracePeriodEndMs,
        getWakeDayTimeMs(clock, period, NIGHT_END_HOUR),
      );
}

export function getReminderTimeMs(clock: Clock, period: NightPeriod): number {
  return getWakeDayTimeMs(clock, period, REMINDER_HOUR);
}

export function isEveningCardTime(clock: Clock, timeMs: number): boolean {
  return isInDailyRange(
    getMinuteOfDay(clock, timeMs),
    EVENING_START_HOUR * MINUTES_PER_HOUR,
    EVENING_CARD_END_HOUR * MINUTES_PER_HOUR,
  );
}
