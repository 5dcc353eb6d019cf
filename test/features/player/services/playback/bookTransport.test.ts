import {
  addBook,
  advanceSeconds,
  launchApp,
  launchPlayingApp,
  performAction,
  relaunchApp,
} from "../../../../support/testApp";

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

test("a skip past the end while paused marks the book finished", async () => {
  const app = await launchPlayingApp({ ...SHORT_BOOK, positionSec: 30 });
  await app.player.pausePlayback();
  await performAction(() => app.player.skipBySeconds(30));
  const { player } = await relaunchApp(app);
  expect(player.getPlaybackState().stopReason).toBe("finished");
});

test("a skip forward in a finished book keeps it finished", async () => {
  const app = await launchPlayingApp(SHORT_BOOK);
  await advanceSeconds(app, 41);
  await app.player.skipBySeconds(30, "remote");
  expect(app.player.getPlaybackState().stopReason).toBe("finished");
});

test("an output that fails to start is not reported as a file error", async () => {
  const { player, platform } = await launchPlayingApp();
  await player.pausePlayback();
  jest
    .spyOn(platform.audioEngine, "startPlayback")
    .mockRejectedValue(new Error("The output stream did not start"));
  await player.startPlayback();
  expect(player.getPlaybackState().stopReason).toBe("outputUnavailable");
});

test("a rename keeps the position in a file whose computed start rounds into the previous file", async () => {
  const app = await launchApp();
  // In floating point, (100.3 + 200.1) - 200.1 is less than 100.3.
  const { book, chapters } = await addBook(app, {
    chapterDurationsSec: [100.3, 200.1, 300],
  });
  await app.context.database.executeSql(
    "UPDATE chapters SET filePath = ?, fileStartSec = 200.1 WHERE id = ?",
    [chapters[1].filePath, chapters[2].id],
  );
  await app.player.playBook(book.id, 400);
  await app.library.renameBook(book.id, "Renamed");
  await advanceSeconds(app, 1);
  expect(app.player.getPositionSec()).toBeCloseTo(401);
});
