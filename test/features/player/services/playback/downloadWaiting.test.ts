import { suspendProcess } from "../../../../support/deviceEvents";
import {
  advanceMinutes,
  advanceSeconds,
  launchPlayingApp,
  performAction,
} from "../../../../support/testApp";

async function launchWaitingApp() {
  const app = await launchPlayingApp({
    chapterDurationsSec: [20, 600],
    availableChapterCount: 1,
  });
  await advanceSeconds(app, 25);
  return app;
}

async function completeDownload({ context, platform, player, book, chapters }) {
  await platform.fileSystem.writeBytes(chapters[1].filePath, new Uint8Array(1));
  await context.database.executeSql("UPDATE chapters SET isAvailable = 1");
  await player.reloadBook(book.id);
}

test("playback waits at a chapter that is not downloaded", async () => {
  const { player } = await launchWaitingApp();
  expect(player.getPlaybackState().stopReason).toBe("waitingForDownload");
});

test("playback continues when the awaited chapter arrives", async () => {
  const app = await launchWaitingApp();
  await completeDownload(app);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});

test("a chapter that arrives after a Pause does not start playback", async () => {
  const app = await launchWaitingApp();
  await app.player.pausePlayback();
  await completeDownload(app);
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("a chapter that arrives after over 5 minutes of silence does not start playback", async () => {
  const app = await launchWaitingApp();
  await advanceMinutes(app, 6);
  await completeDownload(app);
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("a skip back from the awaited chapter continues playback", async () => {
  const app = await launchWaitingApp();
  await app.player.skipBySeconds(-15);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});

test("a seek hours after the wait began does not start playback", async () => {
  const app = await launchWaitingApp();
  suspendProcess(app, 8);
  await app.player.restorePosition(app.book.id, 5);
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("the end of an alarm does not start a book that was waiting for a chapter", async () => {
  const app = await launchWaitingApp();
  suspendProcess(app, 8);
  app.platform.audioSession.beginCall();
  await completeDownload(app);
  await performAction(() => app.platform.audioSession.endCall());
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});
