import type { ServiceContext } from "../../../core/ServiceContext";
import { addRollbackListener } from "../../../core/time/clockRollback";
import { MS_PER_MINUTE, MS_PER_SECOND } from "../../../core/time/constants";
import type { TimerSelection } from "../../../models/Settings";
import {
  type SleepTimer,
  TIMER_EXTENSION_MINUTES,
  TIMER_FADE_SEC,
} from "../../../models/SleepTimer";
import { getNextChapterStartSec } from "../../player/services/chapterNavigation";
import { getListeningTimeSec } from "../../player/services/listeningTime";
import type { PlayerService } from "../../player/services/PlayerService";
import { sleepTimerAtom } from "../atoms/timerAtoms";
import { getRemainingMs } from "./timerRules";
import type { TimerService } from "./TimerService";

/** Keeps the timer's deadline, fade and stop position in line with playback. */
interface TimerCountdown extends Pick<
  TimerService,
  "getTimer" | "extendTimer" | "cancelTimer"
> {
  setTimer(selection: TimerSelection, isAutomatic: boolean): void;
}

function getChapterBoundarySec(player: PlayerService): number {
  const chapters = player.getLoadedBook()?.chapters;
  return chapters
    ? getNextChapterStartSec(chapters, player.getPositionSec())
    : 0;
}

function getChapterRemainingSec(player: PlayerService): number {
  return getListeningTimeSec(
    player.getPositionSec(),
    getChapterBoundarySec(player),
    player.getSpeed(),
  );
}

export function startTimerCountdown(
  { platform: { clock }, store }: ServiceContext,
  player: PlayerService,
): TimerCountdown {
  const getTimer = (): SleepTimer | null => store.get(sleepTimerAtom);

  function replaceTimer(timer: SleepTimer | null): void {
    player.cancelFade("timer");
    player.setStopPosition(
      timer?.selection.mode === "endOfChapter"
        ? getChapterBoundarySec(player)
        : null,
    );
    store.set(sleepTimerAtom, timer);
  }

  function getInitialDurationMs(selection: TimerSelection): number {
    return selection.mode === "minutes"
      ? selection.minutes * MS_PER_MINUTE
      : getChapterRemainingSec(player) * MS_PER_SECOND;
  }

  function setTimer(
    selection: TimerSelection,
    isAutomatic: boolean,
    remainingMs = getInitialDurationMs(selection),
  ): void {
    const { isPlaying } = player.getPlaybackState();
    replaceTimer({
      selection,
      isAutomatic,
      remainingMs,
      endsAtMs: isPlaying ? clock.getTimeMs() + remainingMs : null,
      isFading: false,
    });
  }

  function rescheduleChapterTimer(): void {
    const timer = getTimer();
    if (timer?.selection.mode === "endOfChapter") {
      setTimer(timer.selection, timer.isAutomatic);
    }
  }

  function rescheduleTimer(): void {
    const timer = getTimer();
    if (timer?.selection.mode === "minutes") {
      const remainingMs = getRemainingMs(timer, clock.getTimeMs());
      setTimer(timer.selection, timer.isAutomatic, remainingMs);
    } else {
      rescheduleChapterTimer();
    }
  }

  function handleBookChange(): void {
    const timer = getTimer();
    if (timer?.selection.mode === "endOfChapter" && timer.isFading) {
      // Only a reload keeps the fade running. Rescheduling would restart it at the full volume.
      player.setStopPosition(getChapterBoundarySec(player));
    } else {
      rescheduleChapterTimer();
    }
  }

  function handleClockRollback(rollbackMs: number): void {
    const timer = getTimer();
    if (timer && timer.endsAtMs !== null) {
      store.set(sleepTimerAtom, {
        ...timer,
        endsAtMs: timer.endsAtMs - rollbackMs,
      });
    }
  }

  /** Returns null until the fade is due. */
  function getDueFadeSec(timer: SleepTimer): number | null {
    if (timer.selection.mode === "minutes") {
      return getRemainingMs(timer, clock.getTimeMs()) === 0
        ? TIMER_FADE_SEC
        : null;
    }
    const remainingSec = getChapterRemainingSec(player);
    return remainingSec <= TIMER_FADE_SEC ? remainingSec : null;
  }

  function startFadeIfDue(): void {
    const timer = getTimer();
    if (!timer || timer.isFading || timer.endsAtMs === null) {
      return;
    }
    const fadeSec = getDueFadeSec(timer);
    if (fadeSec !== null) {
      player.startFade("timer", fadeSec);
      store.set(sleepTimerAtom, { ...timer, isFading: true });
    }
  }

  function extendTimer(): void {
    const timer = getTimer();
    if (!timer) {
      return;
    }
    const remainingMs =
      getRemainingMs(timer, clock.getTimeMs()) +
      TIMER_EXTENSION_MINUTES * MS_PER_MINUTE;
    const selection: TimerSelection =
      timer.selection.mode === "minutes"
        ? timer.selection
        : { mode: "minutes", minutes: Math.round(remainingMs / MS_PER_MINUTE) };
    setTimer(selection, false, remainingMs);
  }

  player.addListener("started", rescheduleTimer);
  player.addListener("stopped", rescheduleTimer);
  player.addListener("seeked", rescheduleChapterTimer);
  player.addListener("speedChanged", rescheduleChapterTimer);
  player.addListener("bookChanged", handleBookChange);
  player.addListener("positionChanged", startFadeIfDue);
  addRollbackListener(clock, handleClockRollback);
  clock.addListener("tick", startFadeIfDue);

  return {
    getTimer,
    setTimer,
    extendTimer,
    cancelTimer: () => replaceTimer(null),
  };
}
