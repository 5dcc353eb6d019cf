import { useAtomValue } from "jotai";

import { loadedBookAtom } from "../../player/atoms/playerAtoms";
import type { PositionSpan } from "../../player/components/ChapterScrubber";
import { eveningCardOfferAtom } from "../atoms/rewindAtoms";

/** The part of the loaded book that played after the onset, while the Player offers the rewind. */
export function usePostOnsetSpan(): PositionSpan | null {
  const offer = useAtomValue(eveningCardOfferAtom);
  const loadedBookId = useAtomValue(loadedBookAtom)?.book.id;
  if (
    !offer ||
    offer.night.bookId !== loadedBookId ||
    offer.night.pausedPositionSec === null
  ) {
    return null;
  }
  return { startSec: offer.positionSec, endSec: offer.night.pausedPositionSec };
}
