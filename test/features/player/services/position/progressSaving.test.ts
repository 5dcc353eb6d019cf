import { createServiceContext } from "../../../../../src/app/createServiceContext";
import { findBook } from "../../../../../src/core/database/repositories/bookRepository";
import { findProgress } from "../../../../../src/core/database/repositories/progressRepository";
import { saveSection } from "../../../../../src/features/downloads/services/sectionSaving";
import { startPlayerService } from "../../../../../src/features/player/services/startPlayerService";
import {
  addBook,
  advanceSeconds,
  getToast,
  launchPlayingApp,
  performAction,
  relaunchApp,
} from "../../../../support/testApp";
import {
  createTestPlatform,
  flushPromises,
} from "../../../../support/testPlatform";

async function getSavedPositionSec({ context, book }) {
  return (await findProgress(context.database, book.id)).positionSec;
}

test.each([
  { speed: 0.5, elapsedSec: 6, expectedSec: 2.5 },
  { speed: 1, elapsedSec: 12, expectedSec: 10 },
  { speed: 3, elapsedSec: 3, expectedSec: 6 },
])(
  "saves every 5 s of clock or book time at speed $speed",
  async ({ speed, elapsedSec, expectedSec }) => {
    const app = await launchPlayingApp();
    await app.player.setSpeed(speed);
    await advanceSeconds(app, elapsedSec);
    expect(await getSavedPositionSec(app)).toBe(expectedSec);
  },
);

test("saves on pause", async () => {
  const app = await launchPlayingApp();
  await advanceSeconds(app, 3);
  await app.player.pausePlayback();
  expect(await getSavedPositionSec(app)).toBe(3);
});

test("saves a seek while paused", async () => {
  const app = await launchPlayingApp();
  await app.player.pausePlayback();
  await app.player.seekToPosition(900);
  expect(await getSavedPositionSec(app)).toBe(900);
});

test("saves on a chapter change", async () => {
  const app = await launchPlayingApp({
    chapterDurationsSec: [2, 60],
    isSingleFile: true,
  });
  await advanceSeconds(app, 3);
  expect(await getSavedPositionSec(app)).toBe(2);
});

test("saves when the app enters the background", async () => {
  const app = await launchPlayingApp();
  await advanceSeconds(app, 3);
  app.platform.appLifecycle.setForeground(false);
  expect(await getSavedPositionSec(app)).toBe(3);
});

test("suspends the output only after the last save", async () => {
  const app = await launchPlayingApp();
  await advanceSeconds(app, 3);
  const suspendOutput = jest
    .spyOn(app.platform.audioEngine, "suspendOutput")
    .mockImplementation(() =>
      app.platform.database.selectRows("SELECT positionSec FROM progress"),
    );
  await app.player.pausePlayback();
  await flushPromises();
  expect(suspendOutput).toHaveReturnedWith([{ positionSec: 3 }]);
});

test("a Play during a cold start waits for the saved position", async () => {
  const app = await launchPlayingApp({ positionSec: 700 });
  const platform = createTestPlatform(app.platform.captureDeviceState());
  const startup = startPlayerService(await createServiceContext(platform));
  platform.audioSession.emitEvent("remoteCommand", { type: "play" });
  await startup;
  await flushPromises();
  expect(platform.audioEngine.getOpenFile().positionSec).toBe(700);
});

test("tells the listener when a save fails", async () => {
  const app = await launchPlayingApp();
  await app.context.database.executeSql("PRAGMA query_only = ON");
  await advanceSeconds(app, 6);
  expect(getToast(app).message).toMatch(/Couldn’t save your place/);
});

describe("when a download has made the previous chapter 10 s longer, and the player has not reloaded", () => {
  let app;

  beforeEach(async () => {
    app = await launchPlayingApp({
      chapterDurationsSec: [100, 100],
      positionSec: 150,
    });
    await app.context.database.runTransaction((transaction) =>
      saveSection(transaction, { ...app.chapters[0], durationSec: 110 }),
    );
  });

  test("a switch to another book saves the position of the same audio", async () => {
    await app.player.loadBook((await addBook(app)).book.id);
    await app.player.loadBook(app.book.id);
    expect(app.player.getPositionSec()).toBe(160);
  });

  test("a force-quit keeps the position of the same audio", async () => {
    await advanceSeconds(app, 5);
    const { player } = await relaunchApp(app);
    expect(player.getPositionSec()).toBe(165);
  });
});

test("renaming a paused book does not count as playing it", async () => {
  const app = await launchPlayingApp();
  await app.player.pausePlayback();
  await advanceSeconds(app, 60);
  await performAction(() => app.library.renameBook(app.book.id, "Renamed"));
  expect(await findBook(app.context.database, app.book.id)).toMatchObject({
    lastPlayedAt: "2027-01-07T22:00:00.000Z",
  });
});
