import { v4 as generateUuid } from "uuid";

import { getBookEndSec } from "../../../core/chapters";
import { computeSum } from "../../../core/math";
import { getBookDirectory } from "../../../core/storagePaths";
import { SECONDS_PER_MINUTE } from "../../../core/time/constants";
import type { Book, BookWithChapters } from "../../../models/Book";
import type { Chapter } from "../../../models/Chapter";
import type { DownloadJob } from "../../../models/DownloadJob";
import type { DownloadableBook } from "./DownloadService";

/** 64 kbit/s, the bit rate of most catalog files. */
const ESTIMATED_BYTES_PER_SECOND = 8000;
const DEFAULT_SECTION_DURATION_SEC = 20 * SECONDS_PER_MINUTE;

type Section = DownloadableBook["sections"][number];

interface DownloadPlan extends BookWithChapters {
  jobs: DownloadJob[];
}

function estimateDurationSec({ durationSec, sizeBytes }: Section): number {
  return (
    durationSec ||
    (sizeBytes
      ? sizeBytes / ESTIMATED_BYTES_PER_SECOND
      : DEFAULT_SECTION_DURATION_SEC)
  );
}

function estimateSectionBytes(section: Section): number {
  return (
    section.sizeBytes ||
    estimateDurationSec(section) * ESTIMATED_BYTES_PER_SECOND
  );
}

/** The download size, with an estimate for each section whose size the catalog lacks. */
export function estimateBookBytes({ sections }: DownloadableBook): number {
  return computeSum(sections.map(estimateSectionBytes));
}

/** Starts each chapter where the previous one ends. */
export function assignStartPositions(
  chapters: Omit<Chapter, "startSec">[],
): Chapter[] {
  let endSec = 0;
  return chapters.map((chapter) => {
    const startSec = endSec;
    endSec += chapter.durationSec;
    return { ...chapter, startSec };
  });
}

/** Builds the rows of a book that has no file yet. */
export function planDownload(
  catalogBook: DownloadableBook,
  createdAt: string,
): DownloadPlan {
  const { source, id: sourceId, title, author, sections } = catalogBook;
  const bookId = generateUuid();

  function buildJob(
    fields: Pick<DownloadJob, "chapterIndex" | "url" | "bytes">,
  ): DownloadJob {
    return {
      id: generateUuid(),
      bookId,
      state: "queued",
      error: null,
      ...fields,
    };
  }

  const chapters = assignStartPositions(
    sections.map((section, index) => ({
      id: generateUuid(),
      bookId,
      index,
      title: section.title,
      // The extension is appended once the file's content is known.
      filePath: `${getBookDirectory(bookId)}/${index}`,
      fileStartSec: 0,
      durationSec: estimateDurationSec(section),
      isAvailable: false,
    })),
  );
  const book: Book = {
    id: bookId,
    title,
    author,
    source,
    sourceId,
    coverPath: null,
    durationSec: getBookEndSec(chapters),
    speed: null,
    createdAt,
    lastPlayedAt: null,
    finishedAt: null,
  };
  const jobs = [
    buildJob({ chapterIndex: null, url: catalogBook.coverUrl, bytes: 0 }),
    ...sections.map((section, chapterIndex) =>
      buildJob({
        chapterIndex,
        url: section.url,
        bytes: estimateSectionBytes(section),
      }),
    ),
  ];
  return { book, chapters, jobs };
}
