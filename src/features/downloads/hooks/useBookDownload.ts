import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { bookDownloadsAtom } from "../atoms/downloadAtoms";
import type { BookDownload } from "../services/DownloadService";

/** Null when the book has nothing left to download. Another book's progress causes no render. */
export function useBookDownload(bookId: string | null): BookDownload | null {
  return useAtomValue(
    useMemo(
      () =>
        atom((get) =>
          bookId === null ? null : (get(bookDownloadsAtom).get(bookId) ?? null),
        ),
      [bookId],
    ),
  );
}
