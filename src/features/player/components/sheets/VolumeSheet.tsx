import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { BottomSheet } from "../../../../components/sheets/BottomSheet";
import { Text } from "../../../../components/Text";
import { MIN_VOLUME_DB } from "../../../../models/Settings";
import { spacing } from "../../../../theme/spacing";
import { playerServiceAtom } from "../../atoms/playerAtoms";
import { useDraftValue } from "../../hooks/useDraftValue";
import { SteppedSlider } from "../inputs/SteppedSlider";

const VOLUME_STEP_DB = 1;
/** A level this much lower sounds half as loud. */
const HALF_LOUDNESS_DB = 10;

function getLoudnessPercent(volumeDb: number): number {
  return Math.round(100 * 2 ** (volumeDb / HALF_LOUDNESS_DB));
}

export function VolumeSheet({
  onDismiss,
}: {
  onDismiss(): void;
}): ReactElement {
  const { t } = useTranslation("player");
  const player = useAtomValue(playerServiceAtom);
  const { volumeDb } = useAtomValue(userSettingsAtom);
  const { value, commitValue } = useDraftValue(volumeDb, player.setVolume);
  const valueText = t("volume.value", { percent: getLoudnessPercent(value) });

  return (
    <BottomSheet title={t("volume.title")} onDismiss={onDismiss}>
      <ScrollContent contentContainerStyle={styles.content}>
        <SteppedSlider
          decrementLabel={t("volume.decrement")}
          incrementLabel={t("volume.increment")}
          label={t("volume.title")}
          value={value}
          valueText={valueText}
          min={MIN_VOLUME_DB}
          max={0}
          step={VOLUME_STEP_DB}
          // Applied during the drag, because volume is set by ear.
          onDrag={(draggedDb) => commitValue(draggedDb ?? value)}
          onCommit={commitValue}
        />
        <Text color="onSurfaceVariant" align="center">
          {t("volume.hint")}
        </Text>
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
