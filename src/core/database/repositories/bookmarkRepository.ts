import type { Bookmark } from "../../../models/Bookmark";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows, updateRow } from "../statements";

export function insertBookmark(
  executor: SqlExecutor,
  bookmark: Bookmark,
): Promise<void> {
  return insertRows(executor, "bookmarks", [bookmark]);
}

export function listBookmarks(
  executor: SqlExecutor,
  bookId: string,
): Promise<Bookmark[]> {
  return executor.executeSql(
    "SELECT * FROM bookmarks WHERE bookId = ? ORDER BY positionSec",
    [bookId],
  );
}

export function updateBookmarkNote(
  executor: SqlExecutor,
  bookmarkId: string,
  note: string,
): Promise<void> {
  return updateRow(executor, "bookmarks", bookmarkId, { note });
}

export async function deleteBookmark(
  executor: SqlExecutor,
  bookmarkId: string,
): Promise<void> {
  await executor.executeSql("DELETE FROM bookmarks WHERE id = ?", [bookmarkId]);
}
