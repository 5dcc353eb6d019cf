import { showToast } from "../../../../atoms/toastAtoms";
import { findChapterAt } from "../../../../core/chapters";
import { updateBook } from "../../../../core/database/repositories/bookRepository";
import { listChapters } from "../../../../core/database/repositories/chapterRepository";
import {
  findNight,
  type NightChanges,
} from "../../../../core/database/repositories/nightRepository";
import { saveProgress } from "../../../../core/database/repositories/progressRepository";
import { i18n } from "../../../../core/i18n";
import type { ServiceContext } from "../../../../core/ServiceContext";
import type { TaskQueue } from "../../../../core/taskQueue";
import { formatBookPosition } from "../../../../core/time/formatting";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { BookWithChapters } from "../../../../models/Book";
import type { Night } from "../../../../models/Night";
import type { PlayerService } from "../../../player/services/PlayerService";
import { addHistoryEntry } from "../../../player/services/position/positionHistory";
import { findUndoPositionSec } from "../../../player/services/position/undoPosition";
import type { BookPosition } from "../listeningSegments";
import type { NightService } from "../NightService";
import type { NightStore } from "../recording/nightStore";

/**
 * A second rewind from this close to its target is a repeated tap, and keeps the first one's Undo.
 * Playback at the highest speed gets this far while the Undo toast is visible.
 */
const REPEAT_DISTANCE_SEC = 30;

/** The offer's fields hold positions in the book of the onset, and in no other. */
function isOnsetBook(night: Night, bookId: string): boolean {
  return night.sleepOnsetAt !== null && night.bookId === bookId;
}

type RewindActions = Pick<
  NightService,
  "rewindToOnset" | "playFromPosition" | "dismissOffer"
>;

export function createRewindActions(
  context: ServiceContext,
  player: PlayerService,
  nightStore: NightStore,
  { enqueueTask }: TaskQueue,
): RewindActions {
  const { clock, haptics } = context.platform;

  function enqueueNightTask(
    nightId: string,
    task: (night: Night) => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      // Pause makes the onset final. Any other command during the fade would discard it.
      const activeNight = nightStore.getActiveNight();
      if (
        activeNight?.id === nightId &&
        activeNight.state === "asleepDetected"
      ) {
        await player.pausePlayback();
      }
      const night = await nightStore.runTransaction((transaction) =>
        findNight(transaction, nightId),
      );
      if (!night) {
        throw new Error(`No night has the id ${nightId}`);
      }
      await task(night);
    });
  }

  /** The progress and the offer share a transaction, and the player moves only after its commit. */
  async function commitPosition(
    night: Night,
    { bookId, positionSec }: BookPosition,
    changes: NightChanges,
  ): Promise<void> {
    if (isOnsetBook(night, bookId)) {
      await nightStore.commitChanges(night.id, changes, async (transaction) => {
        const chapters = await listChapters(transaction, bookId);
        await saveProgress(transaction, {
          bookId,
          chapterId: findChapterAt(chapters, positionSec).id,
          positionSec,
          updatedAt: formatTimestamp(clock.getTimeMs()),
        });
        await updateBook(transaction, bookId, { finishedAt: null });
      });
    }
    await player.restorePosition(bookId, positionSec);
  }

  async function undoRewind(
    night: Night,
    loadedBook: BookWithChapters,
    originSec: number,
  ): Promise<void> {
    const positionSec = await findUndoPositionSec(
      context.database,
      loadedBook,
      originSec,
    );
    if (positionSec !== null) {
      await commitPosition(
        night,
        { bookId: loadedBook.book.id, positionSec },
        { rewindOfferState: "undone" },
      );
    }
  }

  async function rewindBook(
    night: Night,
    target: BookPosition,
    message: string,
  ): Promise<void> {
    await player.loadBook(target.bookId);
    const loadedBook = player.getLoadedBook();
    if (loadedBook?.book.id !== target.bookId) {
      throw new Error(`Book ${target.bookId} was unloaded before the rewind`);
    }
    let originSec = player.getPositionSec();
    if (Math.abs(originSec - target.positionSec) > REPEAT_DISTANCE_SEC) {
      addHistoryEntry(context, player, "jumpOrigin");
    } else if (
      night.rewindOfferState === "applied" &&
      isOnsetBook(night, target.bookId)
    ) {
      originSec = night.rewindPrevPositionSec ?? originSec;
    }

    await commitPosition(night, target, {
      rewindOfferState: "applied",
      rewindPrevPositionSec: originSec,
    });
    haptics.playLightImpact();
    showToast(context, {
      message,
      action: {
        label: i18n.t("actions.undo"),
        onPress: () =>
          enqueueTask(() => undoRewind(night, loadedBook, originSec)),
      },
    });
  }

  return {
    rewindToOnset: (nightId) =>
      enqueueNightTask(nightId, async (night) => {
        if (night.sleepOnsetPositionSec === null) {
          throw new Error(`Night ${nightId} has no sleep onset`);
        }
        await rewindBook(
          night,
          { bookId: night.bookId, positionSec: night.sleepOnsetPositionSec },
          i18n.t("night:rewoundToOnset"),
        );
      }),

    playFromPosition(nightId, target) {
      const startPlayback = player.deferPlayback();
      return enqueueNightTask(nightId, async (night) => {
        const position = formatBookPosition(target.positionSec);
        await rewindBook(
          night,
          target,
          i18n.t("night:playingFrom", { position }),
        );
        await startPlayback();
      });
    },

    dismissOffer: (nightId) =>
      enqueueNightTask(nightId, async ({ rewindOfferState }) => {
        if (rewindOfferState === "offered") {
          await nightStore.commitChanges(nightId, {
            rewindOfferState: "dismissed",
          });
        }
      }),
  };
}
