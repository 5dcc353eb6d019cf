import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/spacing";
import { Text } from "../Text";

/** Explains the RowGroup above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
