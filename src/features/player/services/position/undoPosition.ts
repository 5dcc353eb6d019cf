import { remapPosition } from "../../../../core/chapters";
import { listChapters } from "../../../../core/database/repositories/chapterRepository";
import type { SqlExecutor } from "../../../../core/platform/Database";
import type { BookWithChapters } from "../../../../models/Book";

/**
 * Converts `originSec` from the timeline of `chapters` to the stored one, which a download may
 * have shifted since. Null when the book was deleted.
 */
export async function findUndoPositionSec(
  executor: SqlExecutor,
  { book, chapters }: BookWithChapters,
  originSec: number,
): Promise<number | null> {
  const storedChapters = await listChapters(executor, book.id);
  return storedChapters.length > 0
    ? remapPosition(originSec, chapters, storedChapters)
    : null;
}
