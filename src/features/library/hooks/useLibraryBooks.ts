import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { listLibraryBooks } from "../../../core/database/repositories/libraryRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { LibraryBook, LibraryFilter } from "../../../models/LibraryBook";
import { createBookSearch } from "../services/bookSearch";
import {
  convertToSinglePage,
  type PagedRows,
  usePagedRows,
} from "./usePagedRows";

/** The books that pass `filter` and match `query`. Only a search reads every book, and only once. */
export function useLibraryBooks(
  filter: LibraryFilter,
  query: string,
): PagedRows<LibraryBook> {
  const { database } = useServiceContext();
  const pagedBooks = usePagedRows(["books", "pages", filter], (page) =>
    listLibraryBooks(database, filter, page),
  );
  const {
    data: searchBooks,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["books", "search", filter],
    queryFn: () => listLibraryBooks(database, filter),
    select: createBookSearch<LibraryBook>,
    enabled: query !== "",
  });
  const matches = useMemo(() => searchBooks?.(query), [searchBooks, query]);

  return query === ""
    ? pagedBooks
    : convertToSinglePage({ data: matches, isError, refetch });
}
