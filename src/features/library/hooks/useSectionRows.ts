import { useQuery } from "@tanstack/react-query";

import { listBookmarks } from "../../../core/database/repositories/bookmarkRepository";
import { listChapterPage } from "../../../core/database/repositories/chapterRepository";
import { listPositionHistory } from "../../../core/database/repositories/positionHistoryRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { Bookmark } from "../../../models/Bookmark";
import type { Chapter } from "../../../models/Chapter";
import type { PositionHistoryEntry } from "../../../models/PositionHistoryEntry";
import {
  convertToSinglePage,
  type PagedRows,
  usePagedRows,
} from "./usePagedRows";

export const DETAIL_SECTIONS = ["chapters", "bookmarks", "history"] as const;

export type DetailSection = (typeof DETAIL_SECTIONS)[number];

export type SectionRow = Chapter | Bookmark | PositionHistoryEntry;

/** The rows of one section of Book detail. */
export function useSectionRows(
  bookId: string,
  section: DetailSection,
): PagedRows<SectionRow> {
  const { database } = useServiceContext();
  const chapters = usePagedRows(["books", "chapters", bookId], (page) =>
    listChapterPage(database, bookId, page),
  );
  const bookmarks = useQuery({
    queryKey: ["bookmarks", bookId],
    queryFn: () => listBookmarks(database, bookId),
  });
  const history = useQuery({
    queryKey: ["positionHistory", bookId],
    queryFn: () => listPositionHistory(database, bookId),
  });

  return section === "chapters"
    ? chapters
    : convertToSinglePage<SectionRow>({ bookmarks, history }[section]);
}
