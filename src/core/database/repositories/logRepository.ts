import type { LogEntry } from "../../../models/LogEntry";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows } from "../statements";

export const MAX_LOG_ENTRY_COUNT = 500;

/** Adds `entry` and drops the entries beyond the newest MAX_LOG_ENTRY_COUNT. */
export async function appendLogEntry(
  executor: SqlExecutor,
  entry: LogEntry,
): Promise<void> {
  await insertRows(executor, "logEntries", [entry]);
  await executor.executeSql(
    `DELETE FROM logEntries WHERE id <= (SELECT MAX(id) FROM logEntries) - ${MAX_LOG_ENTRY_COUNT}`,
  );
}

/** Newest first. */
export function listLogEntries(executor: SqlExecutor): Promise<LogEntry[]> {
  return executor.executeSql(
    "SELECT at, event, detail FROM logEntries ORDER BY id DESC",
  );
}

export async function deleteLogEntries(executor: SqlExecutor): Promise<void> {
  await executor.executeSql("DELETE FROM logEntries");
}
