import { showToast } from "../../../../atoms/toastAtoms";
import { findChapterAt, getChapterEndSec } from "../../../../core/chapters";
import { updateBook } from "../../../../core/database/repositories/bookRepository";
import { listChapterPage } from "../../../../core/database/repositories/chapterRepository";
import { saveProgress } from "../../../../core/database/repositories/progressRepository";
import { i18n } from "../../../../core/i18n";
import type { SqlExecutor } from "../../../../core/platform/Database";
import { invalidateScope } from "../../../../core/queryClient";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { MS_PER_SECOND } from "../../../../core/time/constants";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { Chapter } from "../../../../models/Chapter";
import type { PlayerService } from "../PlayerService";

const SAVE_INTERVAL_SEC = 5;

interface PlaybackSnapshot {
  chapter: Chapter;
  positionSec: number;
  timeMs: number;
  isFinished: boolean;
}

function isSaveDue(
  saved: PlaybackSnapshot,
  current: PlaybackSnapshot,
): boolean {
  const elapsedSec = (current.timeMs - saved.timeMs) / MS_PER_SECOND;
  return (
    current.chapter.id !== saved.chapter.id ||
    Math.max(elapsedSec, current.positionSec - saved.positionSec) >=
      SAVE_INTERVAL_SEC
  );
}

/** Saves in the stored timeline, which a download changes before the player has reloaded. */
async function saveSnapshot(
  transaction: SqlExecutor,
  { chapter, positionSec, timeMs, isFinished }: PlaybackSnapshot,
): Promise<void> {
  const { bookId } = chapter;
  const updatedAt = formatTimestamp(timeMs);
  const [storedChapter] = await listChapterPage(transaction, bookId, {
    offset: chapter.index,
    limit: 1,
  });
  const shiftSec = storedChapter.startSec - chapter.startSec;
  await saveProgress(transaction, {
    bookId,
    chapterId: chapter.id,
    positionSec: Math.min(
      positionSec + shiftSec,
      getChapterEndSec(storedChapter),
    ),
    updatedAt,
  });
  await updateBook(transaction, bookId, {
    lastPlayedAt: updatedAt,
    finishedAt: isFinished ? updatedAt : null,
  });
}

export function startProgressSaving(
  context: ServiceContext,
  player: PlayerService,
): void {
  const { database, logger, queryClient } = context;
  const { appLifecycle, clock } = context.platform;
  let savedSnapshot: PlaybackSnapshot | null = null;
  let hasReportedFailure = false;

  function captureSnapshot(): PlaybackSnapshot | null {
    const loadedBook = player.getLoadedBook();
    const positionSec = player.getPositionSec();
    return (
      loadedBook && {
        chapter: findChapterAt(loadedBook.chapters, positionSec),
        positionSec,
        timeMs: clock.getTimeMs(),
        isFinished: player.getPlaybackState().stopReason === "finished",
      }
    );
  }

  async function writeProgress(): Promise<void> {
    const snapshot = captureSnapshot();
    if (!snapshot) {
      return;
    }
    savedSnapshot = snapshot;
    try {
      await database.runTransaction((transaction) =>
        saveSnapshot(transaction, snapshot),
      );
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

  player.addListener("started", publishProgress);
  player.addListener("seeked", publishProgress);
  player.addListener("stopped", publishProgress);
  player.addListener("positionChanged", () => {
    const snapshot = captureSnapshot();
    if (snapshot && savedSnapshot && isSaveDue(savedSnapshot, snapshot)) {
      void writeProgress();
    }
  });
  appLifecycle.addListener("enteredBackground", () => {
    if (player.getPlaybackState().isPlaying) {
      void writeProgress();
    }
  });
}
