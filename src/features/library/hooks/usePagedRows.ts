import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { QueryScope } from "../../../core/queryClient";

const PAGE_SIZE = 30;

export interface PagedRows<Row> {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  reloadRows(): void;
}

/** Presents a query that reads a whole list as its only page. */
export function convertToSinglePage<Row>(query: {
  data: Row[] | undefined;
  isError: boolean;
  refetch(): unknown;
}): PagedRows<Row> {
  return {
    rows: query.data,
    isError: query.isError,
    loadNextPage: () => undefined,
    reloadRows: () => void query.refetch(),
  };
}

/** Reads a list one page at a time. After a change of `queryKey`, the previous rows stay until the new ones load. */
export function usePagedRows<Row>(
  queryKey: [QueryScope, ...string[]],
  loadPage: (page: { offset: number; limit: number }) => Promise<Row[]>,
): PagedRows<Row> {
  const { data, isError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey,
      queryFn: ({ pageParam }) =>
        loadPage({ offset: pageParam, limit: PAGE_SIZE }),
      initialPageParam: 0,
      getNextPageParam: (lastPage, pages) =>
        lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
      placeholderData: keepPreviousData,
    });

  return {
    rows: useMemo(() => data?.pages.flat(), [data]),
    isError,
    loadNextPage() {
      if (hasNextPage) {
        void fetchNextPage({ cancelRefetch: false });
      }
    },
    reloadRows: () => void refetch(),
  };
}
