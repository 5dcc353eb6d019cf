export class DiskFullError extends Error {
  name = "DiskFullError";
}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
}

/**
 * App storage. Every path is relative to it, because its absolute path changes between installs.
 * A write rejects with DiskFullError when no space is left.
 */
export interface FileSystem {
  /** A URI for image components and the lock screen. */
  getFileUri(path: string): string;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns an empty list when `path` does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Copies the file at a DocumentPicker `sourceUri` into app storage. */
  copyPickedFile(sourceUri: string, destinationPath: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(
    path: string,
    position: number,
    length: number,
  ): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
