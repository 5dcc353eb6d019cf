import type { Book, BookWithChapters } from "../../../models/Book";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows, selectFirstRow, updateRow } from "../statements";
import { insertChapters, listChapters } from "./chapterRepository";

export async function insertBook(
  transaction: SqlExecutor,
  { book, chapters }: BookWithChapters,
): Promise<void> {
  await insertRows(transaction, "books", [book]);
  await insertChapters(transaction, chapters);
}

export function findBook(
  executor: SqlExecutor,
  bookId: string,
): Promise<Book | null> {
  return selectFirstRow(executor, "SELECT * FROM books WHERE id = ?", [bookId]);
}

export async function findBookWithChapters(
  executor: SqlExecutor,
  bookId: string,
): Promise<BookWithChapters | null> {
  const book = await findBook(executor, bookId);
  return book && { book, chapters: await listChapters(executor, bookId) };
}

export function updateBook(
  executor: SqlExecutor,
  bookId: string,
  changes: Partial<Omit<Book, "id">>,
): Promise<void> {
  return updateRow(executor, "books", bookId, changes);
}

/** Cascades to the book's chapters, progress, bookmarks, position history and download jobs. */
export async function deleteBook(
  executor: SqlExecutor,
  bookId: string,
): Promise<void> {
  await executor.executeSql("DELETE FROM books WHERE id = ?", [bookId]);
}
