import type { ReactElement } from "react";
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps,
} from "react-native";
import { useTheme } from "react-native-paper";

import { MAX_FONT_SCALE } from "../../theme/typography";

/** An unframed input in the theme's font and colors, with a keyboard to match. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, fonts, dark } = useTheme();

  return (
    <NativeTextInput
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={colors.primary}
      style={[
        styles.input,
        {
          color: colors.onSurface,
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: fonts.bodyLarge.fontSize,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 52, outlineWidth: 0, outlineStyle: "solid" },
});
