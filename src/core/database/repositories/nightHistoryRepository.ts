import type { Night, NightHistoryEntry } from "../../../models/Night";
import type { SqlExecutor } from "../../platform/Database";
import { MS_PER_DAY, MS_PER_SECOND } from "../../time/constants";
import { selectFirstRow } from "../statements";

/** The last entry of the previous page. */
export type NightHistoryCursor = Pick<Night, "startedAt" | "id">;

/** A subquery for the seconds in a night's segments, each counted up to the SQL expression `endExpression`. */
function buildListenedSecSql(endExpression: string): string {
  return `(
    SELECT ROUND(${MS_PER_DAY / MS_PER_SECOND} *
      TOTAL(MAX(0, julianday(${endExpression}) - julianday(segment.startedAt))))
    FROM listeningSegments AS segment WHERE segment.nightId = nights.id
  )`;
}

const SELECT_ENTRIES = `
  SELECT nights.*, books.title AS bookTitle,
    ${buildListenedSecSql("segment.endedAt")} AS listenedSec,
    CASE WHEN sleepOnsetAt IS NOT NULL
      THEN ${buildListenedSecSql("MIN(segment.endedAt, sleepOnsetAt)")}
    END AS listenedBeforeOnsetSec
  FROM nights LEFT JOIN books ON books.id = nights.bookId`;

/** Returns one page of nights and naps, newest first. Its cost is independent of the number of nights. */
export function listNightHistory(
  executor: SqlExecutor,
  pageSize: number,
  cursor: NightHistoryCursor | null = null,
): Promise<NightHistoryEntry[]> {
  return executor.executeSql(
    `${SELECT_ENTRIES}
     ${cursor ? "WHERE startedAt <= ? AND (startedAt < ? OR nights.id < ?)" : ""}
     ORDER BY startedAt DESC, nights.id DESC LIMIT ?`,
    cursor
      ? [cursor.startedAt, cursor.startedAt, cursor.id, pageSize]
      : [pageSize],
  );
}

/** Returns the last `nightCount` nights, newest first, without naps. */
export function listRecentNights(
  executor: SqlExecutor,
  nightCount: number,
): Promise<NightHistoryEntry[]> {
  return executor.executeSql(
    `${SELECT_ENTRIES} WHERE kind = 'night' ORDER BY nightDate DESC LIMIT ?`,
    [nightCount],
  );
}

export function findNightHistoryEntry(
  executor: SqlExecutor,
  nightId: string,
): Promise<NightHistoryEntry | null> {
  return selectFirstRow(executor, `${SELECT_ENTRIES} WHERE nights.id = ?`, [
    nightId,
  ]);
}
