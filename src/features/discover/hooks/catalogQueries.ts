import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import type { ApiSchemas } from "../../../core/api/ApiSchemas";
import {
  type CatalogBook,
  type CatalogBookId,
  type CatalogBookSummary,
  fetchCatalogBook,
  fetchLanguages,
  searchCatalog,
  type SearchParameters,
} from "../../../core/api/catalogApi";
import { MS_PER_MINUTE } from "../../../core/time/constants";
import { authServiceAtom, isSignedInAtom } from "../../auth/atoms/authAtoms";

const STALE_TIME_MS = 30 * MS_PER_MINUTE;

/** A query that failed runs again when the connection or the session is back. */
const queryOptionsAtom = atom((get) => ({
  enabled: get(isOnlineAtom) && get(isSignedInAtom),
  staleTime: STALE_TIME_MS,
}));

export type CatalogFilter = Required<Omit<SearchParameters, "page">>;

export type CatalogSearch = UseInfiniteQueryResult<SearchResults>;

interface SearchResults {
  books: CatalogBookSummary[];
  /** Whether the Internet Archive's books are missing. */
  isPartial: boolean;
}

export function getCatalogBookKey({ source, id }: CatalogBookId): string {
  return `${source}/${id}`;
}

/** A book appears on two pages when the ranking changes between the requests. */
function mergePages({
  pages,
}: InfiniteData<ApiSchemas["SearchPage"]>): SearchResults {
  const booksByKey = new Map(
    pages
      .flatMap(({ items }) => items)
      .map((book) => [getCatalogBookKey(book), book]),
  );
  return {
    books: [...booksByKey.values()],
    isPartial: pages.some(({ partial }) => partial),
  };
}

export function useCatalogSearch(filter: CatalogFilter): CatalogSearch {
  const { apiClient } = useAtomValue(authServiceAtom);
  return useInfiniteQuery({
    ...useAtomValue(queryOptionsAtom),
    queryKey: ["catalog", "search", filter],
    queryFn: ({ pageParam, signal }) =>
      searchCatalog(apiClient, { ...filter, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    select: mergePages,
  });
}

export function useCatalogBook(
  catalogBookId: CatalogBookId,
): UseQueryResult<CatalogBook> {
  const { apiClient } = useAtomValue(authServiceAtom);
  return useQuery({
    ...useAtomValue(queryOptionsAtom),
    queryKey: ["catalog", "book", catalogBookId],
    queryFn: ({ signal }) => fetchCatalogBook(apiClient, catalogBookId, signal),
  });
}

export function useCatalogLanguages(): UseQueryResult<
  ApiSchemas["Language"][]
> {
  const { apiClient } = useAtomValue(authServiceAtom);
  return useQuery({
    ...useAtomValue(queryOptionsAtom),
    queryKey: ["catalog", "languages"],
    queryFn: () => fetchLanguages(apiClient),
  });
}
