import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { InlineError } from "../../../components/status/InlineError";
import { ProgressBar } from "../../../components/status/ProgressBar";
import { Text } from "../../../components/Text";
import { formatByteSize } from "../../../core/i18n/formatting";
import { useRunAction } from "../../../hooks/useRunAction";
import { spacing } from "../../../theme/spacing";
import { downloadServiceAtom } from "../atoms/downloadAtoms";
import { useDownloadStatusText } from "../hooks/useDownloadStatusText";
import { useReceivedBytes } from "../hooks/useReceivedBytes";
import type { BookDownload } from "../services/DownloadService";

interface DownloadCardProps {
  download: BookDownload;
  /** A compact button beside the status. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A download's progress, with Cancel while it runs and Retry after a failure. */
export function DownloadCard({
  download,
  action,
  style,
}: DownloadCardProps): ReactElement {
  const { t } = useTranslation(["downloads", "common"]);
  const downloads = useAtomValue(downloadServiceAtom);
  const runAction = useRunAction();
  const statusText = useDownloadStatusText(download);
  const { bookId, error, isActive, totalBytes } = download;
  const receivedBytes = useReceivedBytes(bookId);

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text tabular variant="titleSmall">
              {statusText}
            </Text>
            <Text tabular variant="bodySmall" color="onSurfaceVariant">
              {t("receivedSize", {
                received: formatByteSize(receivedBytes),
                total: formatByteSize(totalBytes),
              })}
            </Text>
          </View>
          {action}
        </View>
        {isActive && (
          <View style={styles.cancel}>
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t("cancel")}
              onPress={() => runAction(downloads.cancelDownload(bookId))}
            />
          </View>
        )}
      </View>
      <ProgressBar fraction={receivedBytes / totalBytes} />
      {error && error !== "canceled" && (
        <InlineError message={t(`advice.${error}`)} />
      )}
      {error && (
        <Button
          compact
          variant="tonal"
          icon={error === "canceled" ? "tray-arrow-down" : "refresh"}
          label={t(error === "canceled" ? "resume" : "common:actions.retry")}
          onPress={() => runAction(downloads.retryDownload(bookId))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: "row", alignItems: "flex-start" },
  summary: {
    flex: 1,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  cancel: { marginRight: -spacing.md },
});
