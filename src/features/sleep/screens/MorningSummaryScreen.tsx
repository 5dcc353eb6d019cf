import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { displayedMinuteMsAtom } from "../../../atoms/deviceAtoms";
import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Text } from "../../../components/Text";
import { MINUTES_PER_HOUR } from "../../../core/time/constants";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { getMinuteOfDay } from "../../../core/time/localTime";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useRunAction } from "../../../hooks/useRunAction";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { spacing } from "../../../theme/spacing";
import { nightServiceAtom } from "../atoms/nightAtoms";
import { HorizonIllustration } from "../components/HorizonIllustration";
import { NightLoader } from "../components/NightLoader";
import { OnsetCard } from "../components/OnsetCard";
import { RewindButton } from "../components/RewindButton";
import type { NightDetail } from "../services/nightDetail";

type DayPeriod = "morning" | "afternoon" | "evening" | "night";

function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 23) {
    return "night";
  }
  if (hour < 12) {
    return "morning";
  }
  return hour < 18 ? "afternoon" : "evening";
}

export function MorningSummaryScreen({
  route,
}: StaticScreenProps<
  ReactNavigation.RootParamList["MorningSummary"]
>): ReactElement {
  return (
    <NightLoader nightId={route.params.nightId}>
      {(detail) => (
        <StackScreen
          dismissAction="close"
          footer={<SummaryActions detail={detail} />}
        >
          <SummaryContent detail={detail} />
        </StackScreen>
      )}
    </NightLoader>
  );
}

function SummaryContent({ detail }: { detail: NightDetail }): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "summary" });
  const { clock } = useServiceContext().platform;
  const formatTime = useClockTimeFormatter();
  const period = getDayPeriod(
    getMinuteOfDay(clock, useAtomValue(displayedMinuteMsAtom)) /
      MINUTES_PER_HOUR,
  );
  const { sleepOnsetAt, utcOffsetMin, listenedBeforeOnsetSec } = detail.night;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <HorizonIllustration
            isDaytime={period === "morning" || period === "afternoon"}
          />
        </View>
      </View>
      <Text role="heading" variant="headlineMedium" align="center">
        {t(`greetings.${period}`)}
      </Text>
      {sleepOnsetAt !== null && (
        <View accessible style={styles.onset}>
          <Text color="onSurfaceVariant" align="center">
            {t("onset")}
          </Text>
          <Text
            variant="displayLarge"
            color="tertiary"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatTime(Date.parse(sleepOnsetAt), utcOffsetMin)}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t("latency", {
              duration: formatRoundedDuration(listenedBeforeOnsetSec ?? 0),
            })}
          </Text>
        </View>
      )}
      <OnsetCard detail={detail} />
    </ScrollContent>
  );
}

function SummaryActions({
  detail: { night, book },
}: {
  detail: NightDetail;
}): ReactElement {
  const { t } = useTranslation(["sleep", "common"]);
  const navigation = useNavigation();
  const nightService = useAtomValue(nightServiceAtom);
  const runAction = useRunAction();

  if (
    !book ||
    night.sleepOnsetAt === null ||
    night.rewindOfferState === "applied"
  ) {
    return (
      <Button
        variant="tonal"
        label={t("common:actions.done")}
        onPress={navigation.goBack}
      />
    );
  }
  return (
    <>
      <RewindButton nightId={night.id} />
      <Button
        variant="neutralText"
        label={t("summary.keepPosition")}
        onPress={() =>
          runAction(nightService.dismissOffer(night.id).then(navigation.goBack))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  illustration: {
    flexGrow: 1,
    minHeight: 48,
    maxHeight: 120,
    marginBottom: spacing.sm,
  },
  onset: { marginBottom: spacing.md },
});
