import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { TextInput } from "../../../components/inputs/TextInput";
import { InlineError } from "../../../components/status/InlineError";
import { Text } from "../../../components/Text";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { CODE_LENGTH, parseCodeInput } from "../services/signInRules";

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeCode(code: string): void;
}

/** One box per digit, under a single invisible input, so that paste, autofill and screen readers work. */
export function CodeField({
  code,
  error,
  onChangeCode,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (error !== null) {
      return colors.error;
    }
    return isFocused && index === code.length ? colors.primary : colors.outline;
  }

  function changeText(text: string): void {
    const newCode = parseCodeInput(text, code);
    if (newCode !== code) {
      onChangeCode(newCode);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                {
                  backgroundColor: colors.elevation.level1,
                  borderColor: getBorderColor(index),
                },
              ]}
            >
              <Text tabular variant="titleLarge" style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t("code.label")}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={code}
          onChangeText={changeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <InlineError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 60,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
  },
  digit: { fontSize: 24, lineHeight: 30 },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { color: "transparent", opacity: 0.02 },
});
