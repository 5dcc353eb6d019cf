import { findChapterAt, getBookEndSec } from "../../../core/chapters";
import type { Chapter } from "../../../models/Chapter";
import type { PlayerService } from "./PlayerService";

/** Further into a chapter, "previous" returns to that chapter's own start. */
const RESTART_THRESHOLD_SEC = 5;

/**
 * The next chapter's `startSec`, or the end of the book. A chapter's start plus its duration
 * may round to just before the next chapter.
 */
export function getNextChapterStartSec(
  chapters: Chapter[],
  positionSec: number,
): number {
  const { index } = findChapterAt(chapters, positionSec);
  return chapters.at(index + 1)?.startSec ?? getBookEndSec(chapters);
}

export function getPreviousChapterStartSec(
  chapters: Chapter[],
  positionSec: number,
): number {
  const { index, startSec } = findChapterAt(chapters, positionSec);
  return index === 0 || positionSec - startSec > RESTART_THRESHOLD_SEC
    ? startSec
    : chapters[index - 1].startSec;
}

export async function playNextChapter(player: PlayerService): Promise<void> {
  const loadedBook = player.getLoadedBook();
  if (loadedBook) {
    await player.playBook(
      loadedBook.book.id,
      getNextChapterStartSec(loadedBook.chapters, player.getPositionSec()),
    );
  }
}

export async function restartBook(player: PlayerService): Promise<void> {
  const loadedBook = player.getLoadedBook();
  if (loadedBook) {
    await player.restorePosition(loadedBook.book.id, 0);
    await player.startPlayback();
  }
}
