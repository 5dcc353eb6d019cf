import { buildCatalogBook } from "../../../../dev/samples/catalogBookBuilder";
import {
  advanceThroughRetries,
  hostBookFiles,
  startDownload,
} from "../../../support/downloads";
import {
  expectConsistentStorage,
  FAULT_MODES,
  injectFaultAtEachWrite,
} from "../../../support/faultInjection";

describe.each(FAULT_MODES)("a fault of mode %s at any write", (mode) => {
  test("leaves a download consistent and able to finish", async () => {
    const catalogBook = buildCatalogBook({ sectionDurationsSec: [3, 3] });

    const writeCount = await injectFaultAtEachWrite(mode, {
      prepareState: async (app) => hostBookFiles(app, catalogBook),
      runOperation: (app) => app.downloads.downloadBook(catalogBook),
      async verifyState(app) {
        expectConsistentStorage(app);
        hostBookFiles(app, catalogBook);
        await app.downloads.downloadBook(catalogBook);
        await advanceThroughRetries(app);

        expect(app.platform.fileSystem.listAllPaths()).toHaveLength(3);
        expectConsistentStorage(app);
      },
    });

    expect(writeCount).toBeGreaterThan(20);
  });

  test.each([
    ["no finished section", [0, 1]],
    ["a finished section", [1, 2]],
  ])("leaves a cancellation with %s consistent", async (_, stallingIndexes) => {
    const writeCount = await injectFaultAtEachWrite(mode, {
      prepareState: (app) => startDownload(app, { stallingIndexes }),
      runOperation: (app, { bookId }) => app.downloads.cancelDownload(bookId),
      verifyState: expectConsistentStorage,
    });

    expect(writeCount).toBeGreaterThan(2);
  });
});
