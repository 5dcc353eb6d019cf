import { showToast } from "../../../atoms/toastAtoms";
import { RESERVED_BYTES } from "../../../core/freeSpace";
import { i18n } from "../../../core/i18n";
import type { PickedFile } from "../../../core/platform/DocumentPicker";
import { DiskFullError } from "../../../core/platform/FileSystem";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { importServiceAtom, importStateAtom } from "../atoms/importAtoms";
import { importBatch, sumFileSizes } from "./batchImport";
import { ImportCanceledError, type ImportProgress } from "./fileStaging";
import type { ImportService, ImportState } from "./ImportService";
import { scheduleOrphanCleanup } from "./orphanCleanup";

export const MAX_BATCH_FILE_COUNT = 5000;

export function formatRejection(fileName: string): string {
  return i18n.t("import:unreadableFile", { fileName });
}

export function startImportService(context: ServiceContext): ImportService {
  const { database, logger, queryClient, store } = context;
  const { clock, documentPicker, fileSystem } = context.platform;
  const completeOrphanCleanup = scheduleOrphanCleanup(context);
  /** Set from the opening of the picker to the end of its batch. */
  let abortController: AbortController | null = null;

  function publishProgress(progress: ImportProgress | null): void {
    store.set(importStateAtom, {
      status: "importing",
      progress,
      isCanceling: abortController?.signal.aborted ?? false,
    });
  }

  async function runBatch(
    pickedFiles: PickedFile[],
    signal: AbortSignal,
  ): Promise<ImportState> {
    const fileNames: string[] = [];

    function onFileRejected({ name }: PickedFile, error: unknown): void {
      fileNames.push(name);
      logger.logError("import.fileRejected", error);
      showToast(context, { message: formatRejection(name) });
    }

    publishProgress(null);
    await completeOrphanCleanup();
    const books = await importBatch(
      {
        database,
        fileSystem,
        clock,
        signal,
        onProgress: publishProgress,
        onFileRejected,
      },
      pickedFiles,
    );
    invalidateScope(queryClient, "books");
    if (fileNames.length > 0) {
      return { status: "filesRejected", fileNames };
    }
    showToast(context, {
      message: i18n.t("import:booksAdded", {
        count: books.length,
        title: books[0].book.title,
      }),
    });
    return { status: "idle" };
  }

  async function importPickedFiles(
    pickedFiles: PickedFile[],
    signal: AbortSignal,
  ): Promise<ImportState> {
    if (pickedFiles.length > MAX_BATCH_FILE_COUNT) {
      return { status: "tooManyFiles", maxFileCount: MAX_BATCH_FILE_COUNT };
    }
    try {
      return await runBatch(pickedFiles, signal);
    } catch (error) {
      if (error instanceof ImportCanceledError) {
        return { status: "idle" };
      }
      logger.logError("import.failed", error);
      return error instanceof DiskFullError
        ? {
            status: "diskFull",
            requiredBytes: sumFileSizes(pickedFiles) + RESERVED_BYTES,
          }
        : { status: "writeFailed" };
    }
  }

  const service: ImportService = {
    async importFiles() {
      if (abortController) {
        return;
      }
      abortController = new AbortController();
      const { signal } = abortController;
      try {
        const pickedFiles = await documentPicker.pickAudioFiles();
        if (pickedFiles.length > 0) {
          const finalState = await importPickedFiles(pickedFiles, signal);
          store.set(importStateAtom, finalState);
        }
      } finally {
        abortController = null;
      }
    },

    cancelImport() {
      const state = store.get(importStateAtom);
      if (state.status === "importing") {
        abortController?.abort();
        publishProgress(state.progress);
      }
    },

    dismissReport: () => store.set(importStateAtom, { status: "idle" }),
  };

  store.set(importServiceAtom, service);
  return service;
}
