import { updateSettings } from "../../../../src/atoms/settingsAtoms";
import { MS_PER_MINUTE } from "../../../../src/core/time/constants";
import {
  relaunchWithRemotePlay,
  sendRemoteCommand,
} from "../../../support/deviceEvents";
import {
  advanceMinutes,
  launchPlayingApp,
  performAction,
} from "../../../support/testApp";

const LAST_TIMER = { mode: "minutes", minutes: 15 } as const;

async function launchPausedAt(time: string, settings = {}) {
  const app = await launchPlayingApp();
  await app.player.pausePlayback();
  await updateSettings(app.context, {
    autoTimer: true,
    lastTimer: LAST_TIMER,
    ...settings,
  });
  app.platform.clock.setTime(Date.parse(`2027-01-08T${time}:00Z`));
  return app;
}

function pressPlay(app) {
  return performAction(() => app.player.startPlayback());
}

test("is off by default", async () => {
  const app = await launchPlayingApp();
  expect(app.timer.getTimer()).toBeNull();
});

test.each(["21:00", "00:30", "05:59"])(
  "Play at %s starts the last-used timer",
  async (time) => {
    const app = await launchPausedAt(time);
    await pressPlay(app);
    expect(app.timer.getTimer().selection).toEqual(LAST_TIMER);
  },
);

test.each(["06:00", "20:59"])("Play at %s starts no timer", async (time) => {
  const app = await launchPausedAt(time);
  await pressPlay(app);
  expect(app.timer.getTimer()).toBeNull();
});

test("Play from a headset starts the timer", async () => {
  const app = await launchPausedAt("23:00");
  await sendRemoteCommand(app, { type: "play" });
  expect(app.timer.getTimer().selection).toEqual(LAST_TIMER);
});

test("follows the edited hours", async () => {
  const app = await launchPausedAt("19:00", {
    autoTimerStartMinuteOfDay: 19 * 60,
  });
  await pressPlay(app);
  expect(app.timer.getTimer().selection).toEqual(LAST_TIMER);
});

test("each Play starts the full length again", async () => {
  const app = await launchPausedAt("23:00");
  await pressPlay(app);
  await advanceMinutes(app, 5);
  await app.player.pausePlayback();
  await pressPlay(app);
  expect(app.timer.getTimer().remainingMs).toBe(15 * MS_PER_MINUTE);
});

test("Play in the morning drops the rest of the night's timer", async () => {
  const app = await launchPausedAt("05:59");
  await pressPlay(app);
  await advanceMinutes(app, 2);
  await app.player.pausePlayback();
  await pressPlay(app);
  expect(app.timer.getTimer()).toBeNull();
});

test("the resume after a call does not bring back a canceled timer", async () => {
  const app = await launchPausedAt("23:00");
  await pressPlay(app);
  app.timer.cancelTimer();
  app.platform.audioSession.beginCall();
  await performAction(() => app.platform.audioSession.endCall());
  expect(app.timer.getTimer()).toBeNull();
});

test("Play keeps a timer that the listener set", async () => {
  const app = await launchPausedAt("23:00");
  await app.timer.startTimer(LAST_TIMER);
  await pressPlay(app);
  expect(app.timer.getTimer().isAutomatic).toBe(false);
});

test("a night cancels the automatic timer", async () => {
  const app = await launchPausedAt("23:00");
  await pressPlay(app);
  app.timer.setNightActive(true);
  expect(app.timer.getTimer()).toBeNull();
});

test("a night keeps the listener's timer", async () => {
  const app = await launchPausedAt("23:00");
  await app.timer.startTimer(LAST_TIMER);
  app.timer.setNightActive(true);
  expect(app.timer.getTimer().selection).toEqual(LAST_TIMER);
});

test("a night that the same Play resumes suppresses the timer", async () => {
  const app = await launchPausedAt("23:00");
  app.player.addListener("started", () => app.timer.setNightActive(true));
  await pressPlay(app);
  expect(app.timer.getTimer()).toBeNull();
});

test("a Play that launches the process starts the timer", async () => {
  const killedApp = await launchPlayingApp();
  await updateSettings(killedApp.context, { autoTimer: true });
  const { timer } = await relaunchWithRemotePlay(killedApp);
  expect(timer.getTimer()).toMatchObject({ isAutomatic: true });
});
