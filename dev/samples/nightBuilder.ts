import { insertHeartRateSamples } from "../../src/core/database/repositories/heartRateRepository";
import { insertNights } from "../../src/core/database/repositories/nightRepository";
import {
  insertNightPauses,
  saveListeningSegments,
} from "../../src/core/database/repositories/nightTimelineRepository";
import { computeSum } from "../../src/core/math";
import type { Clock } from "../../src/core/platform/Clock";
import type { SqlExecutor } from "../../src/core/platform/Database";
import {
  MS_PER_MINUTE,
  SECONDS_PER_MINUTE,
} from "../../src/core/time/constants";
import { formatTimestamp } from "../../src/core/time/timestamps";
import {
  createNight,
  type NightRecording,
} from "../../src/features/sleep/services/lifecycle/nightOpening";
import { findPositionAt } from "../../src/features/sleep/services/listeningSegments";
import { getNightPeriod } from "../../src/features/sleep/services/nightSchedule";
import type { NightPause } from "../../src/models/NightPause";
import type { FeedSample } from "../fakes/fakeHeartRateSource";

/** Minutes since the start of the night. A session without `onsetMin` ends by timer. */
interface Session {
  startMin: number;
  onsetMin?: number;
  pauseMin: number;
}

export interface NightOptions {
  startMs: number;
  bookId: string;
  startPositionSec: number;
  sessions: Session[];
  feed: FeedSample[];
  isOfferOpen?: boolean;
}

interface CompleteNight extends NightRecording {
  pauses: NightPause[];
}

/** Builds a night that has ended. */
export function buildNight(
  clock: Clock,
  {
    startMs,
    bookId,
    startPositionSec,
    sessions,
    feed,
    isOfferOpen,
  }: NightOptions,
): CompleteNight {
  const night = createNight(getNightPeriod(clock, startMs), startMs, bookId);
  const getTimestamp = (elapsedMin: number): string =>
    formatTimestamp(startMs + Math.round(elapsedMin * MS_PER_MINUTE));

  const segments = sessions.map(({ startMin, pauseMin }, index) => {
    const listenedMin = computeSum(
      sessions
        .slice(0, index)
        .map((session) => session.pauseMin - session.startMin),
    );
    return {
      nightId: night.id,
      index,
      bookId,
      startedAt: getTimestamp(startMin),
      endedAt: getTimestamp(pauseMin),
      startPositionSec: startPositionSec + listenedMin * SECONDS_PER_MINUTE,
      speed: 1,
    };
  });
  const pauses = sessions.map(({ onsetMin, pauseMin }): NightPause => ({
    nightId: night.id,
    at: getTimestamp(pauseMin),
    reason: onsetMin === undefined ? "timer" : "autoSleep",
    sleepOnsetAt: onsetMin === undefined ? null : getTimestamp(onsetMin),
  }));
  const findPositionSec = (at: string | null): number | null =>
    at === null
      ? null
      : (findPositionAt(segments, Date.parse(at))?.positionSec ?? null);
  const [{ sleepOnsetAt }] = pauses;
  const lastPause = pauses[pauses.length - 1];

  return {
    night: {
      ...night,
      state: "ended",
      endedAt: lastPause.at,
      sleepOnsetAt,
      sleepOnsetPositionSec: findPositionSec(sleepOnsetAt),
      pausedAt: lastPause.at,
      pausedPositionSec: findPositionSec(lastPause.at),
      pauseReason: lastPause.reason,
      ...(sleepOnsetAt !== null && {
        rewindOfferState: isOfferOpen ? "offered" : "dismissed",
      }),
    },
    segments,
    pauses,
    samples: feed.map(({ elapsedSec, bpm }) => ({
      at: getTimestamp(elapsedSec / SECONDS_PER_MINUTE),
      bpm,
    })),
  };
}

export async function insertCompleteNight(
  transaction: SqlExecutor,
  { night, segments, pauses, samples }: CompleteNight,
): Promise<void> {
  await insertNights(transaction, [night]);
  await saveListeningSegments(transaction, segments);
  await insertNightPauses(transaction, pauses);
  await insertHeartRateSamples(transaction, night.id, samples);
}
