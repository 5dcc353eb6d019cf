import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { findChapterAt } from "../../../../core/chapters";
import type { ServiceContext } from "../../../../core/ServiceContext";
import type { Chapter } from "../../../../models/Chapter";
import { displayedPositionSecAtom } from "../../atoms/playerAtoms";
import type { PlayerService } from "../PlayerService";

const STATE_EVENTS = [
  "started",
  "stopped",
  "seeked",
  "speedChanged",
  "bookChanged",
] as const;

/** Keeps the app's screens and the lock screen up to date. */
export function startPositionPublishing(
  { platform, store }: ServiceContext,
  player: PlayerService,
): void {
  const { appLifecycle, audioSession, fileSystem } = platform;
  let publishedChapter: Chapter | null = null;

  function findCurrentChapter(): Chapter | null {
    const loadedBook = player.getLoadedBook();
    return (
      loadedBook && findChapterAt(loadedBook.chapters, player.getPositionSec())
    );
  }

  function publishPosition(): void {
    store.set(displayedPositionSecAtom, player.getPositionSec());
  }

  /** The system advances the lock screen's position by itself, from the speed. */
  function publishNowPlaying(): void {
    const book = player.getLoadedBook()?.book;
    publishedChapter = findCurrentChapter();
    if (!book || !publishedChapter) {
      return;
    }
    audioSession.updateNowPlaying({
      bookTitle: book.title,
      author: book.author,
      coverUri: book.coverPath && fileSystem.getFileUri(book.coverPath),
      chapterTitle: publishedChapter.title,
      chapterDurationSec: publishedChapter.durationSec,
      chapterPositionSec: player.getPositionSec() - publishedChapter.startSec,
      speed: player.getSpeed(),
      skipSec: store.get(userSettingsAtom).skipSec,
      isPlaying: player.getPlaybackState().isPlaying,
    });
  }

  for (const eventName of STATE_EVENTS) {
    player.addListener(eventName, publishPosition);
    player.addListener(eventName, publishNowPlaying);
  }
  player.addListener("positionChanged", () => {
    const hasSecondChanged =
      Math.floor(player.getPositionSec()) !==
      Math.floor(store.get(displayedPositionSecAtom));
    if (hasSecondChanged && appLifecycle.isInForeground()) {
      publishPosition();
    }
    if (findCurrentChapter() !== publishedChapter) {
      publishNowPlaying();
    }
  });
  appLifecycle.addListener("enteredForeground", publishPosition);
  store.sub(userSettingsAtom, publishNowPlaying);
}
