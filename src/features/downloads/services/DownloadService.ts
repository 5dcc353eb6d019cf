import type { CatalogBook } from "../../../core/api/catalogApi";
import type { EventSource } from "../../../core/eventEmitter";
import type {
  DownloadError,
  DownloadJobState,
} from "../../../models/DownloadJob";
import type { TimelineChange } from "../../../models/TimelineChange";

export type DownloadableBook = Pick<
  CatalogBook,
  "source" | "id" | "title" | "author" | "coverUrl" | "sections"
>;

/** The state of a book that has sections left to download. */
export interface BookDownload {
  bookId: string;
  /** By chapter index. */
  sectionStates: DownloadJobState[];
  doneSectionCount: number;
  totalBytes: number;
  /** Whether a section is queued or downloading. The other sections continue after one has failed. */
  isActive: boolean;
  /** Null unless a section has failed. */
  error: DownloadError | null;
}

export interface DownloadEvents {
  /** A measured duration replaced the catalog's. The database and the player already use it. */
  timelineChanged: TimelineChange;
}

export interface DownloadService extends EventSource<DownloadEvents> {
  /**
   * Adds `catalogBook` to the library and queues its files. Does nothing when it is already there.
   * Rejects with DiskFullError, and adds nothing, when the book does not fit.
   */
  downloadBook(catalogBook: DownloadableBook): Promise<void>;
  /** Queues the book's failed and canceled jobs again. */
  retryDownload(bookId: string): Promise<void>;
  /** Stops the download and keeps the finished sections. A book with none leaves the library. */
  cancelDownload(bookId: string): Promise<void>;
  /**
   * Stops the book's transfers, then runs `deleteBook`, which must delete the book's row. No job
   * writes to the book meanwhile. If the row still exists afterwards, the download continues.
   */
  discardDownload(
    bookId: string,
    deleteBook: () => Promise<void>,
  ): Promise<void>;
}
