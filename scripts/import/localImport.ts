import { openAsBlob } from "node:fs";
import path from "node:path";

import { createFakeClock } from "../../dev/fakes/fakeClock";
import { createFakeDatabase } from "../../dev/fakes/fakeDatabase";
import {
  createFakeFileSystem,
  type FileContent,
} from "../../dev/fakes/fakeFileSystem";
import { openDatabase } from "../../src/core/database/openDatabase";
import { listChapters } from "../../src/core/database/repositories/chapterRepository";
import { listLibraryBooks } from "../../src/core/database/repositories/libraryRepository";
import type { PickedFile } from "../../src/core/platform/DocumentPicker";
import { importBatch } from "../../src/features/import/services/batchImport";
import { formatRejection } from "../../src/features/import/services/startImportService";
import type { ImportOutcome } from "./expectations";

/** Imports `filePaths`, which are relative to `directory`, into an empty library and reads that library back. */
export async function importLocalFiles(
  directory: string,
  filePaths: string[],
): Promise<ImportOutcome> {
  const storedFiles = new Map<string, FileContent>();
  const fileSystem = createFakeFileSystem(storedFiles);
  const database = await openDatabase(createFakeDatabase());
  const sourcePathsByContent = new Map<FileContent | undefined, string>();
  const pickedFiles: PickedFile[] = [];
  const outcome: ImportOutcome = { books: [], rejections: [] };

  for (const uri of filePaths) {
    const content = (await openAsBlob(path.join(directory, uri))) as Blob;
    fileSystem.externalFiles.set(uri, content);
    sourcePathsByContent.set(content, uri);
    pickedFiles.push({
      uri,
      name: path.basename(uri),
      sizeBytes: content.size,
    });
  }

  await importBatch(
    {
      database,
      fileSystem,
      clock: createFakeClock(Date.now(), async () => undefined),
      signal: new AbortController().signal,
      onProgress: () => undefined,
      onFileRejected: ({ uri, name }) =>
        outcome.rejections.push({ file: uri, message: formatRejection(name) }),
    },
    pickedFiles,
  );

  for (const book of await listLibraryBooks(database, "all")) {
    const chapters = await listChapters(database, book.id);
    outcome.books.push({
      ...book,
      hasCover: storedFiles.has(book.coverPath ?? ""),
      chapters: chapters.map((chapter) => ({
        ...chapter,
        file: sourcePathsByContent.get(storedFiles.get(chapter.filePath)) ?? "",
      })),
    });
  }
  return outcome;
}
