export interface Chapter {
  id: string;
  bookId: string;
  /** Zero-based. */
  index: number;
  title: string;
  /** Relative to app storage. Consecutive chapters may share a file. */
  filePath: string;
  /** Absolute in the book. */
  startSec: number;
  /** The chapter's offset in its file. */
  fileStartSec: number;
  durationSec: number;
  /** False while the file is still to be downloaded. */
  isAvailable: boolean;
}
