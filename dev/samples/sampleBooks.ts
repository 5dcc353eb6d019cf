import { findChapterAt } from "../../src/core/chapters";
import {
  findBook,
  insertBook,
} from "../../src/core/database/repositories/bookRepository";
import { saveProgress } from "../../src/core/database/repositories/progressRepository";
import { invalidateScope } from "../../src/core/queryClient";
import type { ServiceContext } from "../../src/core/ServiceContext";
import { MS_PER_DAY } from "../../src/core/time/constants";
import { formatTimestamp } from "../../src/core/time/timestamps";
import type { Preview } from "../preview/Preview";
import { buildBook } from "./bookBuilder";

/** Synthesized speech in headerless MP3 frames at 8 kbit/s, so copies can be joined to any length. */
export const NARRATION_URL = "/narration.mp3";
export const NARRATION_BYTES_PER_SECOND = 1000;
const CHAPTER_DURATIONS_SEC = [1130, 1415, 980, 1260, 1545, 1075, 1920];

interface SampleBook {
  id: string;
  title: string;
  author: string;
  chapterCount: number;
  chapterTitles?: string[];
  listenedFraction: number;
  idleDays: number;
}

/** The most recently played book comes last. */
const SAMPLE_BOOKS: SampleBook[] = [
  {
    id: "sample-walden",
    title: "Walden",
    author: "Henry David Thoreau",
    chapterCount: 6,
    listenedFraction: 1,
    idleDays: 20,
  },
  {
    id: "sample-boat",
    title: "Three Men in a Boat",
    author: "Jerome K. Jerome",
    chapterCount: 9,
    listenedFraction: 0,
    idleDays: 12,
  },
  {
    id: "sample-garden",
    title: "The Secret Garden",
    author: "Frances Hodgson Burnett",
    chapterCount: 14,
    listenedFraction: 0.81,
    idleDays: 9,
  },
  {
    id: "sample-persuasion",
    title: "Persuasion",
    author: "Jane Austen",
    chapterCount: 16,
    listenedFraction: 0.18,
    idleDays: 3,
  },
  {
    id: "sample-willows",
    title: "The Wind in the Willows",
    author: "Kenneth Grahame",
    chapterCount: 12,
    chapterTitles: [
      "The River Bank",
      "The Open Road",
      "The Wild Wood",
      "Mr. Badger",
      "Dulce Domum",
      "Mr. Toad",
      "The Piper at the Gates of Dawn",
      "Toad’s Adventures",
      "Wayfarers All",
      "The Further Adventures of Toad",
      "Like Summer Tempests Came His Tears",
      "The Return of Ulysses",
    ],
    listenedFraction: 0.54,
    idleDays: 1,
  },
];

function repeatNarration(
  narration: Uint8Array,
  durationSec: number,
): Uint8Array {
  const audio = new Uint8Array(durationSec * NARRATION_BYTES_PER_SECOND);
  for (let offset = 0; offset < audio.length; offset += narration.length) {
    audio.set(narration.subarray(0, audio.length - offset), offset);
  }
  return audio;
}

async function addSampleBook(
  { database, platform }: ServiceContext,
  { chapterCount, listenedFraction, idleDays, ...options }: SampleBook,
  narration: Uint8Array,
): Promise<void> {
  const updatedAt = formatTimestamp(
    platform.clock.getTimeMs() - idleDays * MS_PER_DAY,
  );
  const { book, chapters } = buildBook({
    ...options,
    isSingleFile: true,
    chapterDurationsSec: Array.from(
      { length: chapterCount },
      (_, index) => CHAPTER_DURATIONS_SEC[index % CHAPTER_DURATIONS_SEC.length],
    ),
    createdAt: updatedAt,
    lastPlayedAt: listenedFraction > 0 ? updatedAt : null,
    finishedAt: listenedFraction === 1 ? updatedAt : null,
  });
  const positionSec = Math.ceil(book.durationSec * listenedFraction);

  await platform.fileSystem.writeBytes(
    chapters[0].filePath,
    repeatNarration(narration, book.durationSec),
  );
  await database.runTransaction(async (transaction) => {
    await insertBook(transaction, { book, chapters });
    if (positionSec > 0) {
      await saveProgress(transaction, {
        bookId: book.id,
        chapterId: findChapterAt(chapters, positionSec).id,
        positionSec,
        updatedAt,
      });
    }
  });
}

/** Adds the sample books that are missing, and loads the most recent one. */
export async function loadSampleBooks({
  context,
  player,
}: Preview): Promise<void> {
  const narration = new Uint8Array(
    await (await fetch(NARRATION_URL)).arrayBuffer(),
  );
  for (const sample of SAMPLE_BOOKS) {
    if (!(await findBook(context.database, sample.id))) {
      await addSampleBook(context, sample, narration);
    }
  }
  await player.loadBook(SAMPLE_BOOKS[SAMPLE_BOOKS.length - 1].id);
  invalidateScope(context.queryClient, "books");
}
