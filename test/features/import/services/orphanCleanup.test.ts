import { launchDownloadingApp } from "../../../support/downloads";
import { expectConsistentStorage } from "../../../support/faultInjection";
import {
  listStoredBooks,
  selectFixture,
  startBlockedImport,
} from "../../../support/importFiles";
import {
  addBook,
  advanceSeconds,
  launchApp,
  relaunchApp,
} from "../../../support/testApp";

const FILES = [selectFixture("untagged.mp3")];

async function relaunchAfterInterruptedImport() {
  const app = await launchApp();
  await addBook(app);
  await startBlockedImport(app, FILES);
  return relaunchApp(app);
}

test("deletes the files of an interrupted import and keeps those of books", async () => {
  const app = await relaunchAfterInterruptedImport();

  await advanceSeconds(app, 1);

  expect(await listStoredBooks(app)).toHaveLength(1);
  expectConsistentStorage(app);
});

test("deletes nothing when the book ids cannot be read", async () => {
  const app = await relaunchAfterInterruptedImport();
  const expectedPaths = app.platform.fileSystem.listAllPaths();
  jest
    .spyOn(app.context.database, "executeSql")
    .mockRejectedValue(new Error("disk I/O error"));

  await advanceSeconds(app, 1);

  expect(app.platform.fileSystem.listAllPaths()).toEqual(expectedPaths);
});

test("keeps the files of an import that starts before the first tick", async () => {
  const app = await relaunchAfterInterruptedImport();
  const finishImport = await startBlockedImport(app, FILES);

  await advanceSeconds(app, 1);
  await finishImport();

  expect(await listStoredBooks(app)).toHaveLength(2);
  expectConsistentStorage(app);
});

test("keeps the files of a download that starts before the first tick", async () => {
  const app = await launchDownloadingApp({ stallingIndexes: [1] });
  const expectedPaths = app.platform.fileSystem.listAllPaths();

  await advanceSeconds(app, 1);

  expect(app.platform.fileSystem.listAllPaths()).toEqual(expectedPaths);
});
