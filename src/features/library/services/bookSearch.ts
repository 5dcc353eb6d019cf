import type { Book } from "../../../models/Book";

/** Letters whose accent Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  ς: "σ",
};

/** Removes case, accents and apostrophes. SQLite's LIKE folds only ASCII, so search runs here. */
function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a function that finds the books whose title or author contains every word of its query. */
export function createBookSearch<Entry extends Pick<Book, "title" | "author">>(
  books: Entry[],
): (query: string) => Entry[] {
  const texts = books.map(({ title, author }) =>
    foldText(`${title} ${author}`),
  );
  return (query) => {
    const words = foldText(query).split(/\s+/);
    return books.filter((_book, index) =>
      words.every((word) => texts[index].includes(word)),
    );
  };
}
