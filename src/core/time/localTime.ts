import { TZDate } from "@date-fns/tz";

import type { Clock } from "../platform/Clock";
import { MINUTES_PER_HOUR } from "./constants";

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns `timeMs` in a fixed-offset zone, because Hermes does not support named zones. */
export function createLocalDate(timeMs: number, utcOffsetMin: number): TZDate {
  const sign = utcOffsetMin < 0 ? "-" : "+";
  const hours = Math.floor(Math.abs(utcOffsetMin) / MINUTES_PER_HOUR);
  const minutes = Math.abs(utcOffsetMin) % MINUTES_PER_HOUR;
  return new TZDate(
    timeMs,
    `${sign}${padTwoDigits(hours)}:${padTwoDigits(minutes)}`,
  );
}

/** Minutes since midnight at `timeMs`, in the device's time zone. */
export function getMinuteOfDay(clock: Clock, timeMs: number): number {
  const date = createLocalDate(timeMs, clock.getUtcOffsetMin(timeMs));
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** Whether `minuteOfDay` is in [startMinute, endMinute). The range may cross midnight. */
export function isInDailyRange(
  minuteOfDay: number,
  startMinute: number,
  endMinute: number,
): boolean {
  return startMinute < endMinute
    ? minuteOfDay >= startMinute && minuteOfDay < endMinute
    : minuteOfDay >= startMinute || minuteOfDay < endMinute;
}
