import { format } from "date-fns/format";

import type { Clock } from "../platform/Clock";
import { createLocalDate } from "./localTime";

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
