import { atom } from "jotai";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import {
  activeNightAtom,
  isSignalWeakAtom,
  nightBlockerAtom,
} from "../../sleep/atoms/nightAtoms";

/** The key of the line under "Start night": what blocks auto-pause, or else the night's state. */
export const nightHintAtom = atom((get) => {
  const nightState = get(activeNightAtom)?.state;
  const blocker = nightState ? null : get(nightBlockerAtom);
  const watchStatus = get(watchStatusAtom);

  if (blocker !== null && blocker !== "noWatch") {
    return blocker;
  }
  if (nightState === "paused" || nightState === "asleepDetected") {
    return nightState;
  }
  if (watchStatus !== "connected") {
    return watchStatus;
  }
  return nightState && get(isSignalWeakAtom) ? "weakSignal" : "ready";
});
