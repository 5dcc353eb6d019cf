import {
  advanceSeconds,
  launchPlayingApp,
  relaunchApp,
} from "../../../support/testApp";

const SHORT_BOOK = { chapterDurationsSec: [20, 20] };

test("playback continues into the next file", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await advanceSeconds(app, 25);
  expect(app.platform.audioEngine.getOpenFile()).toMatchObject({
    path: app.chapters[1].filePath,
    positionSec: 5,
  });
});

test("a seek between chapters of one file does not reopen it", async () => {
  const { player, platform } = await launchPlayingApp({ isSingleFile: true });
  const openFile = jest.spyOn(platform.audioEngine, "openFile");
  await player.seekToPosition(4000);
  expect(openFile).not.toHaveBeenCalled();
  expect(platform.audioEngine.getOpenFile().positionSec).toBe(4000);
});

test("a missing file stops at its first position", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await app.platform.fileSystem.deletePath(app.chapters[1].filePath);
  await advanceSeconds(app, 25);
  expect(app.player.getPlaybackState().stopReason).toBe("fileError");
  expect(app.player.getPositionSec()).toBe(20);
});

test("a decode error keeps the position", async () => {
  const { player, platform } = await launchPlayingApp({ positionSec: 500 });
  platform.audioEngine.failDecoding();
  expect(player.getPlaybackState().stopReason).toBe("fileError");
  expect(player.getPositionSec()).toBe(500);
});

test("an early end of file keeps the position", async () => {
  const app = await launchPlayingApp({ positionSec: 500 });
  app.platform.audioEngine.getOpenFile().durationSec = 510.5;
  await advanceSeconds(app, 20);
  expect(app.player.getPlaybackState().stopReason).toBe("fileError");
  expect(app.player.getPositionSec()).toBe(510);
});

test("Play after a decode error reopens the file at the same position", async () => {
  const { player, platform } = await launchPlayingApp({ positionSec: 500 });
  platform.audioEngine.failDecoding();
  await player.startPlayback();
  expect(platform.audioEngine.getOpenFile().positionSec).toBe(500);
});

test("the end of the last chapter marks the book finished", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await advanceSeconds(app, 41);
  const { player } = await relaunchApp(app);
  expect(player.getPlaybackState().stopReason).toBe("finished");
});

test("Play does not restart a finished book", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await advanceSeconds(app, 41);
  await app.player.startPlayback("remote");
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("starting again clears the finished mark", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await advanceSeconds(app, 41);
  await app.player.playBook(app.book.id, 0);
  await advanceSeconds(app, 1);
  const { player } = await relaunchApp(app);
  expect(player.getLoadedBook().book.finishedAt).toBeNull();
});
