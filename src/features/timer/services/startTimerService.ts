import { settingsAtom, updateSettings } from "../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getMinuteOfDay, isInDailyRange } from "../../../core/time/localTime";
import type { TimerSelection } from "../../../models/Settings";
import {
  isValidTimerLength,
  MAX_TIMER_MINUTES,
  MIN_TIMER_MINUTES,
} from "../../../models/SleepTimer";
import type {
  PlayerService,
  StopReason,
} from "../../player/services/PlayerService";
import { recordPosition } from "../../player/services/positionHistory";
import { timerServiceAtom } from "../atoms/timerAtoms";
import { startTimerCountdown } from "./timerCountdown";
import type { TimerService } from "./TimerService";

/** These end the session, so the time that is left must not cut the next one short. */
const FINAL_STOP_REASONS: StopReason[] = ["timer", "autoSleep", "finished"];
/** Playback resumes by itself after these, and an expired timer must then still stop it. */
const TEMPORARY_STOP_REASONS: StopReason[] = [
  "interruption",
  "waitingForDownload",
];

function isAutoTimerDue({
  platform: { clock },
  store,
}: ServiceContext): boolean {
  const settings = store.get(settingsAtom);
  return (
    settings.autoTimer &&
    isInDailyRange(
      getMinuteOfDay(clock, clock.getTimeMs()),
      settings.autoTimerStartMinuteOfDay,
      settings.autoTimerEndMinuteOfDay,
    )
  );
}

export function startTimerService(
  context: ServiceContext,
  player: PlayerService,
): TimerService {
  const { store } = context;
  const { getTimer, setTimer, extendTimer, cancelTimer } = startTimerCountdown(
    context,
    player,
  );
  const isExpired = (): boolean => getTimer()?.remainingMs === 0;
  let isNightActive = false;

  function beginTimer(selection: TimerSelection, isAutomatic: boolean): void {
    setTimer(selection, isAutomatic);
    recordPosition(context, player, "timerStart");
  }

  function startAutoTimerIfDue(): void {
    const { isPlaying } = player.getPlaybackState();
    if (isPlaying && !isNightActive && !getTimer() && isAutoTimerDue(context)) {
      beginTimer(store.get(settingsAtom).lastTimer, true);
    }
  }

  player.addListener("started", ({ origin }) => {
    if (origin === null) {
      return;
    }
    if (isExpired() || getTimer()?.isAutomatic) {
      cancelTimer();
    }
    // After the other listeners, because the same Play may resume a night.
    void Promise.resolve().then(startAutoTimerIfDue);
  });
  player.addListener("stopped", ({ reason }) => {
    if (reason === "timer") {
      recordPosition(context, player, "timerStop");
    }
    if (
      FINAL_STOP_REASONS.includes(reason) ||
      (isExpired() && !TEMPORARY_STOP_REASONS.includes(reason))
    ) {
      cancelTimer();
    }
  });
  player.addListener("command", ({ type }) => {
    if (type === "skip" && getTimer()?.isFading) {
      extendTimer();
    }
  });
  player.addListener("bookChanged", () => {
    if (!player.getLoadedBook()) {
      cancelTimer();
    }
  });

  const service: TimerService = {
    getTimer,
    extendTimer,
    cancelTimer,
    async startTimer(selection) {
      if (
        selection.mode === "minutes" &&
        !isValidTimerLength(selection.minutes)
      ) {
        throw new RangeError(
          `minutes must be an integer from ${MIN_TIMER_MINUTES} to ${MAX_TIMER_MINUTES}, got ${selection.minutes}`,
        );
      }
      beginTimer(selection, false);
      await updateSettings(context, { lastTimer: selection });
    },
    setNightActive(isActive) {
      isNightActive = isActive;
      if (isActive && getTimer()?.isAutomatic) {
        cancelTimer();
      }
    },
  };
  store.set(timerServiceAtom, service);
  return service;
}
