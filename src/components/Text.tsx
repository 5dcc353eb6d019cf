import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { type MD3TypescaleKey, useTheme } from "react-native-paper";

import { clampNumber } from "../core/math";
import type { ColorName } from "../theme/colors";
import { MAX_FONT_SCALE } from "../theme/typography";

/** Text that is already large stops growing at this size, as the system's own titles do. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof MD3TypescaleKey;
  color?: ColorName;
  align?: TextStyle["textAlign"];
  /** Gives every digit the same width, so a running time does not jitter. */
  tabular?: boolean;
}

export function Text({
  variant = "bodyMedium",
  color = "onSurface",
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, fonts } = useTheme();
  const font = fonts[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={clampNumber(
        MAX_SCALED_FONT_SIZE / font.fontSize,
        1,
        MAX_FONT_SCALE,
      )}
      style={[
        font,
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
