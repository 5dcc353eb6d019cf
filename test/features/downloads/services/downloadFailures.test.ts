import { buildCatalogBook } from "../../../../dev/samples/catalogBookBuilder";
import { RESERVED_BYTES } from "../../../../src/core/freeSpace";
import { DiskFullError } from "../../../../src/core/platform/FileSystem";
import { setOnline, shiftClock } from "../../../support/deviceEvents";
import {
  advanceThroughRetries,
  ERROR_PAGE,
  getBookDownload,
  hostBookFiles,
  launchDownloadingApp,
} from "../../../support/downloads";
import { expectConsistentStorage } from "../../../support/faultInjection";
import {
  advanceMinutes,
  advanceSeconds,
  launchApp,
  performAction,
  relaunchApp,
} from "../../../support/testApp";

function launchWithMissingSection() {
  return launchDownloadingApp(
    { sectionBodies: { 0: null } },
    { sectionDurationsSec: [60] },
  );
}

describe("a failing section", () => {
  test("is retried 3 times, after 2, 8 and 30 s", async () => {
    const app = await launchWithMissingSection();
    const retryTimesSec = [];

    for (let timeSec = 1; timeSec <= 120; timeSec++) {
      await advanceSeconds(app, 1);
      if (app.getRequestedIndexes().length > retryTimesSec.length + 1) {
        retryTimesSec.push(timeSec);
      }
    }

    expect(retryTimesSec).toEqual([2, 10, 40]);
  });

  test("becomes failed after its retries, while the others finish", async () => {
    const app = await launchDownloadingApp({ sectionBodies: { 1: null } });

    await advanceThroughRetries(app);

    expect(getBookDownload(app, app.bookId)).toMatchObject({
      sectionStates: ["done", "failed", "done", "done"],
      error: "transferFailed",
      isActive: false,
    });
  });

  test("gets 3 more retries from Retry", async () => {
    const app = await launchWithMissingSection();
    await advanceThroughRetries(app);

    await app.downloads.retryDownload(app.bookId);
    await advanceThroughRetries(app);

    expect(app.getRequestedIndexes()).toHaveLength(8);
  });

  test("gets its retries back when the app returns to the foreground", async () => {
    const app = await launchWithMissingSection();
    app.platform.appLifecycle.setForeground(false);
    await advanceSeconds(app, 20);

    app.platform.appLifecycle.setForeground(true);
    await advanceSeconds(app, 30);

    expect(getBookDownload(app, app.bookId)?.error).toBeNull();
  });

  test("is retried when the clock is set back", async () => {
    const app = await launchWithMissingSection();

    await shiftClock(app, -1);

    expect(app.getRequestedIndexes()).toHaveLength(2);
  });

  test("is never saved as a chapter when it is an error page", async () => {
    const app = await launchDownloadingApp({
      sectionBodies: { 0: ERROR_PAGE },
    });

    await advanceThroughRetries(app);

    expect(getBookDownload(app, app.bookId)?.sectionStates[0]).toBe("failed");
    expectConsistentStorage(app);
  });

  test("leaves no partial file when its connection drops", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0] });

    await app.dropSection(0);

    expectConsistentStorage(app);
  });
});

describe("time offline", () => {
  test("starts no transfer, and the download continues afterwards", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0, 1] });

    await setOnline(app, false);
    await advanceMinutes(app, 5);
    expect(app.getRequestedIndexes()).toEqual([0, 1]);
    hostBookFiles(app, app.catalogBook);
    await setOnline(app, true);

    expect(getBookDownload(app, app.bookId)).toBeNull();
  });

  test("does not use up the retries, also when a transfer fails before the outage is reported", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0] });

    for (let outageCount = 0; outageCount < 5; outageCount++) {
      await app.dropSection(0);
      await setOnline(app, false);
      await setOnline(app, true);
    }
    await app.finishSection(0);

    expect(getBookDownload(app, app.bookId)).toBeNull();
  });
});

describe("free space", () => {
  test("is checked before a book is added", async () => {
    const app = await launchApp();
    const catalogBook = buildCatalogBook();
    app.platform.fileSystem.setFreeBytes(
      RESERVED_BYTES + catalogBook.sizeBytes - 1,
    );

    await expect(app.downloads.downloadBook(catalogBook)).rejects.toThrow(
      DiskFullError,
    );
    expect(app.platform.database.selectRows("SELECT id FROM books")).toEqual(
      [],
    );
  });

  test("must also hold the books that are already queued", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0, 1] });
    const secondBook = buildCatalogBook({ id: "2" });
    app.platform.fileSystem.setFreeBytes(RESERVED_BYTES + secondBook.sizeBytes);

    await expect(app.downloads.downloadBook(secondBook)).rejects.toThrow(
      DiskFullError,
    );
  });

  test("fails the remaining sections at once when it runs out midway", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [1, 2] });
    app.platform.fileSystem.setFreeBytes(0);

    await app.finishSection(1);
    await app.finishSection(2);

    expect(getBookDownload(app, app.bookId)).toMatchObject({
      error: "diskFull",
      isActive: false,
    });
    expect(app.getRequestedIndexes()).toEqual([0, 1, 2]);
    expectConsistentStorage(app);
  });
});

describe("a launch", () => {
  test("queues only the unfinished sections again", async () => {
    const previousApp = await launchDownloadingApp({ stallingIndexes: [1, 2] });
    const { catalogBook, bookId } = previousApp;

    const app = await relaunchApp(previousApp);
    hostBookFiles(app, catalogBook);
    await advanceThroughRetries(app);

    expect(getBookDownload(app, bookId)).toBeNull();
    expect(app.platform.fileDownloader.requestedUrls).not.toContain(
      catalogBook.sections[0].url,
    );
  });

  test("deletes a partial file that no transfer will replace", async () => {
    const previousApp = await launchDownloadingApp({ stallingIndexes: [1] });
    await previousApp.platform.fileSystem.moveFile(
      `books/${previousApp.bookId}/1.part`,
      `books/${previousApp.bookId}/1.mp3`,
    );

    expectConsistentStorage(await relaunchApp(previousApp));
  });

  test("leaves a failed section failed until Retry", async () => {
    const previousApp = await launchWithMissingSection();
    const { catalogBook, bookId } = previousApp;
    await advanceThroughRetries(previousApp);

    const app = await relaunchApp(previousApp);
    hostBookFiles(app, catalogBook);
    expect(getBookDownload(app, bookId)?.error).toBe("transferFailed");
    await performAction(() => app.downloads.retryDownload(bookId));

    expect(getBookDownload(app, bookId)).toBeNull();
  });
});
