import type { PositionHistoryEntry } from "../../../models/PositionHistoryEntry";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows } from "../statements";

const MAX_ENTRIES_PER_BOOK = 100;

/** Adds `entry` and drops the book's entries beyond the newest MAX_ENTRIES_PER_BOOK. */
export async function appendPositionHistory(
  executor: SqlExecutor,
  entry: PositionHistoryEntry,
): Promise<void> {
  await insertRows(executor, "positionHistory", [entry]);
  await executor.executeSql(
    `DELETE FROM positionHistory WHERE rowid IN (
       SELECT rowid FROM positionHistory WHERE bookId = ?
       ORDER BY rowid DESC LIMIT -1 OFFSET ${MAX_ENTRIES_PER_BOOK}
     )`,
    [entry.bookId],
  );
}

/** Newest first. */
export function listPositionHistory(
  executor: SqlExecutor,
  bookId: string,
): Promise<PositionHistoryEntry[]> {
  return executor.executeSql(
    "SELECT * FROM positionHistory WHERE bookId = ? ORDER BY rowid DESC",
    [bookId],
  );
}
