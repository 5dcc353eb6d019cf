import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { formatLocalTime } from "../../../core/time/formatting";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { LogEntry } from "../../../models/LogEntry";
import { spacing } from "../../../theme/spacing";

export function LogEntryRow({ at, event, detail }: LogEntry): ReactElement {
  const { clock } = useServiceContext().platform;
  return (
    <View accessible style={styles.row}>
      <Text>{detail === "" ? event : `${event} · ${detail}`}</Text>
      <Text tabular variant="bodySmall" color="onSurfaceVariant">
        {formatLocalTime(clock, at, "d MMM, HH:mm:ss")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
