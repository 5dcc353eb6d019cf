import { useCallback } from "react";

import { formatClockTime } from "../core/time/formatting";
import { useServiceContext } from "./useServiceContext";

/** Formats a time of day in the device's hour cycle. `utcOffsetMin` defaults to the device's. */
export function useClockTimeFormatter(): (
  timeMs: number,
  utcOffsetMin?: number,
) => string {
  const { clock } = useServiceContext().platform;
  return useCallback(
    (timeMs, utcOffsetMin = clock.getUtcOffsetMin(timeMs)) =>
      formatClockTime(timeMs, utcOffsetMin, clock.uses24HourFormat()),
    [clock],
  );
}
