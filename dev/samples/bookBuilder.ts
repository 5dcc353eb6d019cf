import { v4 as generateUuid } from "uuid";

import { getBookDirectory } from "../../src/core/storagePaths";
import type { Book, BookWithChapters } from "../../src/models/Book";
import type { Chapter } from "../../src/models/Chapter";

export interface BookOptions extends Partial<Omit<Book, "durationSec">> {
  chapterDurationsSec?: number[];
  chapterTitles?: string[];
  /** Whether all chapters share one file, as in an M4B. */
  isSingleFile?: boolean;
  /** Later chapters count as not downloaded. */
  availableChapterCount?: number;
}

/** Builds a consistent book; by default three files of one hour each. */
export function buildBook({
  id = generateUuid(),
  chapterDurationsSec = [3600, 3600, 3600],
  chapterTitles = [],
  isSingleFile = false,
  availableChapterCount = Infinity,
  ...bookFields
}: BookOptions = {}): BookWithChapters {
  const chapters: Chapter[] = [];
  let startSec = 0;
  for (const [index, durationSec] of chapterDurationsSec.entries()) {
    chapters.push({
      id: `${id}-${index}`,
      bookId: id,
      index,
      title: chapterTitles[index] ?? `Chapter ${index + 1}`,
      filePath: `${getBookDirectory(id)}/${isSingleFile ? 0 : index}.mp3`,
      startSec,
      fileStartSec: isSingleFile ? startSec : 0,
      durationSec,
      isAvailable: index < availableChapterCount,
    });
    startSec += durationSec;
  }

  const book: Book = {
    id,
    title: "The Wind in the Willows",
    author: "Kenneth Grahame",
    source: "import",
    sourceId: null,
    coverPath: null,
    durationSec: startSec,
    speed: null,
    createdAt: "2027-01-01T12:00:00.000Z",
    lastPlayedAt: null,
    finishedAt: null,
    ...bookFields,
  };
  return { book, chapters };
}
