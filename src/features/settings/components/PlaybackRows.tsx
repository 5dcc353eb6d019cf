import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { updateSettings } from "../../../atoms/settingsAtoms";
import { NavigationRow } from "../../../components/rows/NavigationRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { formatSpeed } from "../../../core/i18n/formatting";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { useSettings } from "../../../hooks/useSettings";
import { SKIP_OPTIONS_SEC } from "../../../models/Settings";
import { SpeedSheet } from "../../player/components/sheets/SpeedSheet";
import { OptionRow } from "./OptionRow";

/** The most used playback settings, followed by the rows in `children`. */
export function PlaybackRows({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const navigation = useNavigation();
  const context = useServiceContext();
  const [settings, changeSettings] = useSettings();
  const [isSpeedSheetOpen, setSpeedSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <OptionRow
          icon={`rewind-${settings.skipSec}`}
          title={t("playback.skipLength")}
          options={SKIP_OPTIONS_SEC.map((seconds) => ({
            value: seconds,
            label: t("common:duration.seconds", { seconds }),
          }))}
          selectedValue={settings.skipSec}
          onSelect={(skipSec) => changeSettings({ skipSec })}
        />
        <NavigationRow
          icon="speedometer"
          title={t("playback.defaultSpeed")}
          value={formatSpeed(settings.defaultSpeed)}
          onPress={() => setSpeedSheetOpen(true)}
        />
        <NavigationRow
          icon="speaker-bluetooth"
          title={t("speakerGuide.title")}
          onPress={() => navigation.navigate("SpeakerGuide")}
        />
        {children}
      </RowGroup>
      {isSpeedSheetOpen && (
        <SpeedSheet
          title={t("playback.defaultSpeed")}
          speed={settings.defaultSpeed}
          onChange={(defaultSpeed) => updateSettings(context, { defaultSpeed })}
          onDismiss={() => setSpeedSheetOpen(false)}
        />
      )}
    </>
  );
}
