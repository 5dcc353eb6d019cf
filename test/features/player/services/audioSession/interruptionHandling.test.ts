import {
  BLUETOOTH_ROUTE,
  PHONE_ROUTE,
} from "../../../../../dev/fakes/fakeAudioSession";
import { suspendProcess } from "../../../../support/deviceEvents";
import { advanceSeconds, launchPlayingApp } from "../../../../support/testApp";

let app;
let audioSession;

beforeEach(async () => {
  app = await launchPlayingApp();
  audioSession = app.platform.audioSession;
  audioSession.selectRoute(BLUETOOTH_ROUTE);
});

async function expectPlaying(isPlaying) {
  await advanceSeconds(app, 1);
  expect(app.platform.audioEngine.isPlaying()).toBe(isPlaying);
}

test("stays paused when the system does not ask to resume", async () => {
  audioSession.beginCall();
  audioSession.endCall(false);
  await expectPlaying(false);
});

test("an alarm does not start a book that a fade stopped", async () => {
  app.player.startFade("timer", 10);
  await advanceSeconds(app, 10);
  audioSession.beginCall();
  audioSession.endCall();
  await expectPlaying(false);
});

test("a Pause during a call cancels the resume", async () => {
  audioSession.beginCall();
  await app.player.pausePlayback();
  audioSession.endCall();
  await expectPlaying(false);
});

test.each([
  { delaySec: 4, isPlaying: true },
  { delaySec: 6, isPlaying: false },
])(
  "a route that returns $delaySec s after a call gives isPlaying $isPlaying",
  async ({ delaySec, isPlaying }) => {
    audioSession.beginCall();
    audioSession.selectRoute(PHONE_ROUTE);
    audioSession.endCall();
    await advanceSeconds(app, delaySec);
    audioSession.selectRoute(BLUETOOTH_ROUTE);
    await expectPlaying(isPlaying);
  },
);

test("does not resume on another speaker", async () => {
  audioSession.beginCall();
  audioSession.selectRoute({ type: "bluetooth", name: "Car" });
  audioSession.endCall();
  await expectPlaying(false);
});

test("a Play that the system refuses reports the output as unavailable", async () => {
  audioSession.beginCall();
  await app.player.startPlayback();
  expect(app.player.getPlaybackState().stopReason).toBe("outputUnavailable");
});

test("Play after a media services reset reopens the file at the same position", async () => {
  await advanceSeconds(app, 7);
  audioSession.emitEvent("mediaServicesReset");
  await app.player.startPlayback();
  expect(app.platform.audioEngine.getOpenFile().positionSec).toBe(7);
});

test("Bluetooth's switch to its call profile is not route loss", async () => {
  audioSession.beginCall();
  audioSession.emitEvent("routeLost");
  audioSession.selectRoute(BLUETOOTH_ROUTE);
  audioSession.endCall();
  await expectPlaying(true);
});

test("resumes after a call whose ringing and answer are reported separately", async () => {
  audioSession.beginCall();
  await advanceSeconds(app, 20);
  audioSession.beginCall();
  audioSession.endCall();
  await expectPlaying(true);
});

test("an alarm does not resume playback that an earlier interruption paused", async () => {
  audioSession.beginCall();
  suspendProcess(app, 1);
  audioSession.beginCall();
  audioSession.endCall();
  await expectPlaying(false);
});

test("an interruption that ends hours later does not resume playback", async () => {
  audioSession.beginCall();
  suspendProcess(app, 5);
  audioSession.endCall();
  await expectPlaying(false);
});
