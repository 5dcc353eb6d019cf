import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/ProgressBar";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { useDownloadStatusText } from "../hooks/useDownloadStatusText";
import type { BookDownload } from "../services/DownloadService";

/** A download's state in one line, for a book row. */
export function DownloadStatusLine({
  download,
}: {
  download: BookDownload;
}): ReactElement {
  const statusText = useDownloadStatusText(download);
  const hasFailed = download.error !== null && download.error !== "canceled";

  return (
    <View style={styles.line}>
      {hasFailed ? (
        <Icon name="alert-circle-outline" size={16} color="error" />
      ) : (
        <ProgressBar
          fraction={download.receivedBytes / download.totalBytes}
          style={styles.bar}
        />
      )}
      <Text
        tabular
        variant="bodySmall"
        color={hasFailed ? "error" : "onSurfaceVariant"}
        style={styles.text}
      >
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flexBasis: 72, maxWidth: "28%" },
  text: { flex: 1 },
});
