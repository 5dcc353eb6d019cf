import type { LibraryBook, LibraryFilter } from "../../../models/LibraryBook";
import type { SqlExecutor } from "../../platform/Database";
import { selectFirstRow } from "../statements";

/** A position this close to a book's duration counts as its end. */
const END_TOLERANCE_SEC = 1;

const SELECT_LIBRARY_BOOKS = `
  SELECT books.*,
    CASE
      WHEN finishedAt IS NOT NULL THEN 'finished'
      WHEN progress.positionSec > 0 THEN 'started'
      ELSE 'notStarted'
    END AS status,
    COALESCE(progress.positionSec, 0) AS positionSec,
    progress.chapterId AS chapterId,
    (SELECT MAX("index") FROM chapters WHERE bookId = books.id) + 1 AS chapterCount
  FROM books LEFT JOIN progress ON progress.bookId = books.id`;

/** Last played first; a book that was never played counts from when it was added. A `limit` of -1 means all. */
export function listLibraryBooks(
  executor: SqlExecutor,
  filter: LibraryFilter,
  { offset, limit } = { offset: 0, limit: -1 },
): Promise<LibraryBook[]> {
  return executor.executeSql(
    `${SELECT_LIBRARY_BOOKS}
     WHERE ? IN ('all', status)
     ORDER BY COALESCE(lastPlayedAt, createdAt) DESC, books.rowid
     LIMIT ? OFFSET ?`,
    [filter, limit, offset],
  );
}

export function findLibraryBook(
  executor: SqlExecutor,
  bookId: string,
): Promise<LibraryBook | null> {
  return selectFirstRow(executor, `${SELECT_LIBRARY_BOOKS} WHERE id = ?`, [
    bookId,
  ]);
}

export async function hasBooks(executor: SqlExecutor): Promise<boolean> {
  return (
    (await selectFirstRow(executor, "SELECT id FROM books LIMIT 1")) !== null
  );
}

export async function listBookIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.executeSql<{ id: string }>(
    "SELECT id FROM books",
  );
  return rows.map(({ id }) => id);
}

/** Deletes the book's progress if it is at the end of the book. */
export async function deleteProgressAtEnd(
  executor: SqlExecutor,
  bookId: string,
): Promise<void> {
  await executor.executeSql(
    `DELETE FROM progress WHERE bookId = ? AND positionSec >=
       (SELECT durationSec FROM books WHERE id = bookId) - ${END_TOLERANCE_SEC}`,
    [bookId],
  );
}
