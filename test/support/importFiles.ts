import type { SelectedFile } from "../../dev/fakes/fakeDocumentPicker";
import { listChapters } from "../../src/core/database/repositories/chapterRepository";
import { listLibraryBooks } from "../../src/core/database/repositories/libraryRepository";
import { readAudioFixture } from "./audioFixtures";
import { createBarrier } from "./latency";
import { performAction, type TestApp } from "./testApp";

export function selectFixture(fixtureName: string, name = fixtureName) {
  return { name, content: readAudioFixture(fixtureName) };
}

export function selectTextFile(name: string) {
  return { name, content: new TextEncoder().encode("This is not audio.") };
}

export function importFiles(app: TestApp, files: SelectedFile[]) {
  app.platform.selectFiles.mockResolvedValueOnce(files);
  return app.importer.importFiles();
}

/** Starts an import whose copy number `copyIndex` hangs. The returned function lets the import finish. */
export async function startBlockedImport(
  app: TestApp,
  files: SelectedFile[],
  copyIndex = 0,
) {
  const { fileSystem } = app.platform;
  const { copyPickedFile } = fileSystem;
  const { barrier, releaseBarrier } = createBarrier();
  let copyCount = 0;
  fileSystem.copyPickedFile = async (...parameters) => {
    await copyPickedFile(...parameters);
    if (copyCount++ === copyIndex) {
      await barrier;
    }
  };
  await performAction(() => void importFiles(app, files));
  return releaseBarrier;
}

export async function listStoredBooks({ context: { database } }: TestApp) {
  const books = await listLibraryBooks(database, "all");
  return Promise.all(
    books.map(async (book) => ({
      ...book,
      chapters: await listChapters(database, book.id),
    })),
  );
}
