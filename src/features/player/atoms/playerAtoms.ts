import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { findChapterAt } from "../../../core/chapters";
import type { AudioRoute } from "../../../core/platform/AudioSession";
import type { BookWithChapters } from "../../../models/Book";
import type { Chapter } from "../../../models/Chapter";
import type { PlaybackState, PlayerService } from "../services/PlayerService";

export const playerServiceAtom =
  createServiceAtom<PlayerService>("PlayerService");

export const loadedBookAtom = atom<BookWithChapters | null>(null);

export const playbackStateAtom = atom<PlaybackState>({
  isPlaying: false,
  stopReason: null,
});

/**
 * For display only: it changes once per second of the book and holds while playback advances
 * in the background. Services call `PlayerService.getPositionSec`.
 */
export const displayedPositionSecAtom = atom(0);

export const currentChapterAtom = atom<Chapter | null>((get) => {
  const loadedBook = get(loadedBookAtom);
  return (
    loadedBook &&
    findChapterAt(loadedBook.chapters, get(displayedPositionSecAtom))
  );
});

export const speedAtom = atom<number>(
  (get) =>
    get(loadedBookAtom)?.book.speed ?? get(userSettingsAtom).defaultSpeed,
);

export const audioRouteAtom = atom<AudioRoute>({ type: "phone", name: "" });
