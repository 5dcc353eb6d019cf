import { useAtomValue } from "jotai";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  dismissToast,
  toastAnchorsAtom,
  visibleToastAtom,
} from "../../atoms/toastAtoms";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useRunAction } from "../../hooks/useRunAction";
import { useServiceContext } from "../../hooks/useServiceContext";
import { FADE_IN } from "../../theme/motion";
import { cornerRadius, spacing } from "../../theme/spacing";
import { Button } from "../Button";
import { Text } from "../Text";

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const context = useServiceContext();
  const runAction = useRunAction();
  const toast = useAtomValue(visibleToastAtom);
  const offset = useAtomValue(toastAnchorsAtom).at(-1)?.offset ?? 0;

  useAnnouncement(toast?.message ?? null);

  if (!toast) {
    return null;
  }

  async function runToastAction(): Promise<void> {
    dismissToast(context);
    await toast?.action?.onPress();
  }

  return (
    <Animated.View
      entering={FADE_IN}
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
    </Animated.View>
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
    boxShadow: "0 4px 16px rgba(0, 0, 0, 0.25)",
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
