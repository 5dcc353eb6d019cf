import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme/spacing";
import { Button } from "../Button";
import { ScrollContent } from "../layout/ScrollContent";
import { Text } from "../Text";
import { BottomSheet } from "./BottomSheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  /** Called whenever the sheet closes, also on confirmation. */
  onDismiss(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onDismiss();
    onConfirm();
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Text color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        <Button
          variant="destructive"
          label={confirmLabel}
          onPress={confirmAction}
        />
        <Button
          variant="tonal"
          label={cancelLabel ?? t("actions.cancel")}
          onPress={onDismiss}
        />
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  message: { marginBottom: spacing.lg },
});
