import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookCover } from "../../../components/book/BookCover";
import { Card } from "../../../components/Card";
import { RowContent } from "../../../components/rows/RowContent";
import { RowGroup } from "../../../components/rows/RowGroup";
import { Text } from "../../../components/Text";
import { findChapterAt } from "../../../core/chapters";
import { formatBookPosition } from "../../../core/time/formatting";
import type { BookWithChapters } from "../../../models/Book";
import { spacing } from "../../../theme/spacing";
import { ChapterTimeline } from "./ChapterTimeline";

interface BookPositionCardProps {
  /** Null when the book was deleted. */
  book: BookWithChapters | null;
  positionSec: number;
  postOnsetSec?: number;
  caption: string;
}

export function BookPositionCard({
  book,
  positionSec,
  postOnsetSec = 0,
  caption,
}: BookPositionCardProps): ReactElement {
  const { t } = useTranslation("sleep");
  if (!book) {
    return (
      <RowGroup>
        <RowContent
          icon="book-off-outline"
          title={t("deletedBook")}
          description={t("detail.deletedBookCaption")}
        />
      </RowGroup>
    );
  }
  const chapter = findChapterAt(book.chapters, positionSec);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <BookCover book={book.book} size={56} />
        <View style={styles.labels}>
          <Text variant="headlineSmall" numberOfLines={2}>
            {book.book.title}
          </Text>
          <Text tabular color="onSurfaceVariant">
            {t("chapterPosition", {
              chapterNumber: chapter.index + 1,
              position: formatBookPosition(positionSec),
            })}
          </Text>
        </View>
      </View>
      <ChapterTimeline
        chapter={chapter}
        positionSec={positionSec}
        postOnsetSec={postOnsetSec}
      />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1 },
});
