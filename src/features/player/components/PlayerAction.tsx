import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../theme/spacing";

interface PlayerActionProps {
  caption: string;
  label: string;
  isActive?: boolean;
  onPress(): void;
  /** An icon, or a short value. */
  children: ReactNode;
}

/** One of the four buttons under the transport controls. */
export function PlayerAction({
  caption,
  label,
  isActive = false,
  onPress,
  children,
}: PlayerActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View style={styles.symbol}>{children}</View>
      <Text
        tabular
        variant="bodySmall"
        color={isActive ? "primary" : "onSurfaceVariant"}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    minWidth: 70,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  symbol: { flexGrow: 1, justifyContent: "center" },
});
