import type { Chapter } from "../../../models/Chapter";
import type { TimelineChange } from "../../../models/TimelineChange";
import { getBookEndSec } from "../../chapters";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows } from "../statements";
import { updateBook } from "./bookRepository";

/** A column of positions, limited to the rows whose rowid is above `afterRowId`. */
export interface PositionColumn {
  table: string;
  column: string;
  afterRowId?: number;
}

/** Rows that are inserted with the player's position and never saved again. */
const INSERT_ONLY_COLUMNS: PositionColumn[] = [
  { table: "bookmarks", column: "positionSec" },
  { table: "positionHistory", column: "positionSec" },
];

/** Every column that holds a position in the book named by its row's `bookId`. */
export const POSITION_COLUMNS: PositionColumn[] = [
  ...INSERT_ONLY_COLUMNS,
  { table: "progress", column: "positionSec" },
  { table: "nights", column: "sleepOnsetPositionSec" },
  { table: "nights", column: "pausedPositionSec" },
  { table: "nights", column: "rewindPrevPositionSec" },
  { table: "listeningSegments", column: "startPositionSec" },
];

export async function remapPositionColumns(
  transaction: SqlExecutor,
  columns: PositionColumn[],
  { bookId, mapPosition }: TimelineChange,
): Promise<void> {
  for (const { table, column, afterRowId = 0 } of columns) {
    const rows = await transaction.executeSql<{
      positionRowId: number;
      positionSec: number;
    }>(
      `SELECT rowid AS positionRowId, ${column} AS positionSec FROM ${table}
       WHERE bookId = ? AND rowid > ? AND ${column} IS NOT NULL`,
      [bookId, afterRowId],
    );
    for (const { positionRowId, positionSec } of rows) {
      const mappedPositionSec = mapPosition(positionSec);
      if (mappedPositionSec !== positionSec) {
        await transaction.executeSql(
          `UPDATE ${table} SET ${column} = ? WHERE rowid = ?`,
          [mappedPositionSec, positionRowId],
        );
      }
    }
  }
}

/** Replaces the book's chapters, and moves every stored position so that it keeps its audio. */
export async function saveTimeline(
  transaction: SqlExecutor,
  chapters: Chapter[],
  change: TimelineChange,
): Promise<void> {
  await insertRows(transaction, "chapters", chapters, "REPLACE");
  await updateBook(transaction, change.bookId, {
    durationSec: getBookEndSec(chapters),
  });
  await remapPositionColumns(transaction, POSITION_COLUMNS, change);
}

/** Returns the insert-only columns, limited to the rows that are inserted after this call. */
export async function selectFutureRows(
  executor: SqlExecutor,
): Promise<PositionColumn[]> {
  const columns: PositionColumn[] = [];
  for (const column of INSERT_ONLY_COLUMNS) {
    const [{ afterRowId }] = await executor.executeSql<{ afterRowId: number }>(
      `SELECT IFNULL(MAX(rowid), 0) AS afterRowId FROM ${column.table}`,
    );
    columns.push({ ...column, afterRowId });
  }
  return columns;
}
