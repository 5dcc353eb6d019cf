import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import type { ApiSchemas } from "../../../core/api/ApiSchemas";
import { formatTimecode } from "../../../core/time/formatting";
import { MIN_TOUCH_TARGET, spacing } from "../../../theme/spacing";
import {
  type DisplayedDownloadState,
  DownloadStateIcon,
} from "./DownloadStateIcon";

interface SectionRowProps {
  section: ApiSchemas["CatalogSection"];
  index: number;
  /** Null when the library does not hold the book. */
  state: DisplayedDownloadState | null;
}

export const SectionRow = memo(
  ({ section, index, state }: SectionRowProps): ReactElement => (
    <View accessible style={styles.row}>
      <Text tabular color="onSurfaceVariant" style={styles.number}>
        {index + 1}
      </Text>
      <Text numberOfLines={3} style={styles.title}>
        {section.title}
      </Text>
      {section.durationSec !== null && (
        <Text tabular variant="bodySmall" color="onSurfaceVariant">
          {formatTimecode(section.durationSec)}
        </Text>
      )}
      {state && <DownloadStateIcon state={state} />}
    </View>
  ),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: 18 },
  title: { flex: 1 },
});
