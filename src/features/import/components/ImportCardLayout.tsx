import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

interface ImportCardLayoutProps {
  icon: ReactElement;
  title: string;
  closeLabel: string;
  isCloseDisabled?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function ImportCardLayout({
  icon,
  title,
  closeLabel,
  isCloseDisabled,
  onClose,
  children,
}: ImportCardLayoutProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {icon}
        <Text
          tabular

          variant="titleSmall"
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={closeLabel}
          disabled={isCloseDisabled}
          onPress={onClose}
        />
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginRight: -spacing.md,
  },
  title: { flex: 1 },
  body: { gap: spacing.sm },
});
