import { type ReactElement, useState } from "react";
import { StyleSheet, type TextInputProps, View } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../../theme/spacing";
import { InlineError } from "../status/InlineError";
import { Text } from "../Text";
import { TextInput } from "./TextInput";

interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "onFocus" | "onBlur"
> {
  label: string;
  error: string | null;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.elevation.level2,
            borderColor: error === null ? validBorderColor : colors.error,
          },
        ]}
        {...inputProps}
      />
      {error !== null && <InlineError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: spacing.md,
    verticalAlign: "top",
  },
});
