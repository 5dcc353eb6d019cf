import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/spacing";
import { Text } from "../Text";
import { BookCover, type CoverSource } from "./BookCover";

export const HEADER_COVER_SIZE = 176;
const LONG_TITLE_LENGTH = 60;

interface BookHeaderProps {
  book: CoverSource;
  /** Short facts, such as the length and the chapter count. */
  details: string[];
}

/** The top of a screen about one book. */
export function BookHeader({ book, details }: BookHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <BookCover book={book} size={HEADER_COVER_SIZE} />
      <Text
        role="heading"
        variant={
          book.title.length > LONG_TITLE_LENGTH
            ? "headlineSmall"
            : "headlineMedium"
        }
        align="center"
        style={styles.title}
      >
        {book.title}
      </Text>
      <Text color="onSurfaceVariant" align="center" numberOfLines={2}>
        {book.author || t("unknownAuthor")}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {details.join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: 2, paddingBottom: spacing.lg },
  title: { alignSelf: "stretch", marginTop: spacing.lg },
});
