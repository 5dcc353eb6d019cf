import { buildStepFeed } from "../../../../dev/samples/heartRateFeeds";
import { setPremium } from "../../../../dev/samples/premium";
import { insertBookmark } from "../../../../src/core/database/repositories/bookmarkRepository";
import { findBookWithChapters } from "../../../../src/core/database/repositories/bookRepository";
import { POSITION_COLUMNS } from "../../../../src/core/database/repositories/timelineRepository";
import {
  advanceThroughRetries,
  getBookDownload,
  hostBookFiles,
  startDownload,
} from "../../../support/downloads";
import {
  expectConsistentStorage,
  FAULT_MODES,
  injectFaultAtEachWrite,
} from "../../../support/faultInjection";
import { getLatestNight } from "../../../support/nightScenarios";
import {
  addBook,
  advanceMinutes,
  advanceSeconds,
  launchApp,
  performAction,
  relaunchApp,
  type TestApp,
} from "../../../support/testApp";

/** The first section lasts 30 s longer than the catalog states. */
const HOSTING = { measuredDurationsSec: [90] };
/** 20 s into the second section. */
const POSITION_SEC = 80;
const REMAPPED_POSITION_SEC = 110;

function addBookmark({ context, player }: TestApp, id: string) {
  return insertBookmark(context.database, {
    id,
    bookId: player.getLoadedBook()!.book.id,
    positionSec: player.getPositionSec(),
    note: "",
    createdAt: "2027-01-07T22:00:00.000Z",
  });
}

/** Plays and bookmarks POSITION_SEC while the first section is still downloading. */
async function playSecondSection(app: TestApp) {
  const download = await startDownload(
    app,
    { ...HOSTING, stallingIndexes: [0] },
    { sectionDurationsSec: [60, 60] },
  );
  await app.player.restorePosition(download.bookId, POSITION_SEC);
  await performAction(() => app.player.startPlayback());
  await addBookmark(app, "first");
  return { ...app, ...download };
}

/** Calls `action` while the transaction that saves the next section is in the database's queue. */
function runDuringCommit(
  { context: { database } }: TestApp,
  action: () => unknown,
) {
  const { runTransaction } = database;
  jest.spyOn(database, "runTransaction").mockImplementationOnce((task) => {
    const commit = runTransaction(task);
    action();
    return commit;
  });
}

function listPositionsSec({ platform }: TestApp, table: string) {
  return platform.database
    .selectRows<{ positionSec: number }>(`SELECT positionSec FROM ${table}`)
    .map(({ positionSec }) => positionSec);
}

function expectRemappedPositions(app: TestApp) {
  for (const table of ["progress", "bookmarks", "positionHistory"]) {
    expect(listPositionsSec(app, table)).toEqual([REMAPPED_POSITION_SEC]);
  }
}

describe("a measured duration", () => {
  test("replaces the catalog's", async () => {
    const app = await playSecondSection(await launchApp());

    await app.finishSection(0);

    expect(
      await findBookWithChapters(app.context.database, app.bookId),
    ).toMatchObject({
      book: { durationSec: 150 },
      chapters: [
        { startSec: 0, durationSec: 90 },
        { startSec: 90, durationSec: 60 },
      ],
    });
  });

  test("keeps the stored positions of the loaded book on the same audio", async () => {
    const app = await playSecondSection(await launchApp());

    await app.finishSection(0);

    expectRemappedPositions(app);
  });

  test("keeps the stored positions of an unloaded book on the same audio", async () => {
    const app = await playSecondSection(await launchApp());
    await app.player.unloadBook(app.bookId);

    await app.finishSection(0);

    expectRemappedPositions(app);
  });

  test("does not disturb the audio that is playing", async () => {
    const app = await playSecondSection(await launchApp());

    await app.finishSection(0);
    await advanceSeconds(app, 1);

    expect(app.platform.audioEngine.getOpenFile()?.positionSec).toBe(21);
    expect(app.player.getPositionSec()).toBe(REMAPPED_POSITION_SEC + 1);
  });

  test("moves a bookmark that was added between the commit and the player's reload", async () => {
    const app = await playSecondSection(await launchApp());
    runDuringCommit(app, () => addBookmark(app, "second"));

    await app.finishSection(0);

    expect(listPositionsSec(app, "bookmarks")).toEqual([
      REMAPPED_POSITION_SEC,
      REMAPPED_POSITION_SEC,
    ]);
  });

  test.each([
    ["is paused", (app) => app.player.pausePlayback()],
    ["is unloaded", (app) => app.player.unloadBook(app.bookId)],
    ["is replaced", (app, otherBookId) => app.player.loadBook(otherBookId)],
  ])(
    "moves the progress of a book that %s during the commit",
    async (_, runCommand) => {
      const app = await playSecondSection(await launchApp());
      const { book: otherBook } = await addBook(app);
      runDuringCommit(app, () => runCommand(app, otherBook.id));

      await app.finishSection(0);

      expectRemappedPositions(app);
    },
  );

  test("moves the positions once when the book is opened during the commit", async () => {
    const app = await playSecondSection(await launchApp());
    await performAction(() => app.player.unloadBook(app.bookId));
    runDuringCommit(app, () => app.player.playBook(app.bookId));

    await app.finishSection(0);

    expect(new Set(listPositionsSec(app, "positionHistory"))).toEqual(
      new Set([REMAPPED_POSITION_SEC]),
    );
  });

  test("is applied to every position column of the schema", async () => {
    const { platform } = await launchApp();

    const schemaColumns = platform.database.selectRows(
      `SELECT tables.name AS "table", columns.name AS "column"
       FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name LIKE '%positionSec'`,
    );

    expect(new Set(POSITION_COLUMNS)).toEqual(new Set(schemaColumns));
  });

  test.each(FAULT_MODES)(
    "moves each position exactly once after a fault of mode %s at any write",
    async (mode) => {
      const writeCount = await injectFaultAtEachWrite(mode, {
        prepareState: playSecondSection,
        runOperation: (_, { finishSection }) => finishSection(0),
        async verifyState(app, { catalogBook, bookId }) {
          expectConsistentStorage(app);
          hostBookFiles(app, catalogBook, HOSTING);
          await advanceThroughRetries(app);

          expect(getBookDownload(app, bookId)).toBeNull();
          expectRemappedPositions(app);
        },
      });

      expect(writeCount).toBeGreaterThan(8);
    },
  );
});

describe("a measured duration during a night", () => {
  /** The onset is 10 min after the start, and the auto-pause 10 min 20 s after that. */
  test.each([
    ["between the onset and its detection", 15],
    ["after the auto-pause", 22],
  ])("moves the night's positions when it arrives %s", async (_, minutes) => {
    const app = await launchApp();
    const { bookId, finishSection } = await startDownload(
      app,
      { ...HOSTING, stallingIndexes: [0] },
      { sectionDurationsSec: [60, 1800] },
    );
    await app.player.restorePosition(bookId, POSITION_SEC);
    await setPremium(app, true);
    app.platform.heartRateSource.replayFeed(buildStepFeed());
    await performAction(() => app.night.startNight());

    await advanceMinutes(app, minutes);
    await finishSection(0);
    await advanceMinutes(app, 22 - minutes);

    const expectedPositions = {
      sleepOnsetPositionSec: REMAPPED_POSITION_SEC + 600,
      pausedPositionSec: REMAPPED_POSITION_SEC + 1220,
    };
    expect(getLatestNight(app)).toMatchObject(expectedPositions);
    expect(getLatestNight(await relaunchApp(app))).toMatchObject(
      expectedPositions,
    );
  });
});
