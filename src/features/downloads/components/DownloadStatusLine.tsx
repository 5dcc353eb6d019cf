import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/status/ProgressBar";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { useDownloadStatusText } from "../hooks/useDownloadStatusText";
import { useReceivedBytes } from "../hooks/useReceivedBytes";
import type { BookDownload } from "../services/DownloadService";

interface DownloadProps {
  download: BookDownload;
}

function hasFailed({ error }: BookDownload): boolean {
  return error !== null && error !== "canceled";
}

export function DownloadStatusText({ download }: DownloadProps): ReactElement {
  const statusText = useDownloadStatusText(download);
  return (
    <Text
      tabular
      variant="bodySmall"
      color={hasFailed(download) ? "error" : "onSurfaceVariant"}
      style={styles.text}
    >
      {statusText}
    </Text>
  );
}

/** A download's state in one line, for a book row. */
export function DownloadStatusLine({ download }: DownloadProps): ReactElement {
  const receivedBytes = useReceivedBytes(download.bookId);

  return (
    <View style={styles.line}>
      {hasFailed(download) ? (
        <Icon name="alert-circle-outline" size={16} color="error" />
      ) : (
        <ProgressBar
          fraction={receivedBytes / download.totalBytes}
          style={styles.bar}
        />
      )}
      <DownloadStatusText download={download} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { flexBasis: 72, maxWidth: "28%" },
  text: { flexShrink: 1 },
});
