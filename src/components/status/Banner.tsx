import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ColorName } from "../../theme/colors";
import { cornerRadius, spacing } from "../../theme/spacing";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

const VARIANTS = {
  notice: { background: "primaryContainer", content: "onPrimaryContainer" },
  sleep: { background: "tertiaryContainer", content: "onTertiaryContainer" },
  error: { background: "errorContainer", content: "onErrorContainer" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface BannerProps {
  icon: IconName;
  message: string;
  variant?: keyof typeof VARIANTS;
  /** A compact button. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  variant = "notice",
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(variant === "sleep" ? null : message);
  const { background, content } = VARIANTS[variant];

  return (
    <View
      style={[
        styles.banner,
        !action && styles.withoutAction,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={22} color={content} />
      <Text
        role="alert"

        variant="labelLarge"
        color={content}
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: cornerRadius.card,
  },
  // The action moves below a message that it would leave narrower than this.
  message: { flexGrow: 1, flexBasis: 156 },
  withoutAction: { paddingRight: spacing.lg },
});
