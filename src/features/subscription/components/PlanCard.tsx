import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "../../../components/AppLogo";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

interface PlanCardProps {
  title: string;
  description: string;
  /** A trailing element. */
  children?: ReactNode;
}

export function PlanCard({
  title,
  description,
  children,
}: PlanCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppLogo size={44} />
      <View style={styles.labels}>
        <Text variant="titleMedium">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  labels: { flex: 1 },
});
