import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { Icon } from "../../../components/Icon";
import { ProgressBar } from "../../../components/status/ProgressBar";
import { Text } from "../../../components/Text";
import { formatRoundedDuration } from "../../../core/time/formatting";
import type { LibraryBook } from "../../../models/LibraryBook";
import { spacing } from "../../../theme/spacing";
import {
  displayedPositionSecAtom,
  speedAtom,
} from "../../player/atoms/playerAtoms";
import { formatTimeLeft } from "../../player/services/listeningTime";

interface BookProgressProps {
  book: Pick<LibraryBook, "durationSec" | "positionSec" | "speed" | "status">;
  /** "column" puts a full-width bar above the text. */
  layout?: "row" | "column";
}

export function BookProgress({
  book: { durationSec, positionSec, speed, status },
  layout = "row",
}: BookProgressProps): ReactElement {
  const { t } = useTranslation("library");
  const { defaultSpeed } = useAtomValue(userSettingsAtom);
  const fraction = positionSec / durationSec;
  const isRow = layout === "row";

  return (
    <View style={isRow ? styles.row : styles.column}>
      {status === "started" && (
        <ProgressBar fraction={fraction} style={isRow && styles.shortBar} />
      )}
      {status === "finished" && (
        <Icon name="check-circle" size={16} color="primary" />
      )}
      <Text
        tabular
        variant="bodySmall"
        color="onSurfaceVariant"
        style={styles.text}
      >
        {t(`progress.${status}`, {
          duration: formatRoundedDuration(durationSec),
          percent: Math.floor(fraction * 100),
          timeLeft: formatTimeLeft(
            positionSec,
            durationSec,
            speed ?? defaultSpeed,
          ),
        })}
      </Text>
    </View>
  );
}

/** The progress of the loaded book. It is the only part of these screens that a position update renders. */
export function LiveBookProgress({
  durationSec,
  layout,
}: {
  durationSec: number;
  layout?: BookProgressProps["layout"];
}): ReactElement {
  const positionSec = useAtomValue(displayedPositionSecAtom);
  const speed = useAtomValue(speedAtom);
  return (
    <BookProgress
      book={{ durationSec, positionSec, speed, status: "started" }}
      layout={layout}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  column: { gap: 6 },
  shortBar: { width: 72, flexShrink: 1 },
  text: { flexShrink: 1 },
});
