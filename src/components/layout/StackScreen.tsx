import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useToastOffset } from "../../hooks/useToastOffset";
import { spacing } from "../../theme/spacing";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface StackScreenProps {
  title?: string;
  dismissAction?: "back" | "close";
  actions?: ReactNode;
  /** Stays at the bottom, within reach of the thumb. Toasts appear above it. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The layout of a pushed screen. It stays clear of the safe areas and the keyboard. */
export function StackScreen({
  title,
  dismissAction = "back",
  actions,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset(footer ? footerHeight : 0);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            icon={dismissAction === "back" ? "arrow-left" : "close"}
            label={t(`actions.${dismissAction}`)}
            onPress={navigation.goBack}
          />
          <View style={styles.fill}>
            {title !== undefined && (
              <Text role="heading" variant="headlineSmall" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View
            style={styles.footer}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 64,
    paddingHorizontal: spacing.xs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
