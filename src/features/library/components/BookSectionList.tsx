import { useAtomValue } from "jotai";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import type { IconName } from "../../../components/Icon";
import { ChipRow } from "../../../components/inputs/ChipRow";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import type { Chapter } from "../../../models/Chapter";
import type { LibraryBook } from "../../../models/LibraryBook";
import type { PositionHistoryKind } from "../../../models/PositionHistoryEntry";
import { spacing } from "../../../theme/spacing";
import { currentChapterAtom } from "../../player/atoms/playerAtoms";
import { ChapterRow } from "../../player/components/ChapterRow";
import { useOpenPlayer } from "../hooks/useOpenPlayer";
import {
  DETAIL_SECTIONS,
  type DetailSection,
  type SectionRow,
  useSectionRows,
} from "../hooks/useSectionRows";
import { BookmarkRow } from "./BookmarkRow";
import { BookSummary } from "./BookSummary";
import { PositionRow } from "./PositionRow";

const SECTION_ICONS: Record<DetailSection, IconName> = {
  chapters: "format-list-bulleted",
  bookmarks: "bookmark-outline",
  history: "history",
};

const HISTORY_ICONS: Record<PositionHistoryKind, IconName> = {
  sessionStart: "play-circle-outline",
  timerStart: "timer-outline",
  timerStop: "timer-check-outline",
  jumpOrigin: "arrow-u-left-top",
};

/** The scrolling body of Book detail: the summary, then the chapters, bookmarks or position history. */
export function BookSectionList({ book }: { book: LibraryBook }): ReactElement {
  const { t } = useTranslation("library");
  const openPlayer = useOpenPlayer();
  const [section, setSection] = useState<DetailSection>("chapters");
  const { rows, isError, loadNextPage, reloadRows } = useSectionRows(
    book.id,
    section,
  );
  const loadedChapter = useAtomValue(currentChapterAtom);
  const currentChapterId =
    loadedChapter?.bookId === book.id ? loadedChapter.id : book.chapterId;

  const playChapter = useCallback(
    ({ bookId, startSec }: Chapter) =>
      openPlayer((player) => player.playBook(bookId, startSec)),
    [openPlayer],
  );

  function renderRow(row: SectionRow): ReactElement {
    if ("note" in row) {
      return <BookmarkRow bookmark={row} />;
    }
    if ("kind" in row) {
      return (
        <PositionRow
          icon={HISTORY_ICONS[row.kind]}
          title={t(`history.${row.kind}`)}
          entry={row}
        />
      );
    }
    return (
      <ChapterRow
        chapter={row}
        isCurrent={row.id === currentChapterId && book.status !== "finished"}
        onPress={playChapter}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (isError) {
      return (
        <LoadErrorState title={t("detail.loadFailed")} onRetry={reloadRows} />
      );
    }
    // A recording without markers is stored as one chapter.
    const emptyRowCount = section === "chapters" ? 1 : 0;
    return rows?.length === emptyRowCount ? (
      <EmptyState
        image={SECTION_ICONS[section]}
        title={t(`sections.${section}.emptyTitle`)}
        message={t(`sections.${section}.emptyMessage`)}
      />
    ) : null;
  }

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderRow(item)}</View>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <>
          <BookSummary book={book} />
          <ChipRow
            options={DETAIL_SECTIONS.map((value) => ({
              value,
              label: t(`sections.${value}.label`),
            }))}
            selectedValue={section}
            onSelect={setSection}
          />
        </>
      }
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
});
