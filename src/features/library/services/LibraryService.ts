import type { EventSource } from "../../../core/eventEmitter";
import type { Bookmark } from "../../../models/Bookmark";

export interface LibraryEvents {
  /** A book was renamed or deleted. */
  bookChanged: void;
}

export interface LibraryService extends EventSource<LibraryEvents> {
  /** Rejects unless the trimmed `title` has 1 to MAX_TITLE_LENGTH characters. */
  renameBook(bookId: string, title: string): Promise<void>;
  /** Stops the book's downloads and playback, then deletes its rows and its files. Nights keep its id. */
  deleteBook(bookId: string): Promise<void>;
  /** Unloads the book. Its position is kept, unless it is marked unfinished at its very end. */
  setBookFinished(bookId: string, isFinished: boolean): Promise<void>;
  /** Offers Undo in a toast. */
  deleteBookmark(bookmark: Bookmark): Promise<void>;
}
