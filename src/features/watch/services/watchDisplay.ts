import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { findChapterAt } from "../../../core/chapters";
import type { ServiceContext, Store } from "../../../core/ServiceContext";
import { MS_PER_MINUTE } from "../../../core/time/constants";
import type { WatchDisplay, WatchPlayback } from "../../../core/watch/messages";
import { MIN_VOLUME_DB } from "../../../models/Settings";
import type {
  PlayerService,
  StopReason,
} from "../../player/services/PlayerService";
import { activeNightAtom } from "../../sleep/atoms/nightAtoms";
import { sleepTimerAtom } from "../../timer/atoms/timerAtoms";
import { getRemainingMs } from "../../timer/services/timerRules";

const ATTENTION_REASONS: (StopReason | null)[] = [
  "speakerLost",
  "waitingForDownload",
  "fileError",
  "outputUnavailable",
  "finished",
];

function getPlayback(
  store: Store,
  player: PlayerService,
): WatchPlayback | null {
  const loadedBook = player.getLoadedBook();
  if (!loadedBook) {
    return null;
  }
  const { isPlaying, stopReason } = player.getPlaybackState();
  const { skipSec, volumeDb } = store.get(userSettingsAtom);
  const chapter = findChapterAt(loadedBook.chapters, player.getPositionSec());
  return {
    bookTitle: loadedBook.book.title,
    chapterTitle: chapter.title,
    isPlaying,
    needsAttention: ATTENTION_REASONS.includes(stopReason),
    skipSec,
    volumePercent: Math.round(100 * (1 - volumeDb / MIN_VOLUME_DB)),
  };
}

/** An active night stays visible after the entitlement has expired. */
function getNightStatus(store: Store): WatchDisplay["night"] {
  const night = store.get(activeNightAtom);
  if (night) {
    return night.state === "paused" ? "paused" : "on";
  }
  return store.get(isPremiumAtom) ? "off" : "locked";
}

export function getWatchDisplay(
  { store, platform }: ServiceContext,
  player: PlayerService,
): WatchDisplay {
  const timer = store.get(sleepTimerAtom);
  const timeMs = platform.clock.getTimeMs();
  return {
    playback: getPlayback(store, player),
    night: getNightStatus(store),
    timerRemainingMin:
      timer && Math.ceil(getRemainingMs(timer, timeMs) / MS_PER_MINUTE),
  };
}
