import {
  BLUETOOTH_ROUTE,
  PHONE_ROUTE,
} from "../../../../../dev/fakes/fakeAudioSession";
import { advanceSeconds, launchPlayingApp } from "../../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchPlayingApp();
  app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
});

test("connecting a speaker keeps playing", () => {
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});

test("route loss silences the engine synchronously", () => {
  app.platform.audioSession.emitEvent("routeLost");
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("a fallback to the phone pauses without a loss event", () => {
  app.platform.audioSession.selectRoute(PHONE_ROUTE);
  expect(app.player.getPlaybackState().stopReason).toBe("speakerLost");
});

test("route loss pauses during a fade", () => {
  app.player.startFade("autoSleep", 20);
  app.platform.audioSession.disconnectRoute();
  expect(app.player.getPlaybackState().stopReason).toBe("speakerLost");
});

test("route loss pauses during a file change", async () => {
  const { audioEngine, audioSession } = app.platform;
  const { openFile } = audioEngine;
  await app.player.seekToPosition(3599);
  jest.spyOn(audioEngine, "openFile").mockImplementation((filePath) => {
    audioSession.disconnectRoute();
    return openFile(filePath);
  });
  await advanceSeconds(app, 5);
  expect(app.player.getPositionSec()).toBe(3600);
  expect(audioEngine.isPlaying()).toBe(false);
});

test("a reconnect does not resume", async () => {
  app.platform.audioSession.disconnectRoute();
  app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
  await advanceSeconds(app, 10);
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test.each([
  { delaySec: 2, isPlaying: false },
  { delaySec: 3, isPlaying: true },
])(
  "a remote Play $delaySec s after a reconnect gives isPlaying $isPlaying",
  async ({ delaySec, isPlaying }) => {
    app.platform.audioSession.disconnectRoute();
    app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
    await advanceSeconds(app, delaySec);
    app.platform.audioSession.emitEvent("remoteCommand", { type: "play" });
    await advanceSeconds(app, 1);
    expect(app.platform.audioEngine.isPlaying()).toBe(isPlaying);
  },
);
