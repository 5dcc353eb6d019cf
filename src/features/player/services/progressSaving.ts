import { showToast } from "../../../atoms/toastAtoms";
import { findChapterAt } from "../../../core/chapters";
import { updateBook } from "../../../core/database/repositories/bookRepository";
import { saveProgress } from "../../../core/database/repositories/progressRepository";
import { i18n } from "../../../core/i18n";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { MS_PER_SECOND } from "../../../core/time/constants";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { Progress } from "../../../models/Progress";
import type { PlayerService } from "./PlayerService";

const SAVE_INTERVAL_SEC = 5;

function isSaveDue(saved: Progress, current: Progress): boolean {
  const elapsedSec =
    (Date.parse(current.updatedAt) - Date.parse(saved.updatedAt)) /
    MS_PER_SECOND;
  return (
    current.chapterId !== saved.chapterId ||
    Math.max(elapsedSec, current.positionSec - saved.positionSec) >=
      SAVE_INTERVAL_SEC
  );
}

export function startProgressSaving(
  context: ServiceContext,
  player: PlayerService,
): void {
  const { database, logger, queryClient } = context;
  const { appLifecycle, audioEngine, audioSession, clock } = context.platform;
  let savedProgress: Progress | null = null;
  let hasReportedFailure = false;

  function getCurrentProgress(): Progress | null {
    const loadedBook = player.getLoadedBook();
    const positionSec = player.getPositionSec();
    return (
      loadedBook && {
        bookId: loadedBook.book.id,
        chapterId: findChapterAt(loadedBook.chapters, positionSec).id,
        positionSec,
        updatedAt: formatTimestamp(clock.getTimeMs()),
      }
    );
  }

  async function writeProgress(): Promise<void> {
    const progress = getCurrentProgress();
    if (!progress) {
      return;
    }
    savedProgress = progress;
    const isFinished = player.getPlaybackState().stopReason === "finished";
    try {
      await database.runTransaction(async (transaction) => {
        await saveProgress(transaction, progress);
        await updateBook(transaction, progress.bookId, {
          lastPlayedAt: progress.updatedAt,
          finishedAt: isFinished ? progress.updatedAt : null,
        });
      });
      hasReportedFailure = false;
    } catch (error) {
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        logger.logError("progress.saveFailed", error);
        showToast(context, { message: i18n.t("player:progressSaveFailed") });
      }
    }
  }

  async function publishProgress(): Promise<void> {
    await writeProgress();
    invalidateScope(queryClient, "books");
  }

  /** Statements run in order, so this one completes after every write that is already queued. */
  async function waitForQueuedWrites(): Promise<void> {
    await database.executeSql("SELECT 1");
  }

  /** The output stops only after each service has saved the stop, because iOS suspends a process that is silent. */
  async function saveAndSuspendOutput(): Promise<void> {
    await publishProgress();
    await waitForQueuedWrites();
    if (!player.getPlaybackState().isPlaying) {
      await audioEngine.suspendOutput();
    }
  }

  player.addListener("started", publishProgress);
  player.addListener("seeked", publishProgress);
  player.addListener("stopped", () => {
    // Started here, because another book may be loaded by the time the background task runs.
    const completion = saveAndSuspendOutput();
    logger.logRejection(
      "playback.suspendFailed",
      audioSession.runBackgroundTask(() => completion),
    );
  });
  player.addListener("positionChanged", () => {
    const progress = getCurrentProgress();
    if (progress && savedProgress && isSaveDue(savedProgress, progress)) {
      void writeProgress();
    }
  });
  player.addListener("bookChanged", () => {
    // A reload may shift the timeline under a save that was queued before it.
    if (player.getLoadedBook()?.book.id === savedProgress?.bookId) {
      void publishProgress();
    } else {
      savedProgress = null;
    }
  });
  appLifecycle.addListener("enteredBackground", () => {
    if (player.getPlaybackState().isPlaying) {
      void writeProgress();
    }
  });
}
