import { BLUETOOTH_ROUTE } from "../../../../../dev/fakes/fakeAudioSession";
import {
  buildFeed,
  buildStepFeed,
} from "../../../../../dev/samples/heartRateFeeds";
import { setPremium } from "../../../../../dev/samples/premium";
import { addBookmark } from "../../../../../src/features/player/services/bookmarking";
import { shiftClock, suspendProcess } from "../../../../support/deviceEvents";
import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchFadingApp,
  launchNightApp,
  listStoredNights,
  readLatestNightDetail,
} from "../../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../../support/testApp";
import { START_TIME_MS } from "../../../../support/testPlatform";

test.each([
  ["a clean signal", 10, {}],
  ["±2 bpm of noise", 10, { noiseBpm: 2 }],
  ["a 20-minute baseline", 20, {}],
  ["a noisy 20-minute baseline", 20, { noiseBpm: 2 }],
  ["one sample a minute", 10, { intervalSec: 60 }],
])(
  "records the start of the low window and pauses, with %s",
  async (_variant, onsetMin, options) => {
    const app = await launchNightApp({
      feed: buildStepFeed(onsetMin, options),
    });
    await advanceMinutes(app, onsetMin + 11);

    expect(app.platform.audioEngine.isPlaying()).toBe(false);
    expect(await listStoredNights(app)).toMatchObject([
      {
        state: "paused",
        sleepOnsetAt: `2027-01-07T22:${onsetMin}:00.000Z`,
        sleepOnsetPositionSec: onsetMin * 60,
        pausedPositionSec: onsetMin * 60 + 620,
        pauseReason: "autoSleep",
        rewindOfferState: "offered",
      },
    ]);
  },
);

test("fades over 20 s", async () => {
  const app = await launchFadingApp();
  expect(getLatestNight(app).state).toBe("asleepDetected");
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.75);
});

test.each(["screen", "remote", "watch"] as const)(
  "the onset is not before a %s command",
  async (origin) => {
    const app = await launchNightApp();
    await advanceMinutes(app, 14.5);
    await app.player.setVolume(-3, origin);
    await advanceMinutes(app, 11);
    expect(getLatestNight(app).sleepOnsetAt).toBe("2027-01-07T22:15:00.000Z");
  },
);

test.each([
  ["Play", (app) => app.player.startPlayback("remote")],
  ["a skip", (app) => app.player.skipBySeconds(-30, "watch")],
  ["a seek", (app) => app.player.seekToPosition(100)],
  ["a speed change", (app) => app.player.setSpeed(1.5)],
  ["a volume change", (app) => app.player.setVolume(0)],
  ["setting a timer", (app) => app.timer.startTimer({ mode: "endOfChapter" })],
  ["a bookmark", (app) => addBookmark(app.context, app.book.id, 1205)],
  ["ending the night", (app) => app.night.endNight()],
])(
  "%s during the fade cancels the detection and restores the volume",
  async (_command, sendCommand) => {
    const app = await launchFadingApp();
    await sendCommand(app);
    await advanceMinutes(app, 2);

    expect(app.platform.audioEngine.isPlaying()).toBe(true);
    expect(app.platform.audioEngine.getGain()).toBe(1);
    expect(await listStoredNights(app)).toMatchObject([
      { sleepOnsetAt: null, rewindOfferState: "none" },
    ]);
  },
);

test.each([
  ["user", (app) => app.player.pausePlayback()],
  ["speakerLost", (app) => app.platform.audioSession.disconnectRoute()],
])(
  "a %s pause during the fade keeps the onset and its offer",
  async (pauseReason, stopPlayback) => {
    const app = await launchFadingApp();
    app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
    await stopPlayback(app);
    await app.player.startPlayback();
    expect(getLatestNight(app)).toMatchObject({
      pauseReason,
      sleepOnsetPositionSec: 600,
      rewindOfferState: "offered",
    });
  },
);

test("a fade that a call interrupted starts again after it", async () => {
  const app = await launchFadingApp();
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 30);
  app.platform.audioSession.endCall();
  await advanceSeconds(app, 20);
  expect(getLatestNight(app)).toMatchObject({
    pauseReason: "autoSleep",
    sleepOnsetPositionSec: 600,
  });
});

test("a low heart rate during a call is not sleep", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 9);
  app.platform.audioSession.beginCall();
  await advanceMinutes(app, 12);
  app.platform.audioSession.endCall();
  await advanceMinutes(app, 2);
  expect(getLatestNight(app)).toMatchObject({
    state: "listening",
    sleepOnsetAt: null,
  });
});

test("movement from the watch delays the pause", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 15);
  app.platform.heartRateSource.emitEvent("motion", {
    at: "2027-01-07T22:14:10.000Z",
    peakDeviationG: 0.3,
  });
  await advanceMinutes(app, 11);
  expect(getLatestNight(app).pausedAt).toBe("2027-01-07T22:25:20.000Z");
});

test("pauses although the entitlement expired during the night", async () => {
  const app = await launchNightApp();
  await setPremium(app, false);
  await advanceMinutes(app, 21);
  expect(getLatestNight(app).pauseReason).toBe("autoSleep");
});

