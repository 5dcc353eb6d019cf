export interface Progress {
  bookId: string;
  chapterId: string;
  /** Absolute in the book. */
  positionSec: number;
  updatedAt: string;
}
