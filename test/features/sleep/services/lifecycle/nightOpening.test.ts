import { BLUETOOTH_ROUTE } from "../../../../../dev/fakes/fakeAudioSession";
import { setPremium } from "../../../../../dev/samples/premium";
import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import {
  blockDatabase,
  blockSessionActivation,
} from "../../../../support/latency";
import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchBedtimeApp,
  launchNightApp,
  listStoredNights,
} from "../../../../support/nightScenarios";
import { advanceMinutes, performAction } from "../../../../support/testApp";
import { flushPromises } from "../../../../support/testPlatform";

test("Start night also starts playback", async () => {
  const app = await launchNightApp();
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
  expect(getLatestNight(app)).toMatchObject({
    state: "listening",
    nightDate: "2027-01-07",
    bookId: app.book.id,
  });
});

test.each([
  ["premiumRequired", (app) => setPremium(app, false)],
  ["noWatch", (app) => app.platform.watchConnection.setStatus("notPaired")],
  [
    "permissionDenied",
    (app) => app.platform.watchConnection.setStatus("permissionDenied"),
  ],
  ["noBook", (app) => app.player.unloadBook(app.book.id)],
  [
    "bookFinished",
    (app) => app.player.playBook(app.book.id, app.book.durationSec),
  ],
])("Start night is refused with %s", async (blocker, applyCondition) => {
  const app = await launchBedtimeApp();
  await applyCondition(app);
  await expect(app.night.startNight()).rejects.toThrow(blocker);
  expect(await listStoredNights(app)).toEqual([]);
});

test("Start night before 12:00 reopens the same night with its offer", async () => {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T11:59");
  await app.night.startNight();
  expect(await listStoredNights(app)).toMatchObject([
    {
      id: app.nightId,
      state: "listening",
      endedAt: null,
      rewindOfferState: "offered",
    },
  ]);
});

test("the next night dismisses an unused offer", async () => {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T22:00");
  await app.night.startNight();
  expect(await listStoredNights(app)).toMatchObject([
    { nightDate: "2027-01-08", rewindOfferState: "none" },
    { nightDate: "2027-01-07", rewindOfferState: "dismissed" },
  ]);
});

test("a nap has its own row beside the night of its date", async () => {
  const app = await launchNightApp({ startTime: "2027-01-08T14:00" });
  await app.player.pausePlayback();
  await jumpToTime(app, "2027-01-08T22:00");
  await app.night.startNight();
  expect(await listStoredNights(app)).toMatchObject([
    { kind: "night", nightDate: "2027-01-08" },
    { kind: "nap", nightDate: "2027-01-08" },
  ]);
});

test.each(["2027-01-08T14:00", "2027-01-08T22:00"])(
  "a repeated Start night at %s records one row",
  async (startTime) => {
    const app = await launchBedtimeApp({ startTime });
    await Promise.all([app.night.startNight(), app.night.startNight("watch")]);
    expect(await listStoredNights(app)).toMatchObject([{ state: "listening" }]);
  },
);

test("a reopened night keeps the UTC offset it was recorded in", async () => {
  const app = await launchNightApp();
  await app.night.endNight();
  app.platform.clock.getUtcOffsetMin = () => 180;
  await app.night.startNight();
  expect(await listStoredNights(app)).toMatchObject([{ utcOffsetMin: 0 }]);
});

test("a night that is reopened after the clock was set back still detects sleep", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 1);
  await app.player.pausePlayback();
  await app.night.endNight();
  await jumpToTime(app, "2027-01-07T21:00");
  await app.night.startNight();
  await advanceMinutes(app, 21);
  expect(getLatestNight(app).sleepOnsetPositionSec).toBe(660);
});

describe("with a sleep timer", () => {
  test("Start night cancels an automatic timer", async () => {
    const app = await launchBedtimeApp();
    await updateSettings(app.context, { autoTimer: true });
    await performAction(() => app.player.startPlayback());
    expect(app.timer.getTimer()).toMatchObject({ isAutomatic: true });

    await performAction(() => app.night.startNight());
    expect(app.timer.getTimer()).toBeNull();
  });

  test("Play in a paused night starts no automatic timer", async () => {
    const app = await launchAutoPausedApp();
    await updateSettings(app.context, { autoTimer: true });
    await performAction(() => app.player.startPlayback());
    expect(app.timer.getTimer()).toBeNull();
  });

  test.each([
    [15, "timer"],
    [30, "autoSleep"],
  ])(
    "the listener's %d-minute timer keeps running, and the reason is %s",
    async (minutes, expectedReason) => {
      const app = await launchBedtimeApp();
      await app.timer.startTimer({ mode: "minutes", minutes });
      await app.night.startNight();
      await advanceMinutes(app, 31);
      expect(getLatestNight(app).pauseReason).toBe(expectedReason);
    },
  );
});

test.each([
  ["Pause", (app) => app.player.pausePlayback()],
  ["route loss", (app) => app.platform.audioSession.disconnectRoute()],
])(
  "%s while the night is being stored keeps the audio from starting",
  async (_event, stopPlayback) => {
    const app = await launchBedtimeApp();
    app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
    const unblockDatabase = blockDatabase(app);
    void app.night.startNight();
    await stopPlayback(app);
    await unblockDatabase();
    expect(app.platform.audioEngine.isPlaying()).toBe(false);
    expect(getLatestNight(app).state).toBe("paused");
  },
);

test("a call while the night's audio is starting does not change its state", async () => {
  const app = await launchBedtimeApp();
  const completeActivation = blockSessionActivation(app);
  void app.night.startNight();
  await flushPromises();
  app.platform.audioSession.beginCall();
  await completeActivation();
  expect(getLatestNight(app).state).toBe("listening");
});
