import type { DownloadError, DownloadJob } from "../../../models/DownloadJob";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows, updateRow } from "../statements";

export function insertDownloadJobs(
  executor: SqlExecutor,
  jobs: DownloadJob[],
): Promise<void> {
  return insertRows(executor, "downloadJobs", jobs);
}

/** In the order they were inserted. */
export function listDownloadJobs(
  executor: SqlExecutor,
  bookId: string,
): Promise<DownloadJob[]> {
  return executor.executeSql(
    "SELECT * FROM downloadJobs WHERE bookId = ? ORDER BY rowid",
    [bookId],
  );
}

/** The books with a queued job or a failed section, oldest first. */
export async function listUnfinishedBookIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.executeSql<{ bookId: string }>(
    `SELECT bookId FROM downloadJobs INDEXED BY downloadJobsByState
     WHERE state IN ('queued', 'failed') AND (state = 'queued' OR chapterIndex IS NOT NULL)
     GROUP BY bookId ORDER BY MIN(rowid)`,
  );
  return rows.map(({ bookId }) => bookId);
}

export function updateDownloadJob(
  executor: SqlExecutor,
  jobId: string,
  changes: Partial<Pick<DownloadJob, "state" | "bytes" | "error">>,
): Promise<void> {
  return updateRow(executor, "downloadJobs", jobId, changes);
}

export async function failUnfinishedJobs(
  executor: SqlExecutor,
  bookId: string,
  error: DownloadError,
): Promise<void> {
  await executor.executeSql(
    "UPDATE downloadJobs SET state = 'failed', error = ? WHERE bookId = ? AND state != 'done'",
    [error, bookId],
  );
}

export async function requeueFailedJobs(
  executor: SqlExecutor,
  bookId: string,
): Promise<void> {
  await executor.executeSql(
    "UPDATE downloadJobs SET state = 'queued', error = NULL WHERE bookId = ? AND state = 'failed'",
    [bookId],
  );
}
