import {
  addBook,
  advanceSeconds,
  launchPlayingApp,
} from "../../../../support/testApp";

test("the position follows its audio when an earlier chapter gets longer", async () => {
  const app = await launchPlayingApp({
    chapterDurationsSec: [100, 100],
    positionSec: 150,
  });
  await app.context.database.executeSql(
    'UPDATE chapters SET durationSec = 110 WHERE "index" = 0',
  );
  await app.context.database.executeSql(
    'UPDATE chapters SET startSec = 110 WHERE "index" = 1',
  );
  await app.player.reloadBook(app.book.id);
  await advanceSeconds(app, 1);
  expect(app.player.getPositionSec()).toBe(161);
});

test("each book keeps its own position", async () => {
  const app = await launchPlayingApp();
  await advanceSeconds(app, 13);
  const other = await addBook(app);
  await app.player.playBook(other.book.id);
  await advanceSeconds(app, 40);
  await app.player.loadBook(app.book.id);
  expect(app.player.getPositionSec()).toBe(13);
});

test("unloading the playing book closes its file", async () => {
  const { player, platform, book } = await launchPlayingApp();
  await player.unloadBook(book.id);
  expect(platform.audioEngine.getOpenFile()).toBeNull();
});

test("loading an unknown book leaves the current one playing", async () => {
  const { player, platform } = await launchPlayingApp();
  await expect(player.loadBook("unknown")).rejects.toThrow(
    "No book has the id unknown",
  );
  expect(platform.audioEngine.isPlaying()).toBe(true);
});
