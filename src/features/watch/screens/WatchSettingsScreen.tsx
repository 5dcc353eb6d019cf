import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { RowContent } from "../../../components/rows/RowContent";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { NextSteps } from "../components/NextSteps";
import { WatchStatusCard } from "../components/WatchStatusCard";

export function WatchSettingsScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const status = useAtomValue(watchStatusAtom);

  return (
    <StackScreen title={t("title")}>
      <ScrollContent>
        <WatchStatusCard status={status} />

        <SectionTitle>
          {t(status === "connected" ? "bedtimeTitle" : "stepsTitle")}
        </SectionTitle>
        <NextSteps status={status} />

        <SectionTitle>{t("notesTitle")}</SectionTitle>
        <RowGroup>
          {Platform.OS !== "android" && (
            <RowContent
              icon="chart-donut"
              title={t("notes.activityRings.title")}
              description={t("notes.activityRings.description")}
            />
          )}
          <RowContent
            icon="battery-heart-outline"
            title={t("notes.battery.title")}
            description={t("notes.battery.description")}
          />
          <RowContent
            icon="shield-lock-outline"
            title={t("notes.privacy.title")}
            description={t("notes.privacy.description")}
          />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
