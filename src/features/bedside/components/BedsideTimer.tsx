import { atom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { SECONDS_PER_MINUTE } from "../../../core/time/constants";
import { formatRoundedDuration } from "../../../core/time/formatting";
import type { SleepTimer } from "../../../models/SleepTimer";
import { spacing } from "../../../theme/spacing";
import { activeNightAtom } from "../../sleep/atoms/nightAtoms";
import {
  sleepTimerAtom,
  timerRemainingSecAtom,
} from "../../timer/atoms/timerAtoms";
import { ExtendTimerButton } from "../../timer/components/ExtendTimerButton";
import { useStartTimer } from "../../timer/hooks/useStartTimer";
import { useTimerStatus } from "../../timer/hooks/useTimerStatus";
import type { TapDispatcher } from "../hooks/useDoubleTap";

/** Whole minutes, because moving digits draw the eye in a dark room. */
const remainingMinutesAtom = atom((get) =>
  Math.ceil((get(timerRemainingSecAtom) ?? 0) / SECONDS_PER_MINUTE),
);

interface BedsideTimerProps {
  dispatchTap: TapDispatcher;
}

export function BedsideTimer({ dispatchTap }: BedsideTimerProps): ReactElement {
  const timer = useAtomValue(sleepTimerAtom);
  return (
    <View style={styles.container}>
      {timer ? (
        <>
          <RemainingTime timer={timer} />
          <ExtendTimerButton dispatchTap={dispatchTap} />
        </>
      ) : (
        <TimerOffer dispatchTap={dispatchTap} />
      )}
    </View>
  );
}

function RemainingTime({ timer }: { timer: SleepTimer }): ReactElement {
  const { t } = useTranslation("bedside");
  const remainingMinutes = useAtomValue(remainingMinutesAtom);
  const status = useTimerStatus(timer);

  return (
    <>
      <Text role="timer" variant="displayLarge">
        {remainingMinutes}
        <Text variant="displaySmall" style={styles.unit}>
          {t("timer.minuteUnit")}
        </Text>
      </Text>
      <Text align="center">{status}</Text>
    </>
  );
}

/** Offers the last-used timer. */
function TimerOffer({ dispatchTap }: BedsideTimerProps): ReactElement {
  const { t } = useTranslation("bedside");
  const { lastTimer } = useAtomValue(userSettingsAtom);
  const isNightActive = useAtomValue(activeNightAtom) !== null;
  const startTimer = useStartTimer();
  const label =
    lastTimer.mode === "minutes"
      ? t("timer.startMinutes", {
          duration: formatRoundedDuration(
            lastTimer.minutes * SECONDS_PER_MINUTE,
          ),
        })
      : t("timer.startEndOfChapter");

  return (
    <>
      {isNightActive && <Icon name="weather-night" size={40} />}
      <Text variant="displaySmall" align="center" style={styles.title}>
        {t(isNightActive ? "night.listening" : "timer.off")}
      </Text>
      <Button
        variant="neutralText"
        icon="timer-outline"
        label={label}
        onPress={() => dispatchTap(() => startTimer(lastTimer))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Both states have this height, so the play button stays under the thumb.
  container: {
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: 160,
  },
  title: { marginVertical: spacing.sm },
  // A nested line height would replace that of the whole line.
  unit: { lineHeight: undefined },
});
