import { v4 as generateUuid } from "uuid";

import { listHeartRateSamples } from "../../../../core/database/repositories/heartRateRepository";
import {
  dismissOtherOffers,
  findNightByDate,
  insertNights,
  type NightChanges,
  updateNight,
} from "../../../../core/database/repositories/nightRepository";
import { listListeningSegments } from "../../../../core/database/repositories/nightTimelineRepository";
import type { SqlExecutor } from "../../../../core/platform/Database";
import type { HeartRateSample } from "../../../../core/platform/HeartRateSource";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { ListeningSegment } from "../../../../models/ListeningSegment";
import type { Night } from "../../../../models/Night";
import type { NightPeriod } from "../nightSchedule";

/** A night with everything needed to continue it. */
export interface NightRecording {
  night: Night;
  samples: HeartRateSample[];
  segments: ListeningSegment[];
}

export function createNight(
  period: NightPeriod,
  startMs: number,
  bookId: string,
): Night {
  return {
    ...period,
    id: generateUuid(),
    state: "listening",
    startedAt: formatTimestamp(startMs),
    endedAt: null,
    bookId,
    sleepOnsetAt: null,
    sleepOnsetPositionSec: null,
    pausedAt: null,
    pausedPositionSec: null,
    pauseReason: null,
    rewindOfferState: "none",
    rewindPrevPositionSec: null,
    summaryShownInState: null,
  };
}

/** The changes that continue `night` with `bookId` playing. */
export function getResumingChanges(night: Night, bookId: string): NightChanges {
  return {
    state: "listening",
    endedAt: null,
    ...(night.sleepOnsetAt === null && { bookId }),
  };
}

export async function readNightRecording(
  executor: SqlExecutor,
  night: Night,
): Promise<NightRecording> {
  return {
    night,
    samples: await listHeartRateSamples(executor, night.id),
    segments: await listListeningSegments(executor, night.id),
  };
}

/** Stores `newNight`, or reopens the night that has its date. The offers of other nights expire. */
export async function openNight(
  transaction: SqlExecutor,
  newNight: Night,
): Promise<NightRecording> {
  const storedNight =
    newNight.kind === "night"
      ? await findNightByDate(transaction, newNight.nightDate)
      : null;
  await dismissOtherOffers(transaction, (storedNight ?? newNight).id);

  if (!storedNight) {
    await insertNights(transaction, [newNight]);
    return { night: newNight, samples: [], segments: [] };
  }
  const changes = getResumingChanges(storedNight, newNight.bookId);
  // The clock was set back.
  if (newNight.startedAt < storedNight.startedAt) {
    changes.startedAt = newNight.startedAt;
  }
  await updateNight(transaction, storedNight.id, changes);
  return readNightRecording(transaction, { ...storedNight, ...changes });
}
