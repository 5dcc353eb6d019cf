import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import { Slider } from "../../../components/inputs/Slider";
import { Text } from "../../../components/Text";
import { getBookEndSec } from "../../../core/chapters";
import {
  formatRoundedDuration,
  formatTimecode,
} from "../../../core/time/formatting";
import type { Chapter } from "../../../models/Chapter";
import { spacing } from "../../../theme/spacing";
import {
  displayedPositionSecAtom,
  playerServiceAtom,
  speedAtom,
} from "../atoms/playerAtoms";
import { useDraftValue } from "../hooks/useDraftValue";
import { getNextChapterStartSec } from "../services/chapterNavigation";
import { getListeningTimeSec } from "../services/listeningTime";

/** Absolute positions in the loaded book. */
export interface PositionSpan {
  startSec: number;
  endSec: number;
}

interface ChapterScrubberProps {
  chapters: Chapter[];
  chapter: Chapter;
  highlightedSpan: PositionSpan | null;
}

export function ChapterScrubber({
  chapters,
  chapter: { startSec, durationSec },
  highlightedSpan,
}: ChapterScrubberProps): ReactElement {
  const { t } = useTranslation("player");
  const player = useAtomValue(playerServiceAtom);
  const speed = useAtomValue(speedAtom);
  const { skipSec } = useAtomValue(userSettingsAtom);
  const {
    value: positionSec,
    setDraft,
    commitValue,
  } = useDraftValue(
    useAtomValue(displayedPositionSecAtom),
    player.seekToPosition,
  );
  const endSec = getNextChapterStartSec(chapters, startSec);
  const elapsed = formatTimecode(positionSec - startSec);
  const chapterRemainingSec = getListeningTimeSec(positionSec, endSec, speed);
  const bookRemainingSec = getListeningTimeSec(
    positionSec,
    getBookEndSec(chapters),
    speed,
  );

  return (
    <View>
      <Slider
        label={t("scrubber.label")}
        value={positionSec}
        valueText={t("scrubber.value", {
          elapsed,
          duration: formatTimecode(durationSec),
        })}
        min={startSec}
        max={endSec}
        step={1}
        accessibilityStep={skipSec}
        highlightedRange={
          highlightedSpan && [highlightedSpan.startSec, highlightedSpan.endSec]
        }
        onDrag={setDraft}
        onCommit={commitValue}
      />
      <View style={styles.times}>
        <Text tabular variant="bodySmall" color="onSurfaceVariant">
          {elapsed}
        </Text>
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          align="center"
          style={styles.bookTime}
        >
          {t(
            bookRemainingSec > 0 ? "scrubber.bookTimeLeft" : "scrubber.bookEnd",
            {
              duration: formatRoundedDuration(bookRemainingSec),
            },
          )}
        </Text>
        <Text tabular variant="bodySmall" color="onSurfaceVariant">
          {t("scrubber.chapterTimeLeft", {
            duration: formatTimecode(Math.ceil(chapterRemainingSec)),
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: "row",
    gap: spacing.sm,
    // Overlaps the lower edge of the slider's touch target.
    marginTop: -spacing.md,
    paddingHorizontal: spacing.sm,
    pointerEvents: "none",
  },
  bookTime: { flex: 1 },
});
