import { listRecentNights } from "../../../core/database/repositories/nightHistoryRepository";
import { computeSum, findMedian } from "../../../core/math";
import type { SqlExecutor } from "../../../core/platform/Database";
import { MS_PER_MINUTE } from "../../../core/time/constants";
import type { Night } from "../../../models/Night";

const RECENT_NIGHT_COUNT = 7;

/** The medians are null when none of the nights has an onset. */
export interface RecentNightsSummary {
  nightCount: number;
  medianListenedBeforeOnsetSec: number | null;
  /** A local time of day. Format it with a UTC offset of 0. */
  medianOnsetTimeMs: number | null;
  totalListenedSec: number;
}

/** Counts from the local midnight that starts `nightDate`, so 00:10 sorts after 23:50. */
function getOnsetTimeMs({
  sleepOnsetAt,
  utcOffsetMin,
  nightDate,
}: Night): number | null {
  return sleepOnsetAt === null
    ? null
    : Date.parse(sleepOnsetAt) +
        utcOffsetMin * MS_PER_MINUTE -
        Date.parse(nightDate);
}

/** Summarizes the last 7 nights, without naps. */
export async function summarizeRecentNights(
  executor: SqlExecutor,
): Promise<RecentNightsSummary> {
  const nights = await listRecentNights(executor, RECENT_NIGHT_COUNT);
  return {
    nightCount: nights.length,
    medianListenedBeforeOnsetSec: findMedian(
      nights.map((night) => night.listenedBeforeOnsetSec),
    ),
    medianOnsetTimeMs: findMedian(nights.map(getOnsetTimeMs)),
    totalListenedSec: computeSum(nights.map((night) => night.listenedSec)),
  };
}
