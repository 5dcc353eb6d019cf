import { useQuery } from "@tanstack/react-query";

import type { CatalogBookId } from "../../../core/api/catalogApi";
import { listCatalogBooks } from "../../../core/database/repositories/catalogBookRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { useBookDownload } from "../../downloads/hooks/useBookDownload";
import type { BookDownload } from "../../downloads/services/DownloadService";

interface LibraryCopy {
  /** Null when the library does not hold the book. */
  bookId: string | null;
  /** Null when nothing is left to download. */
  download: BookDownload | null;
}

/** The library's copy of a catalog book. Every caller shares one database query. */
export function useLibraryCopy({ source, id }: CatalogBookId): LibraryCopy {
  const { database } = useServiceContext();
  const { data: bookId = null } = useQuery({
    queryKey: ["books", "fromCatalog"],
    queryFn: () => listCatalogBooks(database),
    select: (books) =>
      books.find((book) => book.source === source && book.sourceId === id)?.id,
    staleTime: Infinity,
  });
  return { bookId, download: useBookDownload(bookId) };
}
