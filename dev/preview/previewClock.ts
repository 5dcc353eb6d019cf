import { MS_PER_SECOND } from "../../src/core/time/constants";
import { createFakeClock, type FakeClock } from "../fakes/fakeClock";
import { createTickScheduler, type TickScheduler } from "./tickScheduler";

const OFFSET_KEY = "clockOffsetMs";

export interface PreviewClock
  extends FakeClock, Pick<TickScheduler, "trackTask"> {
  /** Stops following real time until the matching `unfreezeTime`. */
  freezeTime(): void;
  unfreezeTime(): void;
}

/** Follows real time at an offset, which `setTime` and `advanceTime` change and a reload keeps. */
export function createPreviewClock(): PreviewClock {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  let freezeCount = 0;
  const { waitForNextTick, trackTask } = createTickScheduler();
  const clock = createFakeClock(Date.now() + offsetMs, waitForNextTick);
  const getTimeMs = (): number =>
    freezeCount > 0 ? clock.getTimeMs() : Date.now() + offsetMs;

  function saveOffset(timeMs: number): void {
    offsetMs = timeMs - Date.now();
    localStorage.setItem(OFFSET_KEY, String(offsetMs));
  }

  function freezeTime(): void {
    clock.setTime(getTimeMs());
    freezeCount += 1;
  }

  function unfreezeTime(): void {
    saveOffset(clock.getTimeMs());
    freezeCount -= 1;
  }

  setInterval(() => clock.setTime(getTimeMs()), MS_PER_SECOND);

  return {
    ...clock,
    getTimeMs,
    getUtcOffsetMin: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
    setTime(timeMs) {
      saveOffset(timeMs);
      clock.setTime(timeMs);
    },
    freezeTime,
    unfreezeTime,
    trackTask,
    async advanceTime(durationMs) {
      freezeTime();
      await clock.advanceTime(durationMs);
      unfreezeTime();
    },
  };
}
