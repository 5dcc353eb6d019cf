import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { InlineError } from "../../../components/status/InlineError";
import type { CatalogBook } from "../../../core/api/catalogApi";
import { formatByteSize } from "../../../core/i18n/formatting";
import { DiskFullError } from "../../../core/platform/FileSystem";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { spacing } from "../../../theme/spacing";
import { downloadServiceAtom } from "../../downloads/atoms/downloadAtoms";
import { DownloadCard } from "../../downloads/components/DownloadCard";
import { estimateBookBytes } from "../../downloads/services/downloadPlanning";
import { useOpenPlayer } from "../../library/hooks/useOpenPlayer";
import { useLibraryCopy } from "../hooks/useLibraryCopy";

function DownloadButton({ book }: { book: CatalogBook }): ReactElement {
  const { t } = useTranslation(["discover", "common"]);
  const { logger } = useServiceContext();
  const downloads = useAtomValue(downloadServiceAtom);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => downloads.downloadBook(book),
    onError: (cause) => logger.logError("download.startFailed", cause),
  });

  return (
    <View style={styles.column}>
      <Button
        icon="tray-arrow-down"
        label={t("book.download", {
          size: formatByteSize(estimateBookBytes(book)),
        })}
        loading={isPending}
        onPress={mutate}
      />
      {error && (
        <InlineError
          message={t(
            error instanceof DiskFullError
              ? "book.diskFull"
              : "common:actionFailed",
          )}
        />
      )}
    </View>
  );
}

/** Download, then the download's progress, then Play. */
export function DownloadControls({
  book,
}: {
  book: CatalogBook;
}): ReactElement {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const { bookId, download } = useLibraryCopy(book);

  if (bookId === null) {
    return <DownloadButton book={book} />;
  }

  const playButton = (
    <Button
      compact={download !== null}
      icon="play"
      label={t("book.play")}
      onPress={() => openPlayer((player) => player.playBook(bookId))}
      style={!download && styles.rowButton}
    />
  );

  if (download) {
    const isPlayable = download.sectionStates[0] === "done";
    return (
      <DownloadCard download={download} action={isPlayable && playButton} />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon="check"
        label={t("book.inLibrary")}
        onPress={() => navigation.navigate("BookDetail", { bookId })}
        style={styles.rowButton}
      />
      {playButton}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  rowButton: { flexGrow: 1, flexShrink: 1 },
});
