import { atom } from "jotai";

import { displayedTimeMsAtom } from "../../../atoms/deviceAtoms";
import { createServiceAtom } from "../../../atoms/serviceAtoms";
import { MS_PER_SECOND } from "../../../core/time/constants";
import type { SleepTimer } from "../../../models/SleepTimer";
import { getRemainingMs } from "../services/timerRules";
import type { TimerService } from "../services/TimerService";

export const timerServiceAtom = createServiceAtom<TimerService>("TimerService");

/** Changes with the timer's state, not with each second that it counts. */
export const sleepTimerAtom = atom<SleepTimer | null>(null);

/** For display only: it counts down each second in the foreground. Null without a timer. */
export const timerRemainingSecAtom = atom<number | null>((get) => {
  const timer = get(sleepTimerAtom);
  return (
    timer &&
    Math.ceil(getRemainingMs(timer, get(displayedTimeMsAtom)) / MS_PER_SECOND)
  );
});
