import { buildStepFeed } from "../../../../../../dev/samples/heartRateFeeds";
import { setPremium } from "../../../../../../dev/samples/premium";
import { shiftClock } from "../../../../../support/deviceEvents";
import {
  getLatestNight,
  launchNightApp,
  listStoredNights,
} from "../../../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../../../support/testApp";
import { START_TIME_MS } from "../../../../../support/testPlatform";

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
