import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import { MS_PER_MINUTE } from "../../../../../src/core/time/constants";
import {
  advanceSeconds,
  launchPlayingApp,
  relaunchApp,
} from "../../../../support/testApp";

/** Returns how far Play steps back after `pauseMin`. */
async function measureRewindSec(
  { player, platform: { clock } },
  pauseMin = 60,
) {
  const pausedPositionSec = player.getPositionSec();
  clock.setTime(clock.getTimeMs() + pauseMin * MS_PER_MINUTE);
  await player.startPlayback();
  return pausedPositionSec - player.getPositionSec();
}

async function launchPausedApp(positionSec = 600) {
  const app = await launchPlayingApp({ positionSec });
  await app.player.pausePlayback();
  return app;
}

test.each([
  [0.9, 0],
  [1, 3],
  [10, 15],
  [60, 30],
])("a pause of %d min steps back %d s", async (pauseMin, expectedSec) => {
  expect(await measureRewindSec(await launchPausedApp(), pauseMin)).toBe(
    expectedSec,
  );
});

test("never passes the chapter's start", async () => {
  expect(await measureRewindSec(await launchPausedApp(3610))).toBe(10);
});

test("applies after a call", async () => {
  const app = await launchPlayingApp({ positionSec: 600 });
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 90);
  app.platform.audioSession.endCall();
  expect(app.player.getPositionSec()).toBe(597);
});

test.each(["timer", "autoSleep"])(
  "does not apply after a stop with the reason %s",
  async (reason) => {
    const app = await launchPlayingApp({ positionSec: 600 });
    app.player.startFade(reason, 10);
    await advanceSeconds(app, 10);
    expect(await measureRewindSec(app)).toBe(0);
  },
);

test("does not apply after a seek", async () => {
  const app = await launchPausedApp();
  await app.player.seekToPosition(900);
  expect(await measureRewindSec(app)).toBe(0);
});

test("does not apply after a force-quit", async () => {
  expect(
    await measureRewindSec(await relaunchApp(await launchPausedApp())),
  ).toBe(0);
});

test("does not apply when switched off", async () => {
  const app = await launchPausedApp();
  await updateSettings(app.context, { smartRewind: false });
  expect(await measureRewindSec(app)).toBe(0);
});
