import { atom } from "jotai";

/** While it is above 0, the screen behind the sheets is hidden from screen readers. */
export const openSheetCountAtom = atom(0);
