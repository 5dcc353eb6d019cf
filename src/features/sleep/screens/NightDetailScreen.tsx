import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useAtomValue } from "jotai";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useRunAction } from "../../../hooks/useRunAction";
import type { Night } from "../../../models/Night";
import { spacing } from "../../../theme/spacing";
import { nightServiceAtom } from "../atoms/nightAtoms";
import { BookPositionCard } from "../components/BookPositionCard";
import { buildChartModel } from "../components/chart/chartModel";
import { NightChart } from "../components/chart/NightChart";
import { DeleteNightButton } from "../components/DeleteNightButton";
import { NightLoader } from "../components/NightLoader";
import { OnsetCard } from "../components/OnsetCard";
import { RewindButton } from "../components/RewindButton";
import { StatisticTiles } from "../components/StatisticTiles";
import { useMomentSelection } from "../hooks/useMomentSelection";
import type { BookPosition } from "../services/listeningSegments";
import type { NightDetail } from "../services/nightDetail";

export function NightDetailScreen({
  route,
}: StaticScreenProps<
  ReactNavigation.RootParamList["NightDetail"]
>): ReactElement {
  return (
    <NightLoader nightId={route.params.nightId}>
      {(detail) => <NightDetailContent detail={detail} />}
    </NightLoader>
  );
}

function NightDetailContent({ detail }: { detail: NightDetail }): ReactElement {
  const { t } = useTranslation("sleep");
  const { night } = detail;
  const model = useMemo(() => buildChartModel(detail), [detail]);
  const { selection, moment, clearSelection } = useMomentSelection(
    detail,
    model,
  );
  const date = format(parseISO(night.nightDate), "EEEE d MMMM");
  const canRewind = detail.book !== null && night.sleepOnsetAt !== null;

  return (
    <StackScreen
      title={night.kind === "nap" ? t("detail.napTitle", { date }) : date}
      actions={<DeleteNightButton nightId={night.id} />}
      footer={
        moment?.book ? (
          <SelectionActions
            nightId={night.id}
            position={moment.position}
            onCancel={clearSelection}
          />
        ) : (
          canRewind && <RewindButton nightId={night.id} />
        )
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <NightTimes night={night} />
        <NightChart
          title={t("chart.title")}
          model={model}
          selection={selection}
        />
        {moment ? (
          <BookPositionCard
            book={moment.book}
            positionSec={moment.position.positionSec}
            caption={t("detail.selectionCaption", { time: moment.clockTime })}
          />
        ) : (
          <OnsetCard detail={detail} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

function NightTimes({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "detail" });
  const formatTime = useClockTimeFormatter();
  const formatEventTime = (at: string | null): string | null =>
    at && formatTime(Date.parse(at), night.utcOffsetMin);

  return (
    <StatisticTiles
      statistics={[
        { label: t("started"), value: formatEventTime(night.startedAt) },
        { label: t("fellAsleep"), value: formatEventTime(night.sleepOnsetAt) },
        { label: t("paused"), value: formatEventTime(night.pausedAt) },
      ]}
    />
  );
}

interface SelectionActionsProps {
  nightId: string;
  position: BookPosition;
  onCancel(): void;
}

function SelectionActions({
  nightId,
  position,
  onCancel,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation(["sleep", "common"]);
  const navigation = useNavigation();
  const nightService = useAtomValue(nightServiceAtom);
  const runAction = useRunAction();

  async function playFromPosition(): Promise<void> {
    await nightService.playFromPosition(nightId, position);
    navigation.navigate("Player");
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        label={t("common:actions.cancel")}
        onPress={onCancel}
        style={styles.action}
      />
      <Button
        icon="play"
        label={t("detail.playFromHere")}
        onPress={() => runAction(playFromPosition())}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
