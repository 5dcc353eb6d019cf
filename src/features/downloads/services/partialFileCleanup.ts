import { findBookWithChapters } from "../../../core/database/repositories/bookRepository";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getBookDirectory } from "../../../core/storagePaths";

/** Deletes the files of `bookId` that no row refers to. None of its jobs may be running. */
export async function deletePartialFiles(
  { database, platform: { fileSystem } }: ServiceContext,
  bookId: string,
): Promise<void> {
  const storedBook = await findBookWithChapters(database, bookId);
  if (!storedBook) {
    return;
  }
  const referencedPaths = new Set([
    storedBook.book.coverPath,
    ...storedBook.chapters.map(({ filePath }) => filePath),
  ]);
  const directory = getBookDirectory(bookId);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (!referencedPaths.has(path)) {
      await fileSystem.deletePath(path);
    }
  }
}
