import { useEffect, useState } from "react";

export const MIN_KEYWORD_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 300;

interface SearchKeyword {
  /** Null while the listener browses. */
  keyword: string | null;
  isTooShort: boolean;
}

/** Follows `searchText` after a pause in typing. An emptied field applies at once. */
export function useSearchKeyword(searchText: string): SearchKeyword {
  const text = searchText.trim();
  const [debouncedText, setDebouncedText] = useState(text);

  useEffect(() => {
    const timeout = setTimeout(
      () => setDebouncedText(text),
      text === "" ? 0 : SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timeout);
  }, [text]);

  // The server counts code points, not UTF-16 code units.
  const isLongEnough = [...debouncedText].length >= MIN_KEYWORD_LENGTH;
  return {
    keyword: isLongEnough ? debouncedText : null,
    isTooShort: !isLongEnough && debouncedText !== "",
  };
}
