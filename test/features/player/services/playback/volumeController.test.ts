import { shiftClock } from "../../../../support/deviceEvents";
import { advanceSeconds, launchPlayingApp } from "../../../../support/testApp";

test("a fade stops playback with its reason", async () => {
  const app = await launchPlayingApp();
  app.player.startFade("autoSleep", 20);
  await advanceSeconds(app, 30);
  expect(app.player.getPlaybackState().stopReason).toBe("autoSleep");
  expect(app.player.getPositionSec()).toBe(20);
});

test("the lowest volume is 20 dB below the system's", async () => {
  const { player, platform } = await launchPlayingApp();
  await player.setVolume(-60);
  expect(platform.audioEngine.getGain()).toBeCloseTo(0.1);
});

test("a fade starts from the listener's volume", async () => {
  const app = await launchPlayingApp();
  await app.player.setVolume(-20);
  app.player.startFade("autoSleep", 10);
  await advanceSeconds(app, 5);
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.05);
});

test.each([
  ["completed", (app) => advanceSeconds(app, 10)],
  ["canceled", (app) => app.player.cancelFade("autoSleep")],
  ["interrupted", (app) => app.player.pausePlayback()],
])("Play after a %s fade has the earlier volume", async (_outcome, endFade) => {
  const app = await launchPlayingApp();
  await app.player.setVolume(-20);
  app.player.startFade("autoSleep", 10);
  await advanceSeconds(app, 5);
  await endFade(app);
  await app.player.startPlayback("remote");
  await advanceSeconds(app, 10);
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.1);
});

test("of two overlapping fades, the first to end gives the reason", async () => {
  const app = await launchPlayingApp();
  app.player.startFade("autoSleep", 20);
  app.player.startFade("timer", 10);
  await advanceSeconds(app, 30);
  expect(app.player.getPlaybackState().stopReason).toBe("timer");
});

test("a second fade does not raise the volume", async () => {
  const app = await launchPlayingApp();
  app.player.startFade("autoSleep", 20);
  await advanceSeconds(app, 8);
  app.player.startFade("timer", 10);
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.6);
});

test("a fade ends on time when the clock is set back", async () => {
  const app = await launchPlayingApp();
  app.player.startFade("autoSleep", 20);
  await advanceSeconds(app, 5);
  await shiftClock(app, -1);
  await advanceSeconds(app, 30);
  expect(app.player.getPositionSec()).toBe(20);
});
