import type { Book } from "./Book";

export type ListeningStatus = "notStarted" | "started" | "finished";

export type LibraryFilter = "all" | ListeningStatus;

/** A book with its saved progress. */
export interface LibraryBook extends Book {
  status: ListeningStatus;
  positionSec: number;
  /** The chapter at `positionSec`. Null without saved progress. */
  chapterId: string | null;
  chapterCount: number;
}
