import {
  buildAwakeFeed,
  buildWeakSignalFeed,
} from "../../../../../dev/samples/heartRateFeeds";
import { listHeartRateSamples } from "../../../../../src/core/database/repositories/heartRateRepository";
import {
  isSignalWeakAtom,
  lastHeartRateAtom,
  recentHeartRateAtom,
} from "../../../../../src/features/sleep/atoms/nightAtoms";
import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchNightApp,
} from "../../../../support/nightScenarios";
import { advanceMinutes } from "../../../../support/testApp";

test.each([
  ["22:50:19", true],
  ["22:50:20", false],
])(
  "after a pause at 22:20:20, the watch measures at %s: %s",
  async (time, isMeasuring) => {
    const app = await launchAutoPausedApp();
    await jumpToTime(app, `2027-01-07T${time}`);
    expect(app.platform.heartRateSource.isMeasuring()).toBe(isMeasuring);
  },
);

test("the watch measures again on Play", async () => {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T03:00");
  await app.player.startPlayback();
  expect(app.platform.heartRateSource.isMeasuring()).toBe(true);
});

test("the watch stops measuring when the night ends", async () => {
  const app = await launchNightApp();
  await app.night.endNight();
  expect(app.platform.heartRateSource.isMeasuring()).toBe(false);
});

test("stores each valid sample once, as a whole number", async () => {
  const app = await launchNightApp({ feed: [] });
  const at = "2027-01-07T22:00:01.000Z";
  for (const sample of [
    { at, bpm: 250 },
    { at, bpm: 64.6 },
    { at, bpm: 64.6 },
    { at: "invalid", bpm: 60 },
  ]) {
    app.platform.heartRateSource.emitEvent("heartRate", sample);
  }
  await advanceMinutes(app, 1);
  expect(await listHeartRateSamples(app.context.database, app.nightId)).toEqual(
    [{ at, bpm: 65 }],
  );
});

test("a weak signal is reported and gives no decision", async () => {
  const app = await launchNightApp({ feed: buildWeakSignalFeed() });
  await advanceMinutes(app, 30);
  expect(app.context.store.get(isSignalWeakAtom)).toBe(true);
  expect(getLatestNight(app).state).toBe("listening");
});

test("the weak-signal report ends when samples return", async () => {
  const app = await launchNightApp({ feed: [] });
  await advanceMinutes(app, 10);
  app.platform.heartRateSource.replayFeed(buildAwakeFeed());
  await advanceMinutes(app, 1);
  expect(app.context.store.get(isSignalWeakAtom)).toBe(false);
});

test("publishes the last 30 minutes of samples", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 35);
  expect(app.context.store.get(recentHeartRateAtom)[0].at).toBe(
    "2027-01-07T22:05:00.000Z",
  );
});

test("a late sample does not become the last heart rate", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 1);
  app.platform.heartRateSource.emitEvent("heartRate", {
    at: "2027-01-07T22:00:01.000Z",
    bpm: 90,
  });
  expect(app.context.store.get(lastHeartRateAtom).bpm).toBe(70);
});

test("samples received in the background are published on the return to the foreground", async () => {
  const app = await launchNightApp();
  app.platform.appLifecycle.setForeground(false);
  await advanceMinutes(app, 1);
  expect(app.context.store.get(lastHeartRateAtom)).toBeNull();

  app.platform.appLifecycle.setForeground(true);
  expect(app.context.store.get(lastHeartRateAtom).at).toBe(
    "2027-01-07T22:01:00.000Z",
  );
});

test("a night sends nothing to the server", async () => {
  const app = await launchAutoPausedApp();
  expect(app.platform.server.requests).toEqual([]);
});
