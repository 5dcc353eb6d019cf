import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/spacing";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

export interface RowLabels {
  title: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface RowContentProps extends RowLabels {
  /** Follows the title, and moves below it when both do not fit. */
  value?: string;
  children?: ReactNode;
}

/** The layout of a list row. `children` are its trailing elements. */
export function RowContent({
  title,
  value,
  description,
  icon,
  destructive,
  children,
}: RowContentProps): ReactElement {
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
        <View style={styles.titleLine}>
          <Text
            variant="bodyLarge"
            style={styles.title}
            color={destructive ? "error" : "onSurface"}
          >
            {title}
          </Text>
          {value !== undefined && <Text color="onSurfaceVariant">{value}</Text>}
        </View>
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
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
