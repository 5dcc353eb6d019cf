import { uses24HourClock } from "react-native-localize";

import { createEventEmitter } from "../../eventEmitter";
import { MS_PER_SECOND } from "../../time/constants";
import type { Clock, ClockEvents } from "../Clock";
import NativeClock from "./specs/NativeClock";

export function createNativeClock(): Clock {
  const { addListener, emitEvent } = createEventEmitter<ClockEvents>();

  NativeClock.onTick(() => emitEvent("tick"));
  NativeClock.startTicking(MS_PER_SECOND);

  return {
    addListener,
    getTimeMs: () => Date.now(),
    getUtcOffsetMin: (timeMs) => NativeClock.getUtcOffsetMin(timeMs),
    uses24HourFormat: () => uses24HourClock(),
  };
}
