import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";
import { Text } from "./Text";

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="labelMedium"
      color="onSurfaceVariant"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
