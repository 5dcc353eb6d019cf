import type { BookSource } from "../../../models/Book";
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
