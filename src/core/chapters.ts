import type { Chapter } from "../models/Chapter";

/** Returns the last chapter that starts at or before `positionSec`. `chapters` must not be empty. */
export function findChapterAt(
  chapters: Chapter[],
  positionSec: number,
): Chapter {
  let lowIndex = 0;
  let highIndex = chapters.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (chapters[middleIndex].startSec <= positionSec) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return chapters[lowIndex];
}

export function getChapterEndSec(chapter: Chapter): number {
  return chapter.startSec + chapter.durationSec;
}

export function getBookEndSec(chapters: Chapter[]): number {
  return getChapterEndSec(chapters[chapters.length - 1]);
}

/** Returns the position of the same audio after the chapters' durations have changed. */
export function remapPosition(
  positionSec: number,
  previousChapters: Chapter[],
  chapters: Chapter[],
): number {
  const previousChapter = findChapterAt(previousChapters, positionSec);
  const { startSec, durationSec } = chapters[previousChapter.index];
  return (
    startSec + Math.min(positionSec - previousChapter.startSec, durationSec)
  );
}
