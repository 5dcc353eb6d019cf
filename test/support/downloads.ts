import {
  buildCatalogBook,
  buildSilentMp3,
  type CatalogBookOptions,
} from "../../dev/samples/catalogBookBuilder";
import { findLibraryBookId } from "../../src/core/database/repositories/catalogBookRepository";
import { computeSum } from "../../src/core/math";
import { bookDownloadsAtom } from "../../src/features/downloads/atoms/downloadAtoms";
import { RETRY_DELAYS_SEC } from "../../src/features/downloads/services/jobScheduling";
import {
  advanceSeconds,
  launchApp,
  performAction,
  type TestApp,
} from "./testApp";

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export const ERROR_PAGE = new TextEncoder().encode(
  "<html><body>Service unavailable</body></html>",
);

interface HostingOptions {
  /** The durations of the files, where they differ from the catalog's. */
  measuredDurationsSec?: number[];
  /** The indexes of the sections whose transfer stalls halfway. */
  stallingIndexes?: number[];
  /** Replaces a section's body, by index. Null returns status 404. */
  sectionBodies?: Record<number, Uint8Array | null>;
  coverBody?: Uint8Array | null;
}

/** Makes the files of `catalogBook` available for download. */
export function hostBookFiles(
  { platform: { fileDownloader } }: TestApp,
  catalogBook: ReturnType<typeof buildCatalogBook>,
  {
    measuredDurationsSec = [],
    stallingIndexes = [],
    sectionBodies = {},
    coverBody = JPEG_BYTES,
  }: HostingOptions = {},
) {
  function hostFile(url: string, body: Uint8Array | null) {
    if (body) {
      fileDownloader.remoteFiles.set(url, body);
    }
  }

  hostFile(catalogBook.coverUrl, coverBody);
  catalogBook.sections.forEach(({ url, durationSec }, index) => {
    hostFile(
      url,
      index in sectionBodies
        ? sectionBodies[index]
        : buildSilentMp3(measuredDurationsSec[index] ?? durationSec),
    );
    if (stallingIndexes.includes(index)) {
      fileDownloader.stallingUrls.add(url);
    } else {
      fileDownloader.stallingUrls.delete(url);
    }
  });
}

export function getBookDownload({ context }: TestApp, bookId: string) {
  return context.store.get(bookDownloadsAtom).get(bookId) ?? null;
}

export function advanceThroughRetries(app: TestApp) {
  return advanceSeconds(app, computeSum(RETRY_DELAYS_SEC));
}

export async function startDownload(
  app: TestApp,
  hosting?: HostingOptions,
  bookOptions?: CatalogBookOptions,
) {
  const catalogBook = buildCatalogBook(bookOptions);
  const { requestedUrls, stalledTransfers } = app.platform.fileDownloader;
  const sectionUrls = catalogBook.sections.map(({ url }) => url);
  const getTransfer = (index: number) =>
    stalledTransfers.get(sectionUrls[index])!;

  hostBookFiles(app, catalogBook, hosting);
  await performAction(() => app.downloads.downloadBook(catalogBook));
  const bookId = await findLibraryBookId(
    app.context.database,
    catalogBook.source,
    catalogBook.id,
  );
  return {
    catalogBook,
    bookId: bookId!,
    finishSection: (index: number) =>
      performAction(getTransfer(index).resumeTransfer),
    dropSection: (index: number) =>
      performAction(getTransfer(index).dropConnection),
    getRequestedIndexes: () =>
      requestedUrls
        .map((url) => sectionUrls.indexOf(url))
        .filter((index) => index >= 0),
  };
}

/** Launches the app and starts the download of a catalog book. */
export async function launchDownloadingApp(
  hosting?: HostingOptions,
  bookOptions?: CatalogBookOptions,
) {
  const app = await launchApp();
  return { ...app, ...(await startDownload(app, hosting, bookOptions)) };
}
