export const MAX_NOTE_LENGTH = 500;

export interface Bookmark {
  id: string;
  bookId: string;
  positionSec: number;
  /** Empty when the bookmark has no note. */
  note: string;
  createdAt: string;
}
