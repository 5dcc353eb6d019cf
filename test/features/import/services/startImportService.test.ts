import { RESERVED_BYTES } from "../../../../src/core/freeSpace";
import { importStateAtom } from "../../../../src/features/import/atoms/importAtoms";
import { MAX_BATCH_FILE_COUNT } from "../../../../src/features/import/services/startImportService";
import {
  expectConsistentStorage,
  FAULT_MODES,
  injectFaultAtEachWrite,
} from "../../../support/faultInjection";
import {
  importFiles,
  listStoredBooks,
  selectFixture,
  selectTextFile,
  startBlockedImport,
} from "../../../support/importFiles";
import {
  addBook,
  advanceSeconds,
  getToast,
  launchApp,
  type TestApp,
} from "../../../support/testApp";

const ALBUM_FILES = [
  selectFixture("album-track-2.mp3"),
  selectFixture("album-track-1.mp3"),
];
const TWO_BOOK_FILES = [...ALBUM_FILES, selectFixture("twelve-chapters.m4b")];

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

function getImportState() {
  return app.context.store.get(importStateAtom);
}

async function expectNothingStored() {
  expect(await listStoredBooks(app)).toEqual([]);
  expect(app.platform.fileSystem.listAllPaths()).toEqual([]);
}

test("imports a batch with two albums as two books", async () => {
  await importFiles(app, TWO_BOOK_FILES);

  expect(await listStoredBooks(app)).toMatchObject([
    {
      title: "River Tales",
      chapters: [{ title: "Tale 1" }, { title: "Tale 2" }],
    },
    { title: "The Lighthouse Year" },
  ]);
});

test("stores files under generated names with the extension of their content", async () => {
  await importFiles(app, [
    selectFixture("twelve-chapters.m4b", "../été #1.mp3"),
  ]);

  const [{ id }] = await listStoredBooks(app);
  expect(app.platform.fileSystem.listAllPaths()).toEqual([
    `books/${id}/0.m4a`,
    `books/${id}/cover.jpeg`,
  ]);
});

test("does nothing when the picker is canceled", async () => {
  await importFiles(app, []);

  expect(getImportState()).toEqual({ status: "idle" });
});

describe("an unreadable file", () => {
  test("is named in a toast", async () => {
    await importFiles(app, [selectFixture("untagged.wma")]);

    expect(getToast(app)?.message).toBe("Couldn't read untagged.wma");
  });

  test("is not stored", async () => {
    await importFiles(app, [selectFixture("encrypted.m4b")]);

    await expectNothingStored();
  });

  test("does not stop the batch", async () => {
    await importFiles(app, [selectTextFile("a.mp3"), ...ALBUM_FILES]);

    expect(await listStoredBooks(app)).toMatchObject([{ chapterCount: 2 }]);
  });

  test("is reported when its provider cannot deliver it", async () => {
    jest
      .spyOn(app.platform.fileSystem, "copyPickedFile")
      .mockRejectedValueOnce(new Error("The provider is offline"));

    await importFiles(app, ALBUM_FILES);

    expect(getImportState()).toEqual({
      status: "filesRejected",
      fileNames: ["album-track-1.mp3"],
    });
  });
});

describe("limits", () => {
  test("refuses a batch that does not fit before copying anything", async () => {
    const copyPickedFile = jest.spyOn(
      app.platform.fileSystem,
      "copyPickedFile",
    );
    app.platform.fileSystem.setFreeBytes(RESERVED_BYTES + 100);

    await importFiles(app, ALBUM_FILES);

    expect(getImportState().status).toBe("diskFull");
    expect(copyPickedFile).not.toHaveBeenCalled();
  });

  test("aborts and removes partial files when the disk fills up midway", async () => {
    const finishImport = await startBlockedImport(app, TWO_BOOK_FILES);

    app.platform.fileSystem.setFreeBytes(100);
    await finishImport();

    expect(getImportState().status).toBe("diskFull");
    await expectNothingStored();
  });

  test("refuses more files than the limit", async () => {
    await importFiles(
      app,
      Array(MAX_BATCH_FILE_COUNT + 1).fill(ALBUM_FILES[0]),
    );

    expect(getImportState().status).toBe("tooManyFiles");
  });
});

