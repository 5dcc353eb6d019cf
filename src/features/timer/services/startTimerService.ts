import { updateSettings, userSettingsAtom } from "../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getMinuteOfDay, isInDailyRange } from "../../../core/time/localTime";
import type { TimerSelection } from "../../../models/Settings";
import type {
  PlayerService,
  StopReason,
} from "../../player/services/PlayerService";
import { addHistoryEntry } from "../../player/services/position/positionHistory";
import { isTemporaryStop } from "../../player/services/stopReasons";
import { timerServiceAtom } from "../atoms/timerAtoms";
import { startTimerCountdown } from "./timerCountdown";
import { isTimerExpired, validateSelection } from "./timerRules";
import type { TimerService } from "./TimerService";

/** These end the session, so the time that is left must not cut the next one short. */
const FINAL_STOP_REASONS: StopReason[] = ["timer", "autoSleep", "finished"];

function isAutoTimerDue({
  platform: { clock },
  store,
}: ServiceContext): boolean {
  const settings = store.get(userSettingsAtom);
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
  const { platform, store } = context;
  const { getTimer, setTimer, extendTimer, cancelTimer } = startTimerCountdown(
    context,
    player,
  );
  const isExpired = (): boolean =>
    isTimerExpired(getTimer(), platform.clock.getTimeMs());
  let isNightActive = false;

  function beginTimer(selection: TimerSelection, isAutomatic: boolean): void {
    setTimer(selection, isAutomatic);
    addHistoryEntry(context, player, "timerStart");
  }

  function startAutoTimerIfDue(): void {
    const { isPlaying } = player.getPlaybackState();
    if (isPlaying && !isNightActive && !getTimer() && isAutoTimerDue(context)) {
      beginTimer(store.get(userSettingsAtom).lastTimer, true);
    }
  }

  player.addListener("started", ({ origin }) => {
    if (origin === null) {
      return;
    }
    if (getTimer()?.isAutomatic) {
      cancelTimer();
    }
    // After the other listeners, because the same Play may resume a night.
    void Promise.resolve().then(startAutoTimerIfDue);
  });
  player.addListener("stopped", ({ reason }) => {
    if (reason === "timer") {
      addHistoryEntry(context, player, "timerStop");
    }
    // An expired timer outlasts a temporary stop, so that it still stops the resumed playback.
    if (
      FINAL_STOP_REASONS.includes(reason) ||
      (isExpired() && !isTemporaryStop(reason))
    ) {
      cancelTimer();
    }
  });
  player.addListener("command", ({ type }) => {
    if (type === "skip" && getTimer()?.isFading) {
      extendTimer();
    } else if (type === "play" && isExpired()) {
      cancelTimer();
      startAutoTimerIfDue();
    }
  });
  player.addListener("bookChanged", () => {
    if (!player.getLoadedBook()) {
      cancelTimer();
    }
  });
  // A Play from a headset may have launched this process.
  startAutoTimerIfDue();

  const service: TimerService = {
    getTimer,
    extendTimer() {
      player.reportCommand("timer");
      extendTimer();
    },
    cancelTimer() {
      player.reportCommand("timer");
      cancelTimer();
    },
    async startTimer(selection) {
      validateSelection(selection);
      player.reportCommand("timer");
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
