import type { Book, BookSource } from "../../../models/Book";
import type { SqlExecutor } from "../../platform/Database";
import { selectFirstRow } from "../statements";

/** Returns the id of the library's copy of a catalog book, or null. */
export async function findLibraryBookId(
  executor: SqlExecutor,
  source: BookSource,
  sourceId: string,
): Promise<string | null> {
  const row = await selectFirstRow<{ id: string }>(
    executor,
    "SELECT id FROM books WHERE source = ? AND sourceId = ?",
    [source, sourceId],
  );
  return row?.id ?? null;
}

/** The library's books that came from the catalog. */
export function listCatalogBooks(
  executor: SqlExecutor,
): Promise<Pick<Book, "id" | "source" | "sourceId">[]> {
  return executor.executeSql(
    "SELECT id, source, sourceId FROM books WHERE source IN ('librivox', 'archive')",
  );
}
