import { useAtomValue } from "jotai";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  dismissToast,
  toastAnchorsAtom,
  visibleToastAtom,
} from "../atoms/toastAtoms";
import { useRunAction } from "../hooks/useRunAction";
import { useServiceContext } from "../hooks/useServiceContext";
import { cornerRadius, spacing } from "../theme/spacing";
import { Button } from "./Button";
import { Text } from "./Text";

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const context = useServiceContext();
  const runAction = useRunAction();
  const toast = useAtomValue(visibleToastAtom);
  const offset = useAtomValue(toastAnchorsAtom).at(-1)?.offset ?? 0;

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }

  async function runToastAction(): Promise<void> {
    dismissToast(context);
    await toast?.action?.onPress();
  }

  return (
    <View
      style={[
        styles.toast,
        {
          bottom: insets.bottom + offset + spacing.md,
          backgroundColor: colors.elevation.level3,
        },
      ]}
    >
      <Text style={styles.message}>{toast.message}</Text>
      {toast.action && (
        <Button
          compact
          variant="text"
          label={toast.action.label}
          onPress={() => runAction(runToastAction())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: cornerRadius.control,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
