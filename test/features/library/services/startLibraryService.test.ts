import { insertBookmark } from "../../../../src/core/database/repositories/bookmarkRepository";
import { launchDownloadingApp } from "../../../support/downloads";
import {
  expectConsistentStorage,
  FAULT_MODES,
  injectFaultAtEachWrite,
} from "../../../support/faultInjection";
import { listStoredBooks } from "../../../support/importFiles";
import {
  addBook,
  advanceSeconds,
  launchPlayingApp,
} from "../../../support/testApp";
import { buildBookmark } from "../buildBookmark";

describe("renameBook", () => {
  test("gives the playing book the trimmed title", async () => {
    const app = await launchPlayingApp();

    await app.library.renameBook(app.book.id, "  Toad  ");

    expect(app.player.getLoadedBook()?.book.title).toBe("Toad");
  });

  test.each([" ", "a".repeat(201)])(
    "rejects an invalid title %#",
    async (title) => {
      const app = await launchPlayingApp();

      await expect(app.library.renameBook(app.book.id, title)).rejects.toThrow(
        RangeError,
      );
    },
  );
});

describe("deleteBook", () => {
  test("stops the book's playback", async () => {
    const app = await launchPlayingApp();

    await app.library.deleteBook(app.book.id);

    expect(app.player.getPlaybackState().isPlaying).toBe(false);
    expect(app.player.getLoadedBook()).toBeNull();
  });

  test("stops the book's downloads", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [1, 2] });
    const { fileDownloader, fileSystem } = app.platform;
    expect(fileDownloader.stalledTransfers.size).toBe(2);

    await app.library.deleteBook(app.bookId);
    await advanceSeconds(app, 60);

    expect(fileDownloader.stalledTransfers.size).toBe(0);
    expect(fileSystem.listAllPaths()).toEqual([]);
  });

  test("does not stop another book", async () => {
    const app = await launchPlayingApp();
    const { book } = await addBook(app);

    await app.library.deleteBook(book.id);

    expect(app.player.getPlaybackState().isPlaying).toBe(true);
  });

  test("removes the book's rows and files", async () => {
    const app = await launchPlayingApp({ positionSec: 100 });
    await insertBookmark(app.context.database, buildBookmark(app.book.id));

    await app.library.deleteBook(app.book.id);

    for (const table of ["books", "chapters", "progress", "bookmarks"]) {
      expect(
        app.platform.database.selectRows(`SELECT * FROM ${table}`),
      ).toEqual([]);
    }
    expect(app.platform.fileSystem.listAllPaths()).toEqual([]);
  });

  test.each(FAULT_MODES)(
    "leaves the whole book or nothing after an injected %s at any write",
    async (mode) => {
      const writeCount = await injectFaultAtEachWrite(mode, {
        async prepareState(app) {
          const { book } = await addBook(app);
          await app.player.playBook(book.id);
          return book.id;
        },
        runOperation: (app, bookId) => app.library.deleteBook(bookId),
        verifyState: expectConsistentStorage,
      });

      expect(writeCount).toBeGreaterThanOrEqual(2);
    },
  );
});

describe("setBookFinished", () => {
  test("marks a playing book as finished", async () => {
    const app = await launchPlayingApp({ positionSec: 100 });

    await app.library.setBookFinished(app.book.id, true);
    await advanceSeconds(app, 10);

    expect(await listStoredBooks(app)).toMatchObject([{ status: "finished" }]);
  });

  test("returns to the earlier position when the mark is removed", async () => {
    const app = await launchPlayingApp({ positionSec: 100 });
    await app.library.setBookFinished(app.book.id, true);

    await app.library.setBookFinished(app.book.id, false);

    expect(await listStoredBooks(app)).toMatchObject([
      { status: "started", positionSec: 100 },
    ]);
  });

  test("resets a book that was played to its end", async () => {
    const app = await launchPlayingApp({ chapterDurationsSec: [5] });
    await advanceSeconds(app, 6);

    await app.library.setBookFinished(app.book.id, false);

    expect(await listStoredBooks(app)).toMatchObject([
      { status: "notStarted" },
    ]);
  });
});
