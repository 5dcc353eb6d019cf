import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Linking, StyleSheet, View } from "react-native";

import { BookHeader } from "../../../components/book/BookHeader";
import { Button } from "../../../components/Button";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { Text } from "../../../components/Text";
import type { CatalogBook } from "../../../core/api/catalogApi";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { useRunAction } from "../../../hooks/useRunAction";
import { spacing } from "../../../theme/spacing";
import { useLibraryCopy } from "../hooks/useLibraryCopy";
import { BookDescription } from "./BookDescription";
import { DownloadControls } from "./DownloadControls";
import type { DisplayedDownloadState } from "./DownloadStateIcon";
import { SectionRow } from "./SectionRow";

interface BookProps {
  book: CatalogBook;
}

function BookOverview({ book }: BookProps): ReactElement {
  const { t } = useTranslation("discover");
  const details = [
    book.durationSec ? formatRoundedDuration(book.durationSec) : null,
    t("book.sectionCount", { count: book.sections.length }),
    book.language,
    book.sourceName,
  ];
  return (
    <>
      <BookHeader
        book={book}
        details={details.filter((detail) => detail !== null)}
      />
      <DownloadControls book={book} />
      {book.description !== "" && (
        <BookDescription description={book.description} />
      )}
      <SectionTitle>{t("book.sections")}</SectionTitle>
    </>
  );
}

function SourceCredit({ book }: BookProps): ReactElement {
  const { t } = useTranslation("discover");
  const runAction = useRunAction();
  return (
    <View style={styles.credit}>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {t(`book.credits.${book.source}`)}
      </Text>
      <Button
        compact
        variant="text"
        icon="open-in-new"
        label={t("book.openSource", { source: book.sourceName })}
        onPress={() => runAction(Linking.openURL(book.sourceUrl))}
      />
    </View>
  );
}

export function CatalogBookContent({ book }: BookProps): ReactElement {
  const { bookId, download } = useLibraryCopy(book);

  function getSectionState(index: number): DisplayedDownloadState | null {
    if (!download) {
      return bookId === null ? null : "done";
    }
    const state = download.sectionStates.at(index) ?? null;
    return state === "failed" && download.error === "canceled"
      ? "canceled"
      : state;
  }

  return (
    <FlatList
      data={book.sections}
      renderItem={({ item, index }) => (
        <SectionRow
          section={item}
          index={index}
          state={getSectionState(index)}
        />
      )}
      ListHeaderComponent={<BookOverview book={book} />}
      ListFooterComponent={<SourceCredit book={book} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  credit: { marginTop: spacing.xl },
});
