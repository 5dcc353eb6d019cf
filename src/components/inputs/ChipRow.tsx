import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../../theme/spacing";
import { MAX_FONT_SCALE } from "../../theme/typography";
import type { Option } from "../sheets/OptionSheet";

interface ChipRowProps<Value> {
  options: Option<Value>[];
  selectedValue: Value | null;
  disabled?: boolean;
  onSelect(value: Value): void;
}

/** A single choice that scrolls sideways, from edge to edge of the screen. */
export function ChipRow<Value>({
  options,
  selectedValue,
  disabled,
  onSelect,
}: ChipRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primaryContainer,
  };

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <View key={label} style={disabled && styles.disabled}>
            {/* The visible pill is lower than the chip, which is the touch target. */}
            <View
              style={[
                styles.pill,
                isSelected
                  ? selectedColors
                  : { borderColor: colors.outlineVariant },
              ]}
            />
            <Chip
              accessibilityLabel={label}
              selected={isSelected}
              showSelectedCheck={false}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              disabled={disabled}
              onPress={() => onSelect(value)}
              style={styles.chip}
              textStyle={[
                styles.label,
                {
                  color: isSelected
                    ? colors.onPrimaryContainer
                    : colors.onSurface,
                },
              ]}
            >
              {label}
            </Chip>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.4 },
  pill: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: cornerRadius.pill,
  },
  chip: { borderRadius: cornerRadius.pill, backgroundColor: "transparent" },
  label: {
    minWidth: 20,
    marginVertical: 14,
    marginLeft: 14,
    marginRight: 14,
    fontSize: 14,
    textAlign: "center",
  },
});
