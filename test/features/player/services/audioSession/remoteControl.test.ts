import { BLUETOOTH_ROUTE } from "../../../../../dev/fakes/fakeAudioSession";
import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import { sendRemoteCommand } from "../../../../support/deviceEvents";
import { advanceSeconds, launchPlayingApp } from "../../../../support/testApp";

test.each([
  ["nextTrack", 115],
  ["skipForward", 115],
  ["previousTrack", 85],
  ["skipBackward", 85],
])("%s skips by the configured length", async (type, expectedPositionSec) => {
  const app = await launchPlayingApp({ positionSec: 100 });
  await updateSettings(app.context, { skipSec: 15 });
  await sendRemoteCommand(app, { type });
  expect(app.player.getPositionSec()).toBe(expectedPositionSec);
});

test("the lock screen's scrubber seeks within the chapter", async () => {
  const app = await launchPlayingApp({ positionSec: 4000 });
  await sendRemoteCommand(app, { type: "seek", chapterPositionSec: 60 });
  expect(app.player.getPositionSec()).toBe(3660);
});

test("a single-button headset pauses a playing book", async () => {
  const app = await launchPlayingApp();
  await sendRemoteCommand(app, { type: "togglePlayPause" });
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("the lock screen follows a chapter change in the background", async () => {
  const app = await launchPlayingApp({ positionSec: 3598, isSingleFile: true });
  app.platform.appLifecycle.setForeground(false);
  await advanceSeconds(app, 3);
  expect(app.platform.audioSession.getNowPlaying()).toMatchObject({
    chapterTitle: "Chapter 2",
    isPlaying: true,
  });
});

test("a Play that precedes the report of its speaker's connection is ignored", async () => {
  const app = await launchPlayingApp();
  const { audioEngine, audioSession } = app.platform;
  await app.player.pausePlayback();
  jest.spyOn(audioSession, "getCurrentRoute").mockReturnValue(BLUETOOTH_ROUTE);
  await sendRemoteCommand(app, { type: "play" });
  expect(audioEngine.isPlaying()).toBe(false);
});
