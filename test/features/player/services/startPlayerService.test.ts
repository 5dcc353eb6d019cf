import { BLUETOOTH_ROUTE } from "../../../../dev/fakes/fakeAudioSession";
import { blockSessionActivation } from "../../../support/latency";
import {
  addBook,
  advanceSeconds,
  launchApp,
  launchPlayingApp,
} from "../../../support/testApp";
import { flushPromises } from "../../../support/testPlatform";

test("Pause while paused does not start playback", async () => {
  const { player, platform } = await launchPlayingApp();
  await player.pausePlayback();
  await player.pausePlayback();
  expect(platform.audioEngine.isPlaying()).toBe(false);
});

test("Play while playing does not pause", async () => {
  const { player, platform } = await launchPlayingApp();
  await player.startPlayback();
  expect(platform.audioEngine.isPlaying()).toBe(true);
});

test("Pause cancels a Play whose book is still loading", async () => {
  const app = await launchApp();
  const { book } = await addBook(app);
  await Promise.all([app.player.playBook(book.id), app.player.pausePlayback()]);
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("Play without a book does nothing", async () => {
  const { player } = await launchApp();
  await player.startPlayback();
  expect(player.getPlaybackState().isPlaying).toBe(false);
});

test("rapid skips add up", async () => {
  const { player } = await launchPlayingApp({ positionSec: 100 });
  await Promise.all([player.skipBySeconds(30), player.skipBySeconds(30)]);
  expect(player.getPositionSec()).toBe(160);
});

test("a skip stops at the start of the book", async () => {
  const { player } = await launchPlayingApp({ positionSec: 10 });
  await player.skipBySeconds(-30);
  expect(player.getPositionSec()).toBe(0);
});

describe("while the audio session is activating", () => {
  let app;
  let completeActivation;

  beforeEach(async () => {
    app = await launchPlayingApp({ positionSec: 100 });
    app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
    await app.player.pausePlayback();
    completeActivation = blockSessionActivation(app);
    void app.player.startPlayback();
    await flushPromises();
  });

  test.each([
    ["Pause", () => app.player.pausePlayback()],
    ["route loss", () => app.platform.audioSession.disconnectRoute()],
    ["a call", () => app.platform.audioSession.beginCall()],
  ])("%s keeps the audio from starting", async (_event, stopPlayback) => {
    await stopPlayback();
    await completeActivation();
    expect(app.platform.audioEngine.isPlaying()).toBe(false);
  });

  test("a seek decides where the audio plays", async () => {
    void app.player.seekToPosition(4000);
    await completeActivation();
    await advanceSeconds(app, 1);
    expect(app.player.getPositionSec()).toBe(4001);
  });
});
