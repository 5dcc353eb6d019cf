import { atom } from "jotai";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { createServiceAtom } from "../../../atoms/serviceAtoms";
import type { HeartRateSample } from "../../../core/platform/HeartRateSource";
import type { Night } from "../../../models/Night";
import {
  loadedBookAtom,
  playbackStateAtom,
} from "../../player/atoms/playerAtoms";
import type { NightBlocker, NightService } from "../services/NightService";

export const nightServiceAtom = createServiceAtom<NightService>("NightService");

/** The night that was started last. No other can be active or have an open offer. */
export const latestNightAtom = atom<Night | null>(null);

/** The night that has not ended, whether it is playing or paused. */
export const activeNightAtom = atom<Night | null>((get) => {
  const night = get(latestNightAtom);
  return night?.state === "ended" ? null : night;
});

/** An unreachable watch does not block a night, because it starts measuring once it is in range. */
export const nightBlockerAtom = atom<NightBlocker | null>((get) => {
  const watchStatus = get(watchStatusAtom);
  if (!get(isPremiumAtom)) {
    return "premiumRequired";
  }
  if (watchStatus === "notPaired" || watchStatus === "appNotInstalled") {
    return "noWatch";
  }
  if (watchStatus === "permissionDenied") {
    return "permissionDenied";
  }
  if (!get(loadedBookAtom)) {
    return "noBook";
  }
  return get(playbackStateAtom).stopReason === "finished"
    ? "bookFinished"
    : null;
});

/** For display only: the active night's last 30 minutes, oldest first. It holds in the background. */
export const recentHeartRateAtom = atom<HeartRateSample[]>([]);

export const lastHeartRateAtom = atom<HeartRateSample | null>(
  (get) => get(recentHeartRateAtom).at(-1) ?? null,
);

/** Whether the watch is measuring but sends too few samples for a decision. */
export const isSignalWeakAtom = atom(false);
