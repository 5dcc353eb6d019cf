import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import {
  loadedBookAtom,
  playbackStateAtom,
} from "../../player/atoms/playerAtoms";
import type { LibraryService } from "../services/LibraryService";

export const libraryServiceAtom =
  createServiceAtom<LibraryService>("LibraryService");

/** The book of the Continue card: the loaded one, until it is finished. */
export const resumableBookAtom = atom((get) =>
  get(playbackStateAtom).stopReason === "finished" ? null : get(loadedBookAtom),
);
