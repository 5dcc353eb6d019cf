import type { Chapter } from "../../../models/Chapter";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows } from "../statements";

type ChapterRow = Omit<Chapter, "isAvailable"> & { isAvailable: number };

function parseChapterRow(row: ChapterRow): Chapter {
  return { ...row, isAvailable: row.isAvailable === 1 };
}

export function insertChapters(
  executor: SqlExecutor,
  chapters: Chapter[],
): Promise<void> {
  return insertRows(executor, "chapters", chapters);
}

export async function listChapters(
  executor: SqlExecutor,
  bookId: string,
): Promise<Chapter[]> {
  const rows = await executor.executeSql<ChapterRow>(
    'SELECT * FROM chapters WHERE bookId = ? ORDER BY "index"',
    [bookId],
  );
  return rows.map(parseChapterRow);
}

export async function listChapterPage(
  executor: SqlExecutor,
  bookId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<Chapter[]> {
  const rows = await executor.executeSql<ChapterRow>(
    'SELECT * FROM chapters WHERE bookId = ? AND "index" >= ? ORDER BY "index" LIMIT ?',
    [bookId, offset, limit],
  );
  return rows.map(parseChapterRow);
}
