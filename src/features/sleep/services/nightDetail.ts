import { findBookWithChapters } from "../../../core/database/repositories/bookRepository";
import { listHeartRateMeans } from "../../../core/database/repositories/heartRateRepository";
import { findNightHistoryEntry } from "../../../core/database/repositories/nightHistoryRepository";
import {
  listListeningSegments,
  listNightPauses,
} from "../../../core/database/repositories/nightTimelineRepository";
import type { SqlExecutor } from "../../../core/platform/Database";
import type { HeartRateSample } from "../../../core/platform/HeartRateSource";
import { MS_PER_SECOND } from "../../../core/time/constants";
import type { BookWithChapters } from "../../../models/Book";
import type { ListeningSegment } from "../../../models/ListeningSegment";
import type { NightHistoryEntry } from "../../../models/Night";
import type { NightPause } from "../../../models/NightPause";

const MIN_MEAN_INTERVAL_SEC = 30;
/** The number of heart-rate means between the start of a long night and the end of its playback. */
const TARGET_MEAN_COUNT = 120;

export interface NightDetail {
  night: NightHistoryEntry;
  /** Null when the book was deleted. */
  book: BookWithChapters | null;
  segments: ListeningSegment[];
  pauses: NightPause[];
  /** One mean per `meanIntervalSec`, in order. An interval without a sample has no entry. */
  heartRateMeans: HeartRateSample[];
  meanIntervalSec: number;
}

/** Reads what Night detail and the Morning Summary show. Null when the night was deleted. */
export async function findNightDetail(
  executor: SqlExecutor,
  nightId: string,
): Promise<NightDetail | null> {
  const night = await findNightHistoryEntry(executor, nightId);
  if (!night) {
    return null;
  }
  const segments = await listListeningSegments(executor, nightId);
  const durationMs =
    Date.parse(segments.at(-1)?.endedAt ?? night.startedAt) -
    Date.parse(night.startedAt);
  const meanIntervalSec = Math.max(
    MIN_MEAN_INTERVAL_SEC,
    Math.ceil(durationMs / MS_PER_SECOND / TARGET_MEAN_COUNT),
  );
  return {
    night,
    book: await findBookWithChapters(executor, night.bookId),
    segments,
    pauses: await listNightPauses(executor, nightId),
    heartRateMeans: await listHeartRateMeans(
      executor,
      nightId,
      meanIntervalSec,
    ),
    meanIntervalSec,
  };
}
