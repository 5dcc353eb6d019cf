import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { BottomSheet } from "../../../../components/sheets/BottomSheet";
import type { Chapter } from "../../../../models/Chapter";
import { spacing } from "../../../../theme/spacing";
import { usePlayerCommand } from "../../hooks/usePlayerCommand";
import { ChapterRow, useChapterRowHeight } from "../ChapterRow";

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 7.5;
const PRECEDING_ROW_COUNT = 2;

interface ChapterSheetProps {
  chapters: Chapter[];
  currentIndex: number;
  onDismiss(): void;
}

export function ChapterSheet({
  chapters,
  currentIndex,
  onDismiss,
}: ChapterSheetProps): ReactElement {
  const { t } = useTranslation("player");
  const runCommand = usePlayerCommand();
  const rowHeight = useChapterRowHeight();
  // A list that cannot scroll would never render the rows before its initial index.
  const [initialIndex] = useState(
    chapters.length > VISIBLE_ROW_COUNT
      ? Math.max(0, currentIndex - PRECEDING_ROW_COUNT)
      : 0,
  );

  const playChapter = useCallback(
    ({ bookId, startSec }: Chapter) => {
      onDismiss();
      runCommand((player) => player.playBook(bookId, startSec));
    },
    [onDismiss, runCommand],
  );

  return (
    <BottomSheet title={t("chapters.title")} onDismiss={onDismiss}>
      <FlatList
        data={chapters}
        extraData={currentIndex}
        initialScrollIndex={initialIndex}
        windowSize={5}
        getItemLayout={(_chapters, index) => ({
          index,
          length: rowHeight,
          offset: index * rowHeight,
        })}
        renderItem={({ item }) => (
          <ChapterRow
            chapter={item}
            isCurrent={item.index === currentIndex}
            onPress={playChapter}
          />
        )}
        style={{ maxHeight: VISIBLE_ROW_COUNT * rowHeight }}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
