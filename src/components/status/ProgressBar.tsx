import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius } from "../../theme/spacing";
import { getPercentDimension } from "../percentDimension";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the progress. */
export function ProgressBar({
  fraction,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { backgroundColor: colors.elevation.level3 },
        style,
      ]}
    >
      <View
        style={[
          styles.fill,
          {
            width: getPercentDimension(fraction),
            backgroundColor: colors.primary,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: cornerRadius.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: cornerRadius.pill },
});
