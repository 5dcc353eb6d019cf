import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import type { Night, NightHistoryEntry } from "../../../models/Night";
import {
  cornerRadius,
  MIN_TOUCH_TARGET,
  spacing,
} from "../../../theme/spacing";

interface NightOutcome {
  kind: "asleep" | "listening" | "timer" | "speakerLost" | "stopped";
  at: string;
}

function getOutcome({
  sleepOnsetAt,
  state,
  startedAt,
  pausedAt,
  endedAt,
  pauseReason,
}: Night): NightOutcome {
  if (sleepOnsetAt !== null) {
    return { kind: "asleep", at: sleepOnsetAt };
  }
  if (state === "listening") {
    return { kind: "listening", at: startedAt };
  }
  return {
    kind:
      pauseReason === "timer" || pauseReason === "speakerLost"
        ? pauseReason
        : "stopped",
    at: pausedAt ?? endedAt ?? startedAt,
  };
}

export const NightRow = memo(
  ({ night }: { night: NightHistoryEntry }): ReactElement => {
    const { t } = useTranslation("sleep");
    const navigation = useNavigation();
    const formatTime = useClockTimeFormatter();
    const date = parseISO(night.nightDate);
    const outcome = getOutcome(night);
    const details = [
      ...(night.kind === "nap" ? [t("tonight.nap")] : []),
      night.listenedBeforeOnsetSec === null
        ? formatRoundedDuration(night.listenedSec)
        : t("history.latency", {
            duration: formatRoundedDuration(night.listenedBeforeOnsetSec),
          }),
      night.bookTitle ?? t("deletedBook"),
    ];

    return (
      <Touchable
        style={styles.row}
        onPress={() =>
          navigation.navigate("NightDetail", { nightId: night.id })
        }
      >
        <Card style={styles.date}>
          <Text variant="labelSmall" color="onSurfaceVariant">
            {format(date, "EEE")}
          </Text>
          <Text variant="headlineSmall">{format(date, "d")}</Text>
        </Card>
        <View style={styles.labels}>
          <Text variant="titleMedium">
            {t(`history.${outcome.kind}`, {
              time: formatTime(Date.parse(outcome.at), night.utcOffsetMin),
            })}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={2}>
            {details.join(" · ")}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  date: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.xs,
    borderRadius: cornerRadius.control,
  },
  labels: { flex: 1 },
});
