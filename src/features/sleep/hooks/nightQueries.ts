import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { findBookWithChapters } from "../../../core/database/repositories/bookRepository";
import {
  listNightHistory,
  type NightHistoryCursor,
} from "../../../core/database/repositories/nightHistoryRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { BookWithChapters } from "../../../models/Book";
import type { NightHistoryEntry } from "../../../models/Night";
import { findNightDetail, type NightDetail } from "../services/nightDetail";
import {
  type RecentNightsSummary,
  summarizeRecentNights,
} from "../services/recentNightsSummary";

const PAGE_SIZE = 30;

export function useNightHistory(): UseInfiniteQueryResult<
  InfiniteData<NightHistoryEntry[]>
> {
  const { database } = useServiceContext();
  return useInfiniteQuery({
    queryKey: ["nights", "history"],
    queryFn: ({ pageParam }) =>
      listNightHistory(database, PAGE_SIZE, pageParam),
    initialPageParam: null as NightHistoryCursor | null,
    getNextPageParam: (page) => page.at(PAGE_SIZE - 1),
  });
}

export function useRecentNightsSummary(): UseQueryResult<RecentNightsSummary> {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ["nights", "summary"],
    queryFn: () => summarizeRecentNights(database),
  });
}

export function useNightDetail(
  nightId: string,
): UseQueryResult<NightDetail | null> {
  const { database } = useServiceContext();
  return useQuery({
    queryKey: ["nights", "detail", nightId],
    queryFn: () => findNightDetail(database, nightId),
  });
}

/** One of the books that played in a night: null if it was deleted, undefined while it loads. */
export function useNightBook(
  { night, book }: NightDetail,
  bookId: string,
): BookWithChapters | null | undefined {
  const { database } = useServiceContext();
  const isOtherBook = bookId !== night.bookId;
  const { data: otherBook } = useQuery({
    queryKey: ["books", "withChapters", bookId],
    queryFn: () => findBookWithChapters(database, bookId),
    enabled: isOtherBook,
  });
  return isOtherBook ? otherBook : book;
}
