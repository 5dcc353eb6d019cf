import { atom } from "jotai";

import type { WatchStatus } from "../core/platform/WatchConnection";
import { MS_PER_MINUTE } from "../core/time/constants";

/** For display only: it advances each second in the foreground and holds in the background. */
export const displayedTimeMsAtom = atom(0);

/** `displayedTimeMsAtom` rounded down to the minute, for components that need no more. */
export const displayedMinuteMsAtom = atom(
  (get) => Math.floor(get(displayedTimeMsAtom) / MS_PER_MINUTE) * MS_PER_MINUTE,
);

export const isOnlineAtom = atom(true);

export const watchStatusAtom = atom<WatchStatus>("notPaired");
