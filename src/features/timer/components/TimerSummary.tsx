import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { formatTimecode } from "../../../core/time/formatting";
import type { SleepTimer } from "../../../models/SleepTimer";
import { spacing } from "../../../theme/spacing";
import { timerRemainingSecAtom } from "../atoms/timerAtoms";
import { useTimerStatus } from "../hooks/useTimerStatus";
import { ExtendTimerButton } from "./ExtendTimerButton";

export function TimerSummary({ timer }: { timer: SleepTimer }): ReactElement {
  const remainingSec = useAtomValue(timerRemainingSecAtom) ?? 0;
  const status = useTimerStatus(timer);

  return (
    <View>
      <View style={styles.row}>
        <Text tabular role="timer" variant="displayMedium">
          {formatTimecode(remainingSec)}
        </Text>
        <ExtendTimerButton />
      </View>
      <Text color="onSurfaceVariant">{status}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
});
