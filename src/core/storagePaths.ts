export const BOOKS_DIRECTORY = "books";

/** The directory that holds every file of a book, relative to app storage. */
export function getBookDirectory(bookId: string): string {
  return `${BOOKS_DIRECTORY}/${bookId}`;
}
