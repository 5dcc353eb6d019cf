import { v4 as generateUuid } from "uuid";

import type { DatabaseClient } from "../../../core/database/databaseClient";
import { insertBook } from "../../../core/database/repositories/bookRepository";
import { assertFreeSpace } from "../../../core/freeSpace";
import { computeSum } from "../../../core/math";
import type { PickedFile } from "../../../core/platform/DocumentPicker";
import { getBookDirectory } from "../../../core/storagePaths";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { BookWithChapters } from "../../../models/Book";
import { assembleBook } from "./bookAssembly";
import { sortBookFiles } from "./fileGrouping";
import {
  type FileGroup,
  stageFiles,
  type StagingOptions,
  throwIfCanceled,
} from "./fileStaging";

interface BatchOptions extends StagingOptions {
  database: DatabaseClient;
}

export function sumFileSizes(pickedFiles: PickedFile[]): number {
  return computeSum(pickedFiles.map(({ sizeBytes }) => sizeBytes ?? 0));
}

/** Moves the group's files into the directory of `bookId`, and returns the rows that describe them. */
async function storeBookFiles(
  { fileSystem, clock }: BatchOptions,
  bookId: string,
  { files, cover }: FileGroup,
): Promise<BookWithChapters> {
  const directory = getBookDirectory(bookId);
  const bookFiles = sortBookFiles(files).map((file, index) => ({
    ...file,
    filePath: `${directory}/${index}.${file.extension}`,
  }));
  await fileSystem.createDirectory(directory);
  for (const { stagingPath, filePath } of bookFiles) {
    await fileSystem.moveFile(stagingPath, filePath);
  }

  let coverPath: string | null = null;
  if (cover) {
    coverPath = `${directory}/cover.${cover.extension}`;
    await fileSystem.moveFile(cover.stagingPath, coverPath);
  }
  const createdAt = formatTimestamp(clock.getTimeMs());
  return assembleBook({ id: bookId, coverPath, createdAt }, bookFiles);
}

/**
 * Adds every book in `pickedFiles`, or rejects and adds none. The rows are committed last and
 * together, so a killed process leaves only directories without a row, which the next launch deletes.
 */
export async function importBatch(
  options: BatchOptions,
  pickedFiles: PickedFile[],
): Promise<BookWithChapters[]> {
  const { database, fileSystem, signal } = options;
  await assertFreeSpace(fileSystem, sumFileSizes(pickedFiles));

  const stagingDirectory = getBookDirectory(`staging-${generateUuid()}`);
  let uncommittedDirectories: string[] = [];
  try {
    const groups = await stageFiles(options, pickedFiles, stagingDirectory);
    const books: BookWithChapters[] = [];
    for (const group of groups) {
      const bookId = generateUuid();
      uncommittedDirectories.push(getBookDirectory(bookId));
      books.push(await storeBookFiles(options, bookId, group));
    }
    await database.runTransaction(async (transaction) => {
      for (const book of books) {
        await insertBook(transaction, book);
      }
      throwIfCanceled(signal);
    });
    uncommittedDirectories = [];
    return books;
  } finally {
    // The next launch repeats a deletion that fails here.
    await Promise.allSettled(
      [stagingDirectory, ...uncommittedDirectories].map((directory) =>
        fileSystem.deletePath(directory),
      ),
    );
  }
}
