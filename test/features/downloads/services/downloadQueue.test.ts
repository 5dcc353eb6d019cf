import { buildCatalogBook } from "../../../../dev/samples/catalogBookBuilder";
import {
  findBook,
  findBookWithChapters,
} from "../../../../src/core/database/repositories/bookRepository";
import { listChapters } from "../../../../src/core/database/repositories/chapterRepository";
import { receivedBytesAtom } from "../../../../src/features/downloads/atoms/downloadAtoms";
import { readAudioFixture } from "../../../support/audioFixtures";
import {
  ERROR_PAGE,
  getBookDownload,
  launchDownloadingApp,
  startDownload,
} from "../../../support/downloads";
import { expectConsistentStorage } from "../../../support/faultInjection";
import {
  advanceSeconds,
  launchApp,
  performAction,
} from "../../../support/testApp";

describe("a download", () => {
  test.each(["librivox", "archive"] as const)(
    "adds the book to the library with source %s",
    async (source) => {
      const app = await launchDownloadingApp({}, { source });

      expect(
        await findBookWithChapters(app.context.database, app.bookId),
      ).toMatchObject({
        book: { source, sourceId: "1", title: "The Secret Garden" },
        chapters: Array(4).fill({ isAvailable: true }),
      });
      expect(getBookDownload(app, app.bookId)).toBeNull();
      expectConsistentStorage(app);
    },
  );

  test("adds the book once when it is requested twice", async () => {
    const app = await launchApp();
    const downloadBook = () => app.downloads.downloadBook(buildCatalogBook());

    await Promise.all([downloadBook(), downloadBook()]);

    expect(
      app.platform.database.selectRows("SELECT id FROM books"),
    ).toHaveLength(1);
  });

  test("names a file by its content, not by its URL", async () => {
    const app = await launchDownloadingApp({
      sectionBodies: { 0: readAudioFixture("untagged.ogg") },
    });

    const [chapter] = await listChapters(app.context.database, app.bookId);
    expect(chapter.filePath).toBe(`books/${app.bookId}/0.ogg`);
  });

  test("writes to a temporary name in the book's directory", async () => {
    const app = await launchDownloadingApp(
      { stallingIndexes: [0], coverBody: null },
      { sectionDurationsSec: [60] },
    );

    expect(app.platform.fileSystem.listAllPaths()).toEqual([
      `books/${app.bookId}/0.part`,
    ]);
  });

  test("assumes 20 min at 64 kbit/s for a section of unknown duration and size", async () => {
    const [section] = buildCatalogBook().sections;
    const app = await launchDownloadingApp(
      { measuredDurationsSec: [30], stallingIndexes: [0] },
      { sections: [{ ...section, durationSec: null, sizeBytes: null }] },
    );

    const book = await findBook(app.context.database, app.bookId);
    expect(book?.durationSec).toBe(1200);
    expect(getBookDownload(app, app.bookId)?.totalBytes).toBe(9_600_000);
  });
});

describe("the queue", () => {
  const ALL_STALLING = { stallingIndexes: [0, 1, 2, 3] };

  test("downloads sections in order, two at a time", async () => {
    const app = await launchDownloadingApp(ALL_STALLING);
    expect(app.getRequestedIndexes()).toEqual([0, 1]);

    await app.finishSection(1);

    expect(app.getRequestedIndexes()).toEqual([0, 1, 2]);
  });

  test("starts a second book only when the first leaves a slot free", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [2, 3] });
    const secondBook = await startDownload(app, ALL_STALLING, { id: "2" });
    expect(secondBook.getRequestedIndexes()).toEqual([]);

    await app.finishSection(2);

    expect(secondBook.getRequestedIndexes()).toEqual([0]);
  });

  test("gives the next free slot to the book in the player", async () => {
    const app = await launchDownloadingApp(ALL_STALLING);
    const secondBook = await startDownload(app, ALL_STALLING, { id: "2" });
    await app.player.playBook(secondBook.bookId);

    await app.finishSection(0);

    expect(secondBook.getRequestedIndexes()).toEqual([0]);
  });

  test("publishes the bytes of finished and running sections", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [1, 2] });

    await advanceSeconds(app, 1);

    expect(getBookDownload(app, app.bookId)).toMatchObject({
      sectionStates: ["done", "downloading", "downloading", "queued"],
      totalBytes: 240_000,
    });
    expect(app.context.store.get(receivedBytesAtom).get(app.bookId)).toBe(
      120_000,
    );
  });

  test("keeps byte progress out of the state that lists render", async () => {
    const app = await launchDownloadingApp(ALL_STALLING);
    const download = getBookDownload(app, app.bookId);

    await advanceSeconds(app, 5);

    expect(getBookDownload(app, app.bookId)).toBe(download);
  });

  test("commits no byte progress to the database", async () => {
    const app = await launchDownloadingApp(ALL_STALLING);
    app.platform.onCommit.mockClear();

    await advanceSeconds(app, 60);

    expect(app.platform.onCommit).not.toHaveBeenCalled();
  });

  test("publishes no byte progress in the background", async () => {
    const app = await launchDownloadingApp(ALL_STALLING);
    const receivedBytes = app.context.store.get(receivedBytesAtom);

    app.platform.appLifecycle.setForeground(false);
    await advanceSeconds(app, 5);

    expect(app.context.store.get(receivedBytesAtom)).toBe(receivedBytes);
  });

  test("retries and continues in the background", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0] });
    app.platform.appLifecycle.setForeground(false);

    await app.dropSection(0);
    await advanceSeconds(app, 2);
    await app.finishSection(0);

    expect(getBookDownload(app, app.bookId)).toBeNull();
  });
});

describe("playback during a download", () => {
  test("starts once the first section is downloaded", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [1, 2] });

    await performAction(() => app.player.playBook(app.bookId));

    expect(app.platform.audioEngine.isPlaying()).toBe(true);
  });

  test("waits at a missing section and continues when it arrives", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [1, 2] });
    await app.player.playBook(app.bookId);
    await advanceSeconds(app, 65);
    expect(app.player.getPlaybackState().stopReason).toBe("waitingForDownload");

    await app.finishSection(1);

    expect(app.platform.audioEngine.isPlaying()).toBe(true);
    expect(app.player.getPositionSec()).toBe(60);
  });
});

describe("the cover", () => {
  test("is stored with the book", async () => {
    const app = await launchDownloadingApp();

    const book = await findBook(app.context.database, app.bookId);
    expect(book?.coverPath).toBe(`books/${app.bookId}/cover.jpg`);
  });

  test.each([
    ["is missing", null],
    ["is an error page", ERROR_PAGE],
  ])("does not fail the book when it %s", async (_, coverBody) => {
    const app = await launchDownloadingApp({ coverBody });

    await advanceSeconds(app, 60);

    const book = await findBook(app.context.database, app.bookId);
    expect(book?.coverPath).toBeNull();
    expect(getBookDownload(app, app.bookId)).toBeNull();
    expectConsistentStorage(app);
  });
});
