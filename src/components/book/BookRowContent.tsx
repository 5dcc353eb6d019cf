import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/spacing";
import { Text } from "../Text";
import { BookCover, type CoverSource } from "./BookCover";

export const ROW_COVER_SIZE = 68;

interface BookRowContentProps {
  book: CoverSource;
  trailing?: ReactNode;
  /** The status line under the author. */
  children: ReactNode;
}

/** The layout of a book in a list, with the screen's margins. */
export function BookRowContent({
  book,
  trailing,
  children,
}: BookRowContentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <BookCover book={book} size={ROW_COVER_SIZE} />
      <View style={styles.labels}>
        <Text variant="headlineSmall" numberOfLines={2}>
          {book.title}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={1} style={styles.author}>
          {book.author || t("unknownAuthor")}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  author: { marginBottom: 2 },
});
