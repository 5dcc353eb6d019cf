import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchBedtimeApp,
  launchNightApp,
  listStoredNights,
} from "../../../../support/nightScenarios";
import { advanceMinutes } from "../../../../support/testApp";

test("switching the toggle off ends the night and keeps the book playing", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 5);
  await app.night.endNight();
  await advanceMinutes(app, 20);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
  expect(await listStoredNights(app)).toMatchObject([
    { state: "ended", endedAt: "2027-01-07T22:05:00.000Z", listenedSec: 300 },
  ]);
});

test("Play resumes a paused night", async () => {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T03:00");
  await app.player.startPlayback("watch");
  expect(await listStoredNights(app)).toMatchObject([
    { id: app.nightId, state: "listening" },
  ]);
});

test("a call does not change the night's state", async () => {
  const app = await launchNightApp();
  app.platform.audioSession.beginCall();
  await advanceMinutes(app, 2);
  expect(getLatestNight(app)).toMatchObject({
    state: "listening",
    pausedAt: null,
  });
});

test("a call that does not resume playback pauses the night where the audio stopped", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 1);
  app.platform.audioSession.beginCall();
  await advanceMinutes(app, 2);
  app.platform.audioSession.endCall(false);
  expect(getLatestNight(app)).toMatchObject({
    state: "paused",
    pausedAt: "2027-01-07T22:01:00.000Z",
  });
});

test("the end of the book pauses the night", async () => {
  const app = await launchNightApp({ positionSec: 3 * 3600 - 30 });
  await advanceMinutes(app, 1);
  expect(getLatestNight(app)).toMatchObject({
    state: "paused",
    pauseReason: null,
  });
});

test("a night whose playback fails to start is paused", async () => {
  const app = await launchBedtimeApp();
  app.platform.audioSession.beginCall();
  await app.night.startNight();
  expect(getLatestNight(app).state).toBe("paused");
});

describe.each([
  [
    "a night paused in the evening",
    "2027-01-07T23:00",
    "2027-01-08T06:59:59",
    "2027-01-08T07:00:00.000Z",
  ],
  [
    "a night paused at 06:50",
    "2027-01-08T06:50",
    "2027-01-08T07:19:59",
    "2027-01-08T07:20:00.000Z",
  ],
  [
    "a paused nap",
    "2027-01-08T14:00",
    "2027-01-08T14:29:59",
    "2027-01-08T14:30:00.000Z",
  ],
])("%s", (_night, startTime, lastActiveTime, endedAt) => {
  let app;

  beforeEach(async () => {
    app = await launchNightApp({ startTime });
    await app.player.pausePlayback();
  });

  test(`is active at ${lastActiveTime}`, async () => {
    await jumpToTime(app, lastActiveTime);
    expect(getLatestNight(app).state).toBe("paused");
  });

  test(`ends at ${endedAt}, however late the app notices`, async () => {
    await jumpToTime(app, "2027-01-10T09:00");
    expect(await listStoredNights(app)).toMatchObject([
      { state: "ended", endedAt },
    ]);
  });
});

test("a night that is playing does not end at 07:00", async () => {
  const app = await launchNightApp({ startTime: "2027-01-08T06:29", feed: [] });
  await advanceMinutes(app, 32);
  expect(getLatestNight(app).state).toBe("listening");
});

test("a Play that wakes the app after 07:00, before any tick, does not resume the night", async () => {
  const app = await launchAutoPausedApp();
  app.platform.clock.getTimeMs = () => Date.parse("2027-01-08T08:00Z");
  await app.player.startPlayback("remote");
  expect(getLatestNight(app).state).toBe("ended");
});
