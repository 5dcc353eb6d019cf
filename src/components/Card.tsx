import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../theme/spacing";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.elevation.level1 }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: cornerRadius.card },
});
