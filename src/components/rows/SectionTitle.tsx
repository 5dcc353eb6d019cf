import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/spacing";
import { Text } from "../Text";

interface SectionTitleProps {
  /** Whether it directly follows the screen's header, which already separates it. */
  isFirst?: boolean;
  children: string;
}

export function SectionTitle({
  isFirst,
  children,
}: SectionTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="labelMedium"
      color="onSurfaceVariant"
      style={[styles.title, isFirst && styles.first]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
  first: { marginTop: spacing.sm },
});
