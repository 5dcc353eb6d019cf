import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { playbackStateAtom } from "../atoms/playerAtoms";

/** A few words on why playback stopped, or null when the listener expects the stop. */
export function useStopSummary(): string | null {
  const { t } = useTranslation("player");
  const { stopReason } = useAtomValue(playbackStateAtom);

  switch (stopReason) {
    case null:
    case "user":
    case "timer":
    case "autoSleep":
    case "bookChanged":
      return null;
    default:
      return t(`stopSummary.${stopReason}`);
  }
}
