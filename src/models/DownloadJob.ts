export type DownloadJobState = "queued" | "downloading" | "done" | "failed";

export type DownloadError = "transferFailed" | "diskFull" | "canceled";

export interface DownloadJob {
  id: string;
  bookId: string;
  /** Null for the book's cover. */
  chapterIndex: number | null;
  url: string;
  /** A running job stays "queued" in the database, so the next launch starts it again. */
  state: DownloadJobState;
  /** The file's size: an estimate until the job is done. */
  bytes: number;
  /** Set while the state is "failed". */
  error: DownloadError | null;
}