describe("a second detection", () => {
  /** Plays from 22:20:20, with an onset at 22:25:20 and a pause at 22:35:40. */
  async function replaySecondSession(app) {
    await app.player.startPlayback();
    app.platform.heartRateSource.replayFeed(
      buildFeed([
        { durationMin: 5, bpm: 70 },
        { durationMin: 30, bpm: 60 },
      ]),
    );
    await advanceMinutes(app, 16);
  }

  test("keeps one night with the first onset and the latest pause", async () => {
    const app = await launchAutoPausedApp();
    await replaySecondSession(app);
    expect(await listStoredNights(app)).toMatchObject([
      {
        sleepOnsetPositionSec: 600,
        pausedAt: "2027-01-07T22:35:40.000Z",
        pauseReason: "autoSleep",
      },
    ]);
  });

  test("stores each session's own onset with its pause", async () => {
    const app = await launchAutoPausedApp();
    await replaySecondSession(app);
    expect((await readLatestNightDetail(app)).pauses).toMatchObject([
      {
        sleepOnsetAt: "2027-01-07T22:10:00.000Z",
        at: "2027-01-07T22:20:20.000Z",
      },
      {
        sleepOnsetAt: "2027-01-07T22:25:20.000Z",
        at: "2027-01-07T22:35:40.000Z",
      },
    ]);
  });

  test("replaces the onset after a rewind, and opens a new offer", async () => {
    const app = await launchAutoPausedApp();
    await app.night.rewindToOnset(app.nightId);
    await replaySecondSession(app);
    expect(getLatestNight(app)).toMatchObject({
      sleepOnsetPositionSec: 900,
      rewindOfferState: "offered",
    });
  });

  test("does not reopen a dismissed offer", async () => {
    const app = await launchAutoPausedApp();
    await app.night.dismissOffer(app.nightId);
    await replaySecondSession(app);
    expect(getLatestNight(app)).toMatchObject({
      sleepOnsetPositionSec: 600,
      rewindOfferState: "dismissed",
    });
  });
});

test("the onset is not within a call that the listener answered", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 9);
  app.platform.audioSession.beginCall();
  await advanceMinutes(app, 10);
  app.platform.audioSession.endCall();
  await advanceMinutes(app, 11);
  expect(getLatestNight(app).sleepOnsetAt).toBe("2027-01-07T22:19:00.000Z");
});

test("a missed call at the moment of detection does not move the onset", async () => {
  const app = await launchNightApp();
  await advanceSeconds(app, 20 * 60 - 10);
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 30);
  app.platform.audioSession.endCall();
  await advanceMinutes(app, 12);
  expect(getLatestNight(app).sleepOnsetPositionSec).toBe(600);
});

describe("after an interruption of the fade that never ends", () => {
  const OPEN_OFFER = {
    sleepOnsetPositionSec: 600,
    rewindOfferState: "offered",
  };
  let app;

  beforeEach(async () => {
    app = await launchFadingApp();
    app.platform.audioSession.emitEvent("interruptionBegan");
  });

  test("the end of the night keeps the offer", async () => {
    await jumpToTime(app, "2027-01-08T08:00");
    expect(getLatestNight(app)).toMatchObject({
      ...OPEN_OFFER,
      state: "ended",
    });
  });

  test("a Play that wakes the process hours later keeps the offer", async () => {
    suspendProcess(app, 4);
    await app.player.startPlayback("remote");
    expect(getLatestNight(app)).toMatchObject({
      ...OPEN_OFFER,
      state: "listening",
    });
  });
});

test("detects sleep after the clock was set back during the night", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 5);
  await shiftClock(app, -2);
  app.platform.heartRateSource.replayFeed(buildStepFeed());
  await advanceMinutes(app, 21);
  expect(getLatestNight(app)).toMatchObject({
    pauseReason: "autoSleep",
    sleepOnsetPositionSec: 900,
  });
});

test("a batch that arrives 30 minutes late gives the position at the true onset", async () => {
  const app = await launchNightApp({ feed: [] });
  await advanceMinutes(app, 30);
  for (const { elapsedSec, bpm } of buildStepFeed().slice(0, 360)) {
    const at = new Date(START_TIME_MS + elapsedSec * 1000).toISOString();
    app.platform.heartRateSource.emitEvent("heartRate", { at, bpm });
  }
  await advanceMinutes(app, 1);
  expect(getLatestNight(app)).toMatchObject({
    pauseReason: "autoSleep",
    sleepOnsetPositionSec: 600,
  });
});

test.each([
  ["is renamed", 0, (app) => app.library.renameBook(app.book.id, "Renamed")],
  ["ends", 9590, () => undefined],
])(
  "a book that %s during the fade keeps its offer",
  async (_event, positionSec, changeBook) => {
    const app = await launchFadingApp({ positionSec });
    await changeBook(app);
    await advanceSeconds(app, 15);
    expect(getLatestNight(app)).toMatchObject({
      state: "paused",
      sleepOnsetPositionSec: positionSec + 600,
      rewindOfferState: "offered",
    });
  },
);
