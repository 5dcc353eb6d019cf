import type { SqlExecutor } from "../../platform/Database";
import type { HeartRateSample } from "../../platform/HeartRateSource";
import { insertRows } from "../statements";

/** Ignores a sample whose timestamp is already stored. */
export function insertHeartRateSamples(
  executor: SqlExecutor,
  nightId: string,
  samples: HeartRateSample[],
): Promise<void> {
  return insertRows(
    executor,
    "heartRateSamples",
    samples.map(({ at, bpm }) => ({ nightId, at, bpm })),
    "IGNORE",
  );
}

export function listHeartRateSamples(
  executor: SqlExecutor,
  nightId: string,
): Promise<HeartRateSample[]> {
  return executor.executeSql(
    "SELECT at, bpm FROM heartRateSamples WHERE nightId = ? ORDER BY at",
    [nightId],
  );
}

/** Returns the mean of each interval that holds a sample, with the timestamp of its first sample. */
export function listHeartRateMeans(
  executor: SqlExecutor,
  nightId: string,
  intervalSec: number,
): Promise<HeartRateSample[]> {
  return executor.executeSql(
    `SELECT MIN(at) AS at, AVG(bpm) AS bpm FROM heartRateSamples WHERE nightId = ?
     GROUP BY CAST(strftime('%s', at) / ? AS INTEGER) ORDER BY 1`,
    [nightId, intervalSec],
  );
}
