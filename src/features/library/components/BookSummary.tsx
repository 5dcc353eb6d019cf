import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BookHeader } from "../../../components/book/BookHeader";
import { formatRoundedDuration } from "../../../core/time/formatting";
import type { LibraryBook } from "../../../models/LibraryBook";
import { spacing } from "../../../theme/spacing";
import { DownloadCard } from "../../downloads/components/DownloadCard";
import { useBookDownload } from "../../downloads/hooks/useBookDownload";
import { resumableBookAtom } from "../atoms/libraryAtoms";
import { BookProgress, LiveBookProgress } from "./BookProgress";

/** The top of Book detail: the book, its progress and its download. */
export function BookSummary({ book }: { book: LibraryBook }): ReactElement {
  const { t } = useTranslation("library");
  const download = useBookDownload(book.id);
  const isLoaded = useAtomValue(resumableBookAtom)?.book.id === book.id;

  return (
    <View style={styles.summary}>
      <BookHeader
        book={book}
        details={[
          formatRoundedDuration(book.durationSec),
          t("detail.chapterCount", { count: book.chapterCount }),
          t(`detail.sources.${book.source}`),
        ]}
      />
      {(isLoaded || book.status !== "notStarted") && (
        <View style={styles.progress}>
          {isLoaded ? (
            <LiveBookProgress durationSec={book.durationSec} />
          ) : (
            <BookProgress book={book} />
          )}
        </View>
      )}
      {download && <DownloadCard download={download} style={styles.download} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg },
  progress: {
    alignSelf: "center",
    maxWidth: "100%",
    marginTop: -spacing.xs,
    marginBottom: spacing.lg,
  },
  download: { marginBottom: spacing.md },
});
