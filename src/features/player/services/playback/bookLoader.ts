import { findBookWithChapters } from "../../../../core/database/repositories/bookRepository";
import { findProgress } from "../../../../core/database/repositories/progressRepository";
import type { EventEmitter } from "../../../../core/eventEmitter";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { loadedBookAtom } from "../../atoms/playerAtoms";
import type { PlayerEvents, PlayerService } from "../PlayerService";
import type { PlaybackController } from "./playbackController";

type BookLoader = Pick<PlayerService, "loadBook" | "reloadBook" | "unloadBook">;

export function createBookLoader(
  { database, store, platform }: ServiceContext,
  controller: PlaybackController,
  { emitEvent }: EventEmitter<PlayerEvents>,
): BookLoader {
  const { transport } = controller;
  const isLoaded = (bookId: string): boolean =>
    store.get(loadedBookAtom)?.book.id === bookId;

  return {
    async loadBook(bookId) {
      if (isLoaded(bookId)) {
        return;
      }
      const { loadedBook, progress } = await database.runTransaction(
        async (transaction) => ({
          loadedBook: await findBookWithChapters(transaction, bookId),
          progress: await findProgress(transaction, bookId),
        }),
      );
      if (!loadedBook) {
        throw new Error(`No book has the id ${bookId}`);
      }
      controller.stopPlayback("bookChanged");
      store.set(loadedBookAtom, loadedBook);
      controller.resetPlayback(
        progress?.positionSec ?? 0,
        loadedBook.book.finishedAt !== null,
      );
      emitEvent("bookChanged");
    },

    async reloadBook(bookId) {
      if (!isLoaded(bookId)) {
        return;
      }
      const loadedBook = await database.runTransaction((transaction) =>
        findBookWithChapters(transaction, bookId),
      );
      const previousChapters = store.get(loadedBookAtom)?.chapters;
      if (!loadedBook || !previousChapters) {
        return;
      }
      store.set(loadedBookAtom, loadedBook);
      transport.remapTimeline(previousChapters);
      emitEvent("bookChanged");
    },

    async unloadBook(bookId) {
      if (!isLoaded(bookId)) {
        return;
      }
      controller.stopPlayback("bookChanged");
      store.set(loadedBookAtom, null);
      controller.resetPlayback(0, false);
      platform.audioSession.deactivateSession();
      emitEvent("bookChanged");
    },
  };
}