describe("a running import", () => {
  test("reports the current file", async () => {
    await startBlockedImport(app, ALBUM_FILES, 1);

    expect(getImportState()).toMatchObject({
      progress: { fileName: "album-track-2.mp3", fileIndex: 1, fraction: 0.5 },
    });
  });

  test("advances while a file is being copied", async () => {
    await startBlockedImport(app, ALBUM_FILES);

    await advanceSeconds(app, 1);

    expect(getImportState()).toMatchObject({ progress: { fraction: 0.4 } });
  });

  test("publishes its progress at most once per percent", async () => {
    const frames = selectFixture("untagged.aac").content;
    const content = Buffer.concat(Array(10_000).fill(frames));
    const onChange = jest.fn();
    app.context.store.sub(importStateAtom, onChange);

    await importFiles(app, [{ name: "long.aac", content }]);

    // Parsing is the last fifth of a file's progress.
    expect(onChange.mock.calls.length).toBeLessThan(25);
  });

  test.each([0, 2])(
    "leaves nothing when it is canceled during copy %i",
    async (copyIndex) => {
      const finishImport = await startBlockedImport(
        app,
        TWO_BOOK_FILES,
        copyIndex,
      );

      app.importer.cancelImport();
      await finishImport();

      expect(getImportState()).toEqual({ status: "idle" });
      await expectNothingStored();
    },
  );

  test("keeps a second picker from opening", async () => {
    await startBlockedImport(app, ALBUM_FILES);

    await app.importer.importFiles();

    expect(app.platform.selectFiles).toHaveBeenCalledTimes(1);
  });
});

test("reports a failed write and removes the batch's files at once", async () => {
  jest
    .spyOn(app.context.database, "runTransaction")
    .mockRejectedValueOnce(new Error("disk I/O error"));

  await importFiles(app, TWO_BOOK_FILES);

  expect(getImportState()).toEqual({ status: "writeFailed" });
  await expectNothingStored();
});

test.each(FAULT_MODES)(
  "leaves consistent books and no orphaned file after an injected %s at any write",
  async (mode) => {
    const bookCounts = new Set<number>();

    await injectFaultAtEachWrite(mode, {
      prepareState: async () => undefined,
      runOperation: (faultyApp) => importFiles(faultyApp, TWO_BOOK_FILES),
      async verifyState(relaunchedApp) {
        expectConsistentStorage(relaunchedApp);
        bookCounts.add((await listStoredBooks(relaunchedApp)).length);
      },
    });

    // A failed copy skips only its file, and the M4B is a book of one file.
    expect([...bookCounts].sort()).toEqual(
      mode === "error" ? [0, 1, 2] : [0, 2],
    );
  },
);

describe("the same file twice", () => {
  test("is imported once within a batch", async () => {
    await importFiles(app, [
      selectFixture("twelve-chapters.m4b"),
      selectFixture("twelve-chapters.m4b", "twelve-chapters (1).m4b"),
    ]);

    expect(await listStoredBooks(app)).toMatchObject([{ chapterCount: 12 }]);
    expectConsistentStorage(app);
  });

  test("is distinguished from another file of the same size, duration and tags", async () => {
    const otherFile = selectFixture("untagged.wav", "2.wav");
    otherFile.content.subarray(1000).reverse();

    await importFiles(app, [selectFixture("untagged.wav", "1.wav"), otherFile]);

    expect(await listStoredBooks(app)).toMatchObject([{ chapterCount: 2 }]);
  });

  test("makes independent books in separate batches", async () => {
    await importFiles(app, ALBUM_FILES);
    await importFiles(app, ALBUM_FILES);

    await app.library.deleteBook((await listStoredBooks(app))[0].id);

    expect(await listStoredBooks(app)).toHaveLength(1);
    expectConsistentStorage(app);
  });
});

test("finishes a batch while another book is deleted", async () => {
  const { book } = await addBook(app);
  const finishImport = await startBlockedImport(app, ALBUM_FILES);

  await app.library.deleteBook(book.id);
  await finishImport();

  expect(await listStoredBooks(app)).toMatchObject([{ title: "River Tales" }]);
  expectConsistentStorage(app);
});
