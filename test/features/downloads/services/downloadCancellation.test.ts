import {
  deleteBook,
  findBook,
} from "../../../../src/core/database/repositories/bookRepository";
import {
  getBookDownload,
  hostBookFiles,
  launchDownloadingApp,
} from "../../../support/downloads";
import { expectConsistentStorage } from "../../../support/faultInjection";
import { performAction, relaunchApp } from "../../../support/testApp";

async function launchWithCanceledDownload(stallingIndexes: number[]) {
  const app = await launchDownloadingApp({ stallingIndexes });
  await performAction(() => app.downloads.cancelDownload(app.bookId));
  return app;
}

describe("cancelDownload", () => {
  test("keeps the finished sections and no partial file", async () => {
    const app = await launchWithCanceledDownload([1, 2]);

    expect(getBookDownload(app, app.bookId)).toMatchObject({
      doneSectionCount: 1,
      error: "canceled",
      isActive: false,
    });
    expectConsistentStorage(app);
  });

  test("removes a book that has no section yet", async () => {
    const app = await launchWithCanceledDownload([0, 1]);

    expect(await findBook(app.context.database, app.bookId)).toBeNull();
    expect(getBookDownload(app, app.bookId)).toBeNull();
    expectConsistentStorage(app);
  });

  test("holds across a launch", async () => {
    const app = await relaunchApp(await launchWithCanceledDownload([1, 2]));

    expect(app.platform.fileDownloader.requestedUrls).toEqual([]);
  });

  test("is reversed by retryDownload", async () => {
    const app = await launchWithCanceledDownload([1, 2]);
    hostBookFiles(app, app.catalogBook);

    await performAction(() => app.downloads.retryDownload(app.bookId));

    expect(getBookDownload(app, app.bookId)).toBeNull();
  });
});

describe("discardDownload", () => {
  test("ends every transfer before the book is deleted", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0, 1] });

    await app.downloads.discardDownload(app.bookId, async () => {
      expect(app.platform.fileDownloader.stalledTransfers.size).toBe(0);
      await deleteBook(app.context.database, app.bookId);
    });

    expect(getBookDownload(app, app.bookId)).toBeNull();
    expect(app.getRequestedIndexes()).toEqual([0, 1]);
  });

  test("continues the download when the deletion fails", async () => {
    const app = await launchDownloadingApp({ stallingIndexes: [0, 1] });

    await performAction(() =>
      app.downloads
        .discardDownload(app.bookId, () => Promise.reject(new Error("failed")))
        .catch(() => undefined),
    );

    expect(app.getRequestedIndexes()).toEqual([0, 1, 0, 1]);
  });
});
