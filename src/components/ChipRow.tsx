import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../theme/spacing";
import type { Option } from "./OptionSheet";
import { Touchable } from "./Touchable";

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
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          // The wrapper takes the press, because a chip is lower than the minimum touch target.
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View aria-hidden style={styles.chipContainer}>
              <Chip
                mode="outlined"
                style={[
                  styles.chip,
                  isSelected
                    ? selectedColors
                    : { borderColor: colors.outlineVariant },
                ]}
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
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { justifyContent: "center" },
  chipContainer: { pointerEvents: "none" },
  chip: { borderRadius: cornerRadius.pill },
  label: { marginVertical: 7 },
});
