import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius, spacing } from "../../theme/spacing";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TextInput } from "./TextInput";

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  disabled?: boolean;
  onChangeText(text: string): void;
}

export function SearchField({
  disabled = false,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.elevation.level2 },
        disabled && styles.disabled,
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        readOnly={disabled}
        aria-disabled={disabled}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t("actions.clearSearch")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: cornerRadius.pill,
  },
  disabled: { opacity: 0.5 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: spacing.md },
});
