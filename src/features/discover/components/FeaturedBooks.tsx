import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { BookCover } from "../../../components/book/BookCover";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { Text } from "../../../components/Text";
import type {
  CatalogBookSummary,
  CategoryId,
} from "../../../core/api/catalogApi";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { useFontScale } from "../../../hooks/useFontScale";
import { spacing } from "../../../theme/spacing";
import { DownloadStatusText } from "../../downloads/components/DownloadStatusLine";
import { getCatalogBookKey } from "../hooks/catalogQueries";
import { useLibraryCopy } from "../hooks/useLibraryCopy";
import { CatalogBookLink } from "./CatalogBookLink";

export const FEATURED_COVER_SIZE = 140;
const MAX_COVER_SCALE = 1.5;

function FeaturedBook({ book }: { book: CatalogBookSummary }): ReactElement {
  const { t } = useTranslation(["discover", "common"]);
  const { bookId, download } = useLibraryCopy(book);
  // Grows with the text, so that the title under it does not break inside a word.
  const coverSize =
    FEATURED_COVER_SIZE * Math.min(useFontScale(), MAX_COVER_SCALE);
  const detail = book.durationSec
    ? formatRoundedDuration(book.durationSec)
    : t(`sources.${book.source}`);

  return (
    <CatalogBookLink book={book} style={{ width: coverSize }}>
      <BookCover book={book} size={coverSize} />
      <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
        {book.title}
      </Text>
      <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
        {book.author || t("common:unknownAuthor")}
      </Text>
      {download ? (
        <DownloadStatusText download={download} />
      ) : (
        <Text
          variant="bodySmall"
          color={bookId === null ? "onSurfaceVariant" : "primary"}
        >
          {bookId === null ? detail : t("book.inLibrary")}
        </Text>
      )}
    </CatalogBookLink>
  );
}

interface FeaturedBooksProps {
  books: CatalogBookSummary[];
  category: CategoryId | null;
  /** Adds the title of the list below. */
  hasMoreBooks: boolean;
}

/** The most popular books of a category, in a carousel. */
export function FeaturedBooks({
  books,
  category,
  hasMoreBooks,
}: FeaturedBooksProps): ReactElement {
  const { t } = useTranslation("discover");
  const titleOptions = {
    context: category ?? "all",
    category: t(`categories.${category ?? "all"}`),
  };

  return (
    <View style={styles.section}>
      <SectionTitle isFirst>{t("browse.featured", titleOptions)}</SectionTitle>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {books.map((book) => (
          <FeaturedBook key={getCatalogBookKey(book)} book={book} />
        ))}
      </ScrollView>
      {hasMoreBooks && (
        <SectionTitle>{t("browse.more", titleOptions)}</SectionTitle>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg },

  title: { marginTop: spacing.sm },
});
