import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Footnote } from "../../../components/rows/Footnote";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { useSettings } from "../../../hooks/useSettings";
import { AutoTimerSettings } from "../../timer/components/AutoTimerSettings";
import { DeleteNightsRow } from "../components/DeleteNightsRow";
import { EveningReminderRow } from "../components/EveningReminderRow";
import { OptionRow } from "../components/OptionRow";

const NIGHT_TIMEOUT_OPTIONS_MIN = [45, 60, 90, 120, 180, null];

export function SleepSettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const [settings, changeSettings] = useSettings();
  const timeoutOptions = NIGHT_TIMEOUT_OPTIONS_MIN.map((minutes) => ({
    value: minutes,
    label:
      minutes === null
        ? t("sleep.never")
        : t("common:duration.minutes", { minutes }),
  }));

  return (
    <StackScreen title={t("sleep.title")}>
      <ScrollContent>
        <SectionTitle isFirst>{t("sleep.timer")}</SectionTitle>
        <AutoTimerSettings icon="timer-outline" />
        <SectionTitle>{t("sleep.autoPause")}</SectionTitle>
        <RowGroup>
          <OptionRow
            icon="timer-sand"
            title={t("sleep.nightTimeout")}
            options={timeoutOptions}
            selectedValue={settings.nightTimeoutMin}
            onSelect={(nightTimeoutMin) => changeSettings({ nightTimeoutMin })}
          />
        </RowGroup>
        <Footnote>{t("sleep.nightTimeoutNote")}</Footnote>
        <SectionTitle>{t("sleep.notifications")}</SectionTitle>
        <RowGroup>
          <EveningReminderRow />
        </RowGroup>
        <Footnote>{t("sleep.eveningReminderNote")}</Footnote>
        <SectionTitle>{t("sleep.history")}</SectionTitle>
        <RowGroup>
          <DeleteNightsRow />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
