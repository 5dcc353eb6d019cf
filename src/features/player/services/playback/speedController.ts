import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { updateBook } from "../../../../core/database/repositories/bookRepository";
import type { EventEmitter } from "../../../../core/eventEmitter";
import { clampNumber } from "../../../../core/math";
import { invalidateScope } from "../../../../core/queryClient";
import type { ServiceContext } from "../../../../core/ServiceContext";
import type { BookWithChapters } from "../../../../models/Book";
import { MAX_SPEED, MIN_SPEED } from "../../../../models/Settings";
import { loadedBookAtom, speedAtom } from "../../atoms/playerAtoms";
import type { PlayerEvents } from "../PlayerService";

interface SpeedController {
  setBookSpeed(
    loadedBook: BookWithChapters,
    requestedSpeed: number,
  ): Promise<void>;
}

/** Keeps the engine at the loaded book's speed, or at the default speed if the book has none. */
export function createSpeedController(
  { database, platform, queryClient, store }: ServiceContext,
  { addListener, emitEvent }: EventEmitter<PlayerEvents>,
): SpeedController {
  let appliedSpeed = 1;

  function applySpeed(): void {
    if (store.get(speedAtom) !== appliedSpeed) {
      appliedSpeed = store.get(speedAtom);
      platform.audioEngine.setSpeed(appliedSpeed);
      emitEvent("speedChanged");
    }
  }

  addListener("bookChanged", applySpeed);
  store.sub(userSettingsAtom, applySpeed);

  return {
    async setBookSpeed({ book, chapters }, requestedSpeed) {
      const speed = clampNumber(requestedSpeed, MIN_SPEED, MAX_SPEED);
      await updateBook(database, book.id, { speed });
      store.set(loadedBookAtom, { book: { ...book, speed }, chapters });
      applySpeed();
      invalidateScope(queryClient, "books");
    },
  };
}
