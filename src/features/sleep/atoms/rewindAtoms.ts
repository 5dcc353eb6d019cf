import { atom } from "jotai";

import { displayedMinuteMsAtom } from "../../../atoms/deviceAtoms";
import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { serviceContextAtom } from "../../../atoms/serviceAtoms";
import { findChapterAt } from "../../../core/chapters";
import type { BookWithChapters } from "../../../models/Book";
import { isEveningCardTime } from "../services/nightSchedule";
import type { RewindOffer } from "../services/NightService";
import { latestNightAtom } from "./nightAtoms";

export const offerBookIdAtom = atom<string | null>((get) => {
  const night = get(latestNightAtom);
  return night?.rewindOfferState === "offered" ? night.bookId : null;
});

/** The book of the open offer. Null when there is no offer or the book was deleted. */
export const offerBookAtom = atom<BookWithChapters | null>(null);

export const rewindOfferAtom = atom<RewindOffer | null>((get) => {
  const night = get(latestNightAtom);
  const offerBook = get(offerBookAtom);
  if (
    night?.rewindOfferState !== "offered" ||
    night.sleepOnsetPositionSec === null ||
    night.bookId !== offerBook?.book.id
  ) {
    return null;
  }
  const positionSec = night.sleepOnsetPositionSec;
  return {
    night,
    bookTitle: offerBook.book.title,
    positionSec,
    chapterNumber: findChapterAt(offerBook.chapters, positionSec).index + 1,
  };
});

/** The offer on the Player's card: from 18:00 to 03:00, and while its night is paused. */
export const eveningCardOfferAtom = atom<RewindOffer | null>((get) => {
  const offer = get(rewindOfferAtom);
  const { clock } = get(serviceContextAtom).platform;
  return offer?.night.state === "paused" ||
    isEveningCardTime(clock, get(displayedMinuteMsAtom))
    ? offer
    : null;
});

/** The night whose Morning Summary was due at the last launch or return to the foreground. */
export const pendingSummaryNightIdAtom = atom<string | null>(null);

/** The night whose Morning Summary should open now. */
export const dueSummaryNightIdAtom = atom<string | null>((get) =>
  get(isPremiumAtom) ? get(pendingSummaryNightIdAtom) : null,
);

/** Set when the reminder was pressed, and until the Player has opened. A press may precede the first render. */
export const isReminderPressPendingAtom = atom(false);
