import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { BottomSheet } from "../../../components/sheets/BottomSheet";
import { Text } from "../../../components/Text";
import type { TimerSelection } from "../../../models/Settings";
import { spacing } from "../../../theme/spacing";
import { sleepTimerAtom, timerServiceAtom } from "../atoms/timerAtoms";
import { useStartTimer } from "../hooks/useStartTimer";
import { AutoTimerSettings } from "./AutoTimerSettings";
import { CustomTimerForm } from "./CustomTimerForm";
import { TimerOptions } from "./TimerOptions";
import { TimerSummary } from "./TimerSummary";

export function TimerSheet({ onDismiss }: { onDismiss(): void }): ReactElement {
  const { t } = useTranslation(["timer", "common"]);
  const timerService = useAtomValue(timerServiceAtom);
  const timer = useAtomValue(sleepTimerAtom);
  const startTimer = useStartTimer();
  const [isEditingLength, setEditingLength] = useState(false);
  const headerAction = isEditingLength
    ? {
        label: t("common:actions.back"),
        onPress: () => setEditingLength(false),
      }
    : timer && { label: t("cancel"), onPress: timerService.cancelTimer };

  function selectTimer(selection: TimerSelection): void {
    onDismiss();
    startTimer(selection);
  }

  return (
    <BottomSheet
      title={t("title")}
      headerAction={
        headerAction && <Button compact variant="text" {...headerAction} />
      }
      onDismiss={onDismiss}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        {isEditingLength ? (
          <CustomTimerForm onSubmit={selectTimer} />
        ) : (
          <>
            {timer ? (
              <TimerSummary timer={timer} />
            ) : (
              <Text color="onSurfaceVariant">{t("hint")}</Text>
            )}
            <TimerOptions
              selection={timer?.selection ?? null}
              onSelect={selectTimer}
              onSelectCustom={() => setEditingLength(true)}
            />
            <View style={styles.autoTimer}>
              <AutoTimerSettings />
            </View>
          </>
        )}
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  // The group's card has the sheet's color, so its padding would look like an indent.
  autoTimer: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
