import {
  buildFeed,
  buildStepFeed,
} from "../../../../../dev/samples/heartRateFeeds";
import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import { relaunchWithRemotePlay } from "../../../../support/deviceEvents";
import {
  getLatestNight,
  launchAutoPausedApp,
  launchFadingApp,
  launchNightApp,
  listStoredNights,
  readLatestNightDetail,
} from "../../../../support/nightScenarios";
import {
  advanceMinutes,
  advanceSeconds,
  relaunchApp,
} from "../../../../support/testApp";

describe("after a kill at 22:11:22 while listening", () => {
  let app;

  beforeEach(async () => {
    const killedApp = await launchNightApp();
    await advanceSeconds(killedApp, 682);
    app = await relaunchApp(killedApp, {
      timeMs: Date.parse("2027-01-07T22:30Z"),
    });
  });

  test("nothing plays by itself", async () => {
    await advanceSeconds(app, 5);
    expect(app.platform.audioEngine.isPlaying()).toBe(false);
  });

  test("the night is paused at the last saved progress", async () => {
    expect(await listStoredNights(app)).toMatchObject([
      {
        state: "paused",
        pausedAt: "2027-01-07T22:11:20.000Z",
        pausedPositionSec: 680,
        listenedSec: 680,
      },
    ]);
  });

  test("the night has its samples", async () => {
    expect(
      (await readLatestNightDetail(app)).heartRateMeans.length,
    ).toBeGreaterThanOrEqual(22);
  });

  test("Play continues with the stored baseline and finds the exact onset position", async () => {
    await app.player.startPlayback();
    app.platform.heartRateSource.replayFeed(
      buildFeed([
        { durationMin: 2, bpm: 66 },
        { durationMin: 20, bpm: 60 },
      ]),
    );
    await advanceMinutes(app, 13);
    expect(getLatestNight(app)).toMatchObject({
      pauseReason: "autoSleep",
      sleepOnsetPositionSec: 800,
    });
  });
});

test("a kill during the fade keeps the onset and its offer", async () => {
  const app = await relaunchApp(await launchFadingApp());
  expect(await readLatestNightDetail(app)).toMatchObject({
    night: {
      state: "paused",
      sleepOnsetPositionSec: 600,
      rewindOfferState: "offered",
    },
    pauses: [{ reason: "autoSleep", sleepOnsetAt: "2027-01-07T22:10:00.000Z" }],
  });
});

test("a kill in a resumed session gives that session no onset", async () => {
  const killedApp = await launchAutoPausedApp();
  await killedApp.player.startPlayback();
  await advanceMinutes(killedApp, 1);
  const { pauses } = await readLatestNightDetail(await relaunchApp(killedApp));
  expect(pauses[1]).toMatchObject({ reason: null, sleepOnsetAt: null });
});

test("a killed night has ended by the next morning's launch", async () => {
  const app = await relaunchApp(await launchNightApp(), {
    timeMs: Date.parse("2027-01-08T09:00Z"),
  });
  expect(getLatestNight(app)).toMatchObject({
    state: "ended",
    endedAt: "2027-01-08T07:00:00.000Z",
  });
});

describe("a Play from a headset that launches the process", () => {
  async function relaunchAt(timestamp) {
    const killedApp = await launchAutoPausedApp();
    await updateSettings(killedApp.context, { autoTimer: true });
    return relaunchWithRemotePlay(killedApp, { timeMs: Date.parse(timestamp) });
  }

  test("resumes a paused night, without an automatic timer", async () => {
    const app = await relaunchAt("2027-01-08T02:00Z");
    expect(getLatestNight(app).state).toBe("listening");
    expect(app.timer.getTimer()).toBeNull();
  });

  test("keeps its automatic timer on the evening after a killed night", async () => {
    const app = await relaunchAt("2027-01-08T22:00Z");
    expect(app.timer.getTimer()).toMatchObject({ isAutomatic: true });
  });
});

test("detects sleep when the clock was set back before the next launch", async () => {
  const killedApp = await launchNightApp();
  await advanceMinutes(killedApp, 5);
  const app = await relaunchApp(killedApp, {
    timeMs: Date.parse("2027-01-07T20:00Z"),
  });
  await app.player.startPlayback();
  app.platform.heartRateSource.replayFeed(buildStepFeed());
  await advanceMinutes(app, 21);
  expect(getLatestNight(app).sleepOnsetPositionSec).toBe(900);
});
