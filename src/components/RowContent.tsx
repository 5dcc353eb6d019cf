import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface RowLabels {
  title: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
}

/** The layout of a list row. `children` are its trailing elements. */
export function RowContent({
  title,
  description,
  icon,
  destructive,
  children,
}: RowLabels & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={destructive ? "error" : "onSurfaceVariant"}
        />
      )}
      <View style={styles.labels}>
        <Text variant="bodyLarge" color={destructive ? "error" : "onSurface"}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
