import type { FileSystem } from "../../../core/platform/FileSystem";
import { BOOKS_DIRECTORY } from "../../../core/storagePaths";

interface StorageUsage {
  usedBytes: number;
  freeBytes: number;
}

async function measureDirectoryBytes(
  fileSystem: FileSystem,
  path: string,
): Promise<number> {
  let totalBytes = 0;
  for (const entry of await fileSystem.listDirectory(path)) {
    totalBytes += entry.isDirectory
      ? await measureDirectoryBytes(fileSystem, `${path}/${entry.name}`)
      : entry.sizeBytes;
  }
  return totalBytes;
}

/** `usedBytes` counts the books' audio and covers. */
export async function measureStorage(
  fileSystem: FileSystem,
): Promise<StorageUsage> {
  return {
    usedBytes: await measureDirectoryBytes(fileSystem, BOOKS_DIRECTORY),
    freeBytes: await fileSystem.getFreeBytes(),
  };
}
