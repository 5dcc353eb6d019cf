import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ScrollContent } from "../../../../components/layout/ScrollContent";
import { BottomSheet } from "../../../../components/sheets/BottomSheet";
import { formatSpeed } from "../../../../core/i18n/formatting";
import { MAX_SPEED, MIN_SPEED } from "../../../../models/Settings";
import { spacing } from "../../../../theme/spacing";
import { useDraftValue } from "../../hooks/useDraftValue";
import { SteppedSlider } from "../inputs/SteppedSlider";
import { Tile, TileGrid } from "../inputs/TileGrid";

const SPEED_STEP = 0.05;
const SPEED_PRESETS = [0.75, 0.9, 1, 1.1, 1.25, 1.5, 2, 3];

interface SpeedSheetProps {
  title: string;
  speed: number;
  onChange(speed: number): Promise<void> | void;
  onDismiss(): void;
}

/** Removes the floating-point error of added steps. */
function roundSpeed(speed: number): number {
  return Number(speed.toFixed(2));
}

export function SpeedSheet({
  title,
  speed,
  onChange,
  onDismiss,
}: SpeedSheetProps): ReactElement {
  const { t } = useTranslation("player");
  const { value, setDraft, commitValue } = useDraftValue(speed, onChange);
  const commitSpeed = (newSpeed: number): void =>
    commitValue(roundSpeed(newSpeed));

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollContent contentContainerStyle={styles.content}>
        <SteppedSlider
          decrementLabel={t("speed.decrement")}
          incrementLabel={t("speed.increment")}
          label={title}
          value={value}
          valueText={formatSpeed(value)}
          min={MIN_SPEED}
          max={MAX_SPEED}
          step={SPEED_STEP}
          onDrag={setDraft}
          onCommit={commitSpeed}
        />
        <TileGrid>
          {SPEED_PRESETS.map((preset) => (
            <Tile
              key={preset}
              title={formatSpeed(preset)}
              isSelected={preset === roundSpeed(value)}
              onPress={() => commitSpeed(preset)}
            />
          ))}
        </TileGrid>
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
