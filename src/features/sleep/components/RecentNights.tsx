import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SectionTitle } from "../../../components/rows/SectionTitle";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import { useRecentNightsSummary } from "../hooks/nightQueries";
import { StatisticTiles } from "./StatisticTiles";

export function RecentNights(): ReactElement | null {
  const { t } = useTranslation("sleep");
  const formatTime = useClockTimeFormatter();
  const { data: summary } = useRecentNightsSummary();
  if (!summary || summary.nightCount === 0) {
    return null;
  }
  const {
    nightCount: count,
    medianListenedBeforeOnsetSec: latencySec,
    medianOnsetTimeMs: onsetMs,
  } = summary;

  return (
    <>
      <SectionTitle>{t("recent.title", { count })}</SectionTitle>
      <StatisticTiles
        statistics={[
          {
            label: t("recent.latency"),
            value:
              latencySec === null ? null : formatRoundedDuration(latencySec),
          },
          {
            label: t("recent.onset", { count }),
            value: onsetMs === null ? null : formatTime(onsetMs, 0),
          },
          {
            label: t("recent.listened"),
            value: formatRoundedDuration(summary.totalListenedSec),
          },
        ]}
      />
    </>
  );
}
