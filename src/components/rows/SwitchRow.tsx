import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { TRANSITION } from "../../theme/motion";
import { cornerRadius } from "../../theme/spacing";
import { Touchable } from "../Touchable";
import { RowContent, type RowLabels } from "./RowContent";

const THUMB_ON_OFFSET = 20;

interface SwitchRowProps extends RowLabels {
  value: boolean;
  disabled?: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch. When disabled, its text stays readable, because it gives the reason. */
export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...labels
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_ON_OFFSET : 0, TRANSITION) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : {
        backgroundColor: colors.elevation.level3,
        borderColor: colors.outlineVariant,
      };

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowContent {...labels}>
        <View
          style={[styles.track, trackColors, disabled && styles.disabledTrack]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: value ? colors.onPrimary : colors.outline },
              thumbStyle,
            ]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { opacity: 1 },
  track: {
    width: 52,
    padding: 2,
    borderWidth: 2,
    borderRadius: cornerRadius.pill,
  },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: cornerRadius.pill },
});
