import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

interface Statistic {
  label: string;
  /** Null shows a dash. */
  value: string | null;
}

export function StatisticTiles({
  statistics,
}: {
  statistics: Statistic[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="headlineSmall">{value ?? "–"}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: "31%",
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
