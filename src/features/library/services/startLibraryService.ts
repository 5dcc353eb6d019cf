import { showToast } from "../../../atoms/toastAtoms";
import { MAX_TITLE_LENGTH, normalizeTitle } from "../../../core/bookTitles";
import {
  deleteBookmark,
  insertBookmark,
} from "../../../core/database/repositories/bookmarkRepository";
import {
  deleteBook,
  updateBook,
} from "../../../core/database/repositories/bookRepository";
import { deleteProgressAtEnd } from "../../../core/database/repositories/libraryRepository";
import { createEventEmitter } from "../../../core/eventEmitter";
import { i18n } from "../../../core/i18n";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getBookDirectory } from "../../../core/storagePaths";
import { getTrimmedLength } from "../../../core/textLength";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { Bookmark } from "../../../models/Bookmark";
import type { DownloadService } from "../../downloads/services/DownloadService";
import type { PlayerService } from "../../player/services/PlayerService";
import { libraryServiceAtom } from "../atoms/libraryAtoms";
import type { LibraryEvents, LibraryService } from "./LibraryService";

export function startLibraryService(
  context: ServiceContext,
  player: PlayerService,
  downloads: DownloadService,
): LibraryService {
  const { database, logger, queryClient, store } = context;
  const { clock, fileSystem } = context.platform;
  const { addListener, emitEvent } = createEventEmitter<LibraryEvents>();

  function publishBookChange(): void {
    invalidateScope(queryClient, "books");
    invalidateScope(queryClient, "nights");
    emitEvent("bookChanged");
  }

  async function deleteRowsAndFiles(bookId: string): Promise<void> {
    await player.unloadBook(bookId);
    await deleteBook(database, bookId);
    publishBookChange();
    // The book is gone either way: the next launch deletes a directory that has no row.
    await fileSystem
      .deletePath(getBookDirectory(bookId))
      .catch((error: unknown) =>
        logger.logError("library.fileDeletionFailed", error),
      );
  }

  async function restoreBookmark(bookmark: Bookmark): Promise<void> {
    await insertBookmark(database, bookmark);
    invalidateScope(queryClient, "bookmarks");
  }

  const service: LibraryService = {
    addListener,

    async renameBook(bookId, title) {
      const length = getTrimmedLength(title);
      if (length === 0 || length > MAX_TITLE_LENGTH) {
        throw new RangeError(
          `title has ${length} characters; expected 1 to ${MAX_TITLE_LENGTH}`,
        );
      }
      await updateBook(database, bookId, { title: normalizeTitle(title) });
      publishBookChange();
      await player.reloadBook(bookId);
    },

    deleteBook: (bookId) =>
      downloads.discardDownload(bookId, () => deleteRowsAndFiles(bookId)),

    async setBookFinished(bookId, isFinished) {
      // A loaded book would overwrite `finishedAt` with its next progress save.
      await player.unloadBook(bookId);
      await database.runTransaction(async (transaction) => {
        await updateBook(transaction, bookId, {
          finishedAt: isFinished ? formatTimestamp(clock.getTimeMs()) : null,
        });
        if (!isFinished) {
          await deleteProgressAtEnd(transaction, bookId);
        }
      });
      invalidateScope(queryClient, "books");
    },

    async deleteBookmark(bookmark) {
      await deleteBookmark(database, bookmark.id);
      invalidateScope(queryClient, "bookmarks");
      showToast(context, {
        message: i18n.t("library:bookmark.deleted"),
        action: {
          label: i18n.t("actions.undo"),
          onPress: () => restoreBookmark(bookmark),
        },
      });
    },
  };

  store.set(libraryServiceAtom, service);
  return service;
}
