import { userSettingsAtom } from "../../../../src/atoms/settingsAtoms";
import { listPositionHistory } from "../../../../src/core/database/repositories/positionHistoryRepository";
import { MS_PER_MINUTE } from "../../../../src/core/time/constants";
import { shiftClock } from "../../../support/deviceEvents";
import {
  addBook,
  advanceMinutes,
  advanceSeconds,
  launchPlayingApp,
} from "../../../support/testApp";
import { START_TIME_MS } from "../../../support/testPlatform";
import { getStopReason, launchWithTimer } from "./timerScenarios";

test("keeps the full volume until the time is up", async () => {
  const app = await launchWithTimer(1);
  await advanceSeconds(app, 60);
  expect(app.platform.audioEngine.getGain()).toBe(1);
});

test("pauses after a fade of 10 s", async () => {
  const app = await launchWithTimer(1);
  await advanceMinutes(app, 2);
  expect(getStopReason(app)).toBe("timer");
  expect(app.player.getPositionSec()).toBe(70);
});

test("holds during a pause", async () => {
  const app = await launchWithTimer(5);
  await advanceMinutes(app, 2);
  await app.player.pausePlayback();
  await advanceMinutes(app, 10);
  expect(app.timer.getTimer()).toMatchObject({
    endsAtMs: null,
    remainingMs: 3 * MS_PER_MINUTE,
  });
});

test("recomputes its end on resume", async () => {
  const app = await launchWithTimer(5);
  await app.player.pausePlayback();
  await advanceMinutes(app, 10);
  await app.player.startPlayback();
  expect(app.timer.getTimer().endsAtMs).toBe(
    START_TIME_MS + 15 * MS_PER_MINUTE,
  );
});

test("a timer set while paused waits for Play", async () => {
  const app = await launchPlayingApp();
  await app.player.pausePlayback();
  await app.timer.startTimer({ mode: "minutes", minutes: 1 });
  await advanceMinutes(app, 5);
  await app.player.startPlayback();
  await advanceMinutes(app, 2);
  expect(app.player.getPositionSec()).toBe(70);
});

test("runs on across files", async () => {
  const app = await launchWithTimer(1, { chapterDurationsSec: [20, 45, 600] });
  await advanceMinutes(app, 2);
  expect(app.player.getPositionSec()).toBe(70);
});

test("runs on in another book", async () => {
  const app = await launchWithTimer(1);
  const { book } = await addBook(app);
  await advanceSeconds(app, 40);
  await app.player.playBook(book.id);
  await advanceMinutes(app, 1);
  expect(app.player.getPositionSec()).toBe(30);
});

test("counts clock time at any speed", async () => {
  const app = await launchWithTimer(1);
  await app.player.setSpeed(2);
  await advanceMinutes(app, 2);
  expect(app.player.getPositionSec()).toBe(140);
});

test("+ 10 min adds to the remaining time", async () => {
  const app = await launchWithTimer(5);
  await advanceMinutes(app, 1);
  app.timer.extendTimer();
  expect(app.timer.getTimer().endsAtMs).toBe(
    START_TIME_MS + 15 * MS_PER_MINUTE,
  );
});

describe.each([
  ["+ 10 min", (app) => app.timer.extendTimer()],
  ["a skip", (app) => app.player.skipBySeconds(-30, "remote")],
])("%s during the fade", (_name, performCommand) => {
  test("restores the volume", async () => {
    const app = await launchWithTimer(1);
    await advanceSeconds(app, 65);
    await performCommand(app);
    await advanceSeconds(app, 30);
    expect(app.platform.audioEngine.getGain()).toBe(1);
  });

  test("adds 10 minutes", async () => {
    const app = await launchWithTimer(1);
    await advanceSeconds(app, 65);
    await performCommand(app);
    await advanceSeconds(app, 609);
    expect(getStopReason(app)).toBeNull();
    await advanceSeconds(app, 1);
    expect(getStopReason(app)).toBe("timer");
  });
});

test("a skip before the fade adds no time", async () => {
  const app = await launchWithTimer(5);
  await app.player.skipBySeconds(30);
  expect(app.timer.getTimer().endsAtMs).toBe(START_TIME_MS + 5 * MS_PER_MINUTE);
});

test("canceling during the fade keeps the book playing at full volume", async () => {
  const app = await launchWithTimer(1);
  await advanceSeconds(app, 65);
  app.timer.cancelTimer();
  await advanceSeconds(app, 30);
  expect(getStopReason(app)).toBeNull();
  expect(app.platform.audioEngine.getGain()).toBe(1);
});

test.each([
  ["after", 80],
  ["during", 65],
])(
  "Play cancels a timer that was paused %s its fade",
  async (_when, elapsedSec) => {
    const app = await launchWithTimer(1);
    await advanceSeconds(app, elapsedSec);
    await app.player.pausePlayback();
    await app.player.startPlayback();
    await advanceMinutes(app, 2);
    expect(getStopReason(app)).toBeNull();
  },
);

test("still stops the book when a call interrupts the fade", async () => {
  const app = await launchWithTimer(1);
  await advanceSeconds(app, 65);
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 20);
  app.platform.audioSession.endCall();
  await advanceSeconds(app, 15);
  expect(getStopReason(app)).toBe("timer");
});

test("an auto-pause clears the timer", async () => {
  const app = await launchWithTimer(30);
  app.player.startFade("autoSleep", 20);
  await advanceSeconds(app, 20);
  expect(app.timer.getTimer()).toBeNull();
});

test("unloading the book clears the timer", async () => {
  const app = await launchWithTimer(30);
  await app.player.unloadBook(app.book.id);
  expect(app.timer.getTimer()).toBeNull();
});

test("records where it started and stopped", async () => {
  const app = await launchWithTimer(1, { positionSec: 100 });
  await advanceMinutes(app, 2);
  expect(await listPositionHistory(app.context.database, app.book.id)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ kind: "timerStart", positionSec: 100 }),
      expect.objectContaining({ kind: "timerStop", positionSec: 170 }),
    ]),
  );
});

test("stores the last-used timer", async () => {
  const { context } = await launchWithTimer(45);
  expect(context.store.get(userSettingsAtom).lastTimer).toEqual({
    mode: "minutes",
    minutes: 45,
  });
});

test.each([0, 241, 1.5, NaN])(
  "rejects a length of %p minutes",
  async (minutes) => {
    await expect(launchWithTimer(minutes)).rejects.toThrow(RangeError);
  },
);

test("ends on time when the clock is set back", async () => {
  const app = await launchWithTimer(2);
  await advanceMinutes(app, 1);
  await shiftClock(app, -8);
  await advanceMinutes(app, 2);
  expect(app.player.getPositionSec()).toBe(130);
});

test("playing a chapter during the fade cancels the expired timer", async () => {
  const app = await launchWithTimer(1);
  await advanceSeconds(app, 65);
  await app.player.playBook(app.book.id, 3600);
  await advanceSeconds(app, 30);
  expect(getStopReason(app)).toBeNull();
});
