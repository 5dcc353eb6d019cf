import type { Chapter } from "./Chapter";

export type BookSource = "import" | "librivox" | "archive";

export interface Book {
  id: string;
  title: string;
  /** Empty when the author is unknown. */
  author: string;
  source: BookSource;
  sourceId: string | null;
  /** Relative to app storage. */
  coverPath: string | null;
  durationSec: number;
  /** Null until the listener chooses a speed for this book. */
  speed: number | null;
  createdAt: string;
  lastPlayedAt: string | null;
  finishedAt: string | null;
}

export interface BookWithChapters {
  book: Book;
  /** In order and never empty. */
  chapters: Chapter[];
}
