import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { displayedTimeMsAtom } from "../../../atoms/deviceAtoms";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { MS_PER_SECOND } from "../../../core/time/constants";
import { formatTimecode } from "../../../core/time/formatting";
import { spacing } from "../../../theme/spacing";

interface ResendButtonProps {
  resendAtMs: number;
  isSending: boolean;
  onPress(): void;
}

/** A countdown that becomes a button at `resendAtMs`. */
export function ResendButton({
  resendAtMs,
  isSending,
  onPress,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation("auth");
  const remainingMs = resendAtMs - useAtomValue(displayedTimeMsAtom);
  const remainingSec = Math.floor(remainingMs / MS_PER_SECOND);

  return remainingSec > 0 ? (
    <Text
      tabular
      variant="titleSmall"
      color="onSurfaceVariant"
      align="center"
      style={styles.countdown}
    >
      {t("code.resendCountdown", { time: formatTimecode(remainingSec) })}
    </Text>
  ) : (
    <Button
      variant="text"
      label={t("code.resend")}
      loading={isSending}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg },
});
