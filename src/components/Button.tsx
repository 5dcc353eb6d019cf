import type { ReactElement } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useTheme } from "react-native-paper";

import type { ColorName } from "../theme/colors";
import { cornerRadius, spacing } from "../theme/spacing";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { background: "primary", content: "onPrimary" },
  sleep: { background: "tertiary", content: "onTertiary" },
  destructive: { background: "error", content: "onError" },
  tonal: { background: "surfaceVariant", content: "onSurface" },
  text: { background: null, content: "primary" },
  neutralText: { background: null, content: "onSurfaceVariant" },
} satisfies Record<
  string,
  { background: ColorName | null; content: ColorName }
>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  compact = false,
  disabled = false,
  loading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  // Faded amber looks muddy, so a disabled button loses its fill color.
  const { background, content } = VARIANTS[disabled ? "tonal" : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !compact && styles.large,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
        loading && styles.loading,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !loading && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={compact ? "titleSmall" : "titleMedium"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.sheet,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  disabled: { opacity: 0.6 },
  // A busy button ignores presses, but its label must stay readable.
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
