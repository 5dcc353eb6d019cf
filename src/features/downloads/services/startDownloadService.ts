import {
  deleteBook,
  insertBook,
} from "../../../core/database/repositories/bookRepository";
import { findLibraryBookId } from "../../../core/database/repositories/catalogBookRepository";
import { listChapters } from "../../../core/database/repositories/chapterRepository";
import {
  failUnfinishedJobs,
  insertDownloadJobs,
  listDownloadJobs,
  listUnfinishedBookIds,
  requeueFailedJobs,
} from "../../../core/database/repositories/downloadJobRepository";
import { createEventEmitter } from "../../../core/eventEmitter";
import { assertFreeSpace } from "../../../core/freeSpace";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getBookDirectory } from "../../../core/storagePaths";
import { createTaskQueue } from "../../../core/taskQueue";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { PlayerService } from "../../player/services/PlayerService";
import { downloadServiceAtom } from "../atoms/downloadAtoms";
import { estimateBookBytes, planDownload } from "./downloadPlanning";
import { startDownloadQueue } from "./downloadQueue";
import type {
  DownloadableBook,
  DownloadEvents,
  DownloadService,
} from "./DownloadService";
import { createJobExecutor } from "./jobExecutor";
import { deletePartialFiles } from "./partialFileCleanup";

/** Resolves once the unfinished downloads are queued again, without waiting for the network. */
export async function startDownloadService(
  context: ServiceContext,
  player: PlayerService,
): Promise<DownloadService> {
  const { database, logger, queryClient, store } = context;
  const { clock, fileSystem } = context.platform;
  const { addListener, emitEvent } = createEventEmitter<DownloadEvents>();
  const { enqueueTask } = createTaskQueue();
  const queue = startDownloadQueue(
    context,
    createJobExecutor(context, player, (change) =>
      emitEvent("timelineChanged", change),
    ),
  );

  async function addBook(catalogBook: DownloadableBook): Promise<void> {
    if (await findLibraryBookId(database, catalogBook.source, catalogBook.id)) {
      return;
    }
    await assertFreeSpace(
      fileSystem,
      queue.getPendingBytes() + estimateBookBytes(catalogBook),
    );
    const plan = planDownload(catalogBook, formatTimestamp(clock.getTimeMs()));
    await database.runTransaction(async (transaction) => {
      await insertBook(transaction, plan);
      await insertDownloadJobs(transaction, plan.jobs);
    });
    queue.loadBook(plan.book.id, plan.jobs);
    invalidateScope(queryClient, "books");
  }

  async function cancelJobs(bookId: string): Promise<void> {
    const chapters = await listChapters(database, bookId);
    if (chapters.some(({ isAvailable }) => isAvailable)) {
      await failUnfinishedJobs(database, bookId, "canceled");
      return;
    }
    await player.unloadBook(bookId);
    await deleteBook(database, bookId);
    invalidateScope(queryClient, "books");
    await fileSystem.deletePath(getBookDirectory(bookId));
  }

  /** Runs `changeRows` while none of the book's jobs runs, then continues from the stored jobs. */
  function changeSuspendedBook(
    bookId: string,
    changeRows: () => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      await queue.suspendBook(bookId);
      try {
        await changeRows();
      } finally {
        queue.loadBook(bookId, await listDownloadJobs(database, bookId));
      }
    });
  }

  const downloads: DownloadService = {
    addListener,
    downloadBook: (catalogBook) => enqueueTask(() => addBook(catalogBook)),
    retryDownload: (bookId) =>
      enqueueTask(async () => {
        await requeueFailedJobs(database, bookId);
        queue.requeueBook(bookId);
      }),
    cancelDownload: (bookId) =>
      changeSuspendedBook(bookId, () => cancelJobs(bookId)),
    discardDownload: changeSuspendedBook,
  };

  for (const bookId of await listUnfinishedBookIds(database)) {
    await deletePartialFiles(context, bookId).catch((error: unknown) =>
      logger.logError("download.cleanupFailed", error),
    );
    queue.loadBook(bookId, await listDownloadJobs(database, bookId));
  }
  store.set(downloadServiceAtom, downloads);
  return downloads;
}
