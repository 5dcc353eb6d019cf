import { v4 as generateUuid } from "uuid";

import { findLibraryBookId } from "../../src/core/database/repositories/catalogBookRepository";
import { MS_PER_SECOND } from "../../src/core/time/constants";
import {
  bookDownloadsAtom,
  downloadServiceAtom,
} from "../../src/features/downloads/atoms/downloadAtoms";
import type { BookDownload } from "../../src/features/downloads/services/DownloadService";
import type { Preview } from "../preview/Preview";
import { NARRATION_BYTES_PER_SECOND, NARRATION_URL } from "./sampleBooks";

/** The preview's own page stands in for an error page. */
const ERROR_PAGE_URL = "/";
const POLL_INTERVAL_MS = 20;

async function startSampleDownload(
  { context: { database, store } }: Preview,
  title: string,
  author: string,
  sectionUrls: string[],
): Promise<() => BookDownload | undefined> {
  const id = generateUuid();
  const { size: sizeBytes } = await (await fetch(NARRATION_URL)).blob();
  await store.get(downloadServiceAtom).downloadBook({
    source: "librivox",
    id,
    title,
    author,
    coverUrl: ERROR_PAGE_URL,
    sections: sectionUrls.map((url, index) => ({
      title: `Chapter ${index + 1}`,
      url,
      durationSec: sizeBytes / NARRATION_BYTES_PER_SECOND,
      sizeBytes,
    })),
  });
  const bookId = await findLibraryBookId(database, "librivox", id);
  return () => store.get(bookDownloadsAtom).get(bookId ?? "");
}

/** Starts a download with enough sections to watch on the slow network. */
export async function addLongDownload(preview: Preview): Promise<void> {
  await startSampleDownload(
    preview,
    "Middlemarch",
    "George Eliot",
    Array<string>(86).fill(NARRATION_URL),
  );
}

/** Adds a book whose last section fails, and fast-forwards the clock through its retries. */
export async function addFailedDownload(preview: Preview): Promise<void> {
  const { clock, networkMonitor } = preview.platform;
  const getDownload = await startSampleDownload(
    preview,
    "Cranford",
    "Elizabeth Gaskell",
    [NARRATION_URL, NARRATION_URL, ERROR_PAGE_URL],
  );
  while (getDownload()?.isActive && networkMonitor.isOnline()) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    await clock.advanceTime(MS_PER_SECOND);
  }
}
