import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon, type IconName } from "../../../../components/Icon";
import { Text } from "../../../../components/Text";
import { Touchable } from "../../../../components/Touchable";
import { cornerRadius, spacing } from "../../../../theme/spacing";

/** A single choice among Tiles, four to a row, or fewer under large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" style={styles.grid}>
      {children}
    </View>
  );
}

interface TileProps {
  title: string;
  detail?: string;
  /** A tile with an icon takes a whole row. */
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function Tile({
  title,
  detail,
  icon,
  isSelected,
  onPress,
}: TileProps): ReactElement {
  const { colors } = useTheme();
  const detailColor = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
  const tileColors = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : {
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.surfaceVariant,
      };

  return (
    <View style={[styles.cell, icon && styles.rowCell]}>
      <Touchable
        role="radio"
        aria-label={detail ? `${title} ${detail}` : title}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={[styles.tile, icon && styles.rowTile, tileColors]}
      >
        {icon && <Icon name={icon} size={22} color={detailColor} />}
        <Text
          variant={detail && !icon ? "titleLarge" : "titleSmall"}
          color={isSelected ? "onPrimaryContainer" : "onSurface"}
          style={icon && styles.rowTitle}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant={icon ? "bodyMedium" : "bodySmall"} color={detailColor}>
            {detail}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  // Just under a quarter, so that rounding cannot wrap the fourth tile.
  cell: { flexGrow: 1, minWidth: "24.9%", padding: spacing.xs },
  rowCell: { width: "100%" },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
  },
  rowTile: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  rowTitle: { flex: 1 },
});
