import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../../../components/Icon";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { Text } from "../../../components/Text";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../../core/time/constants";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useSettings } from "../../../hooks/useSettings";
import { spacing } from "../../../theme/spacing";
import { Stepper } from "../../player/components/inputs/Stepper";

const STEP_MINUTES = 30;
const MINUTES_PER_DAY = MS_PER_DAY / MS_PER_MINUTE;

function useMinuteOfDayFormatter(): (minuteOfDay: number) => string {
  const formatTime = useClockTimeFormatter();
  return (minuteOfDay) => formatTime(minuteOfDay * MS_PER_MINUTE, 0);
}

/** The "Start every night" switch and, while it is on, its hours. */
export function AutoTimerSettings({ icon }: { icon?: IconName }): ReactElement {
  const { t } = useTranslation("timer");
  const formatMinuteOfDay = useMinuteOfDayFormatter();
  const [settings, changeSettings] = useSettings();
  const startMinute = settings.autoTimerStartMinuteOfDay;
  const endMinute = settings.autoTimerEndMinuteOfDay;

  return (
    <RowGroup>
      <SwitchRow
        icon={icon}
        title={t("auto.title")}
        description={t(
          startMinute === endMinute ? "auto.allDay" : "auto.hours",
          {
            start: formatMinuteOfDay(startMinute),
            end: formatMinuteOfDay(endMinute),
          },
        )}
        value={settings.autoTimer}
        onValueChange={(autoTimer) => changeSettings({ autoTimer })}
      />
      {settings.autoTimer && (
        <BoundaryRow
          boundary="start"
          minuteOfDay={startMinute}
          onChange={(minute) =>
            changeSettings({ autoTimerStartMinuteOfDay: minute })
          }
        />
      )}
      {settings.autoTimer && (
        <BoundaryRow
          boundary="end"
          minuteOfDay={endMinute}
          onChange={(minute) =>
            changeSettings({ autoTimerEndMinuteOfDay: minute })
          }
        />
      )}
    </RowGroup>
  );
}

interface BoundaryRowProps {
  boundary: "start" | "end";
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

function BoundaryRow({
  boundary,
  minuteOfDay,
  onChange,
}: BoundaryRowProps): ReactElement {
  const { t } = useTranslation("timer");
  const formatMinuteOfDay = useMinuteOfDayFormatter();
  const time = formatMinuteOfDay(minuteOfDay);

  return (
    <View style={styles.row}>
      <Text variant="bodyLarge">{t(`auto.${boundary}.title`)}</Text>
      <Stepper
        decrementLabel={t(`auto.${boundary}.decrement`, { time })}
        incrementLabel={t(`auto.${boundary}.increment`, { time })}
        onStep={(direction) =>
          onChange(
            (minuteOfDay + direction * STEP_MINUTES + MINUTES_PER_DAY) %
              MINUTES_PER_DAY,
          )
        }
      >
        <Text tabular variant="titleMedium" align="center" style={styles.time}>
          {time}
        </Text>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: spacing.sm,
  },
  time: { minWidth: 72 },
});
