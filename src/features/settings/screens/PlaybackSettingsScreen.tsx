import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Footnote } from "../../../components/rows/Footnote";
import { RowGroup } from "../../../components/rows/RowGroup";
import { SectionTitle } from "../../../components/rows/SectionTitle";
import { SwitchRow } from "../../../components/rows/SwitchRow";
import { useSettings } from "../../../hooks/useSettings";
import { PlaybackRows } from "../components/PlaybackRows";

export function PlaybackSettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const [settings, changeSettings] = useSettings();

  return (
    <StackScreen title={t("playback.title")}>
      <ScrollContent>
        <PlaybackRows />
        <Footnote>{t("playback.note")}</Footnote>
        <SectionTitle>{t("playback.afterPause")}</SectionTitle>
        <RowGroup>
          <SwitchRow
            icon="restore"
            title={t("playback.smartRewind")}
            value={settings.smartRewind}
            onValueChange={(smartRewind) => changeSettings({ smartRewind })}
          />
        </RowGroup>
        <Footnote>{t("playback.smartRewindNote")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}
