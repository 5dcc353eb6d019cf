import type { Progress } from "../../../models/Progress";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows, selectFirstRow } from "../statements";

export function saveProgress(
  executor: SqlExecutor,
  progress: Progress,
): Promise<void> {
  return insertRows(executor, "progress", [progress], "REPLACE");
}

export function findProgress(
  executor: SqlExecutor,
  bookId: string,
): Promise<Progress | null> {
  return selectFirstRow(executor, "SELECT * FROM progress WHERE bookId = ?", [
    bookId,
  ]);
}

/** REPLACE gives each saved row the highest rowid, so the order holds when the clock is changed. */
export function findLatestProgress(
  executor: SqlExecutor,
): Promise<Progress | null> {
  return selectFirstRow(
    executor,
    "SELECT * FROM progress ORDER BY rowid DESC LIMIT 1",
  );
}
