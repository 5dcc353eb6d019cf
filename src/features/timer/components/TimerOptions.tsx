import { atom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getChapterEndSec } from "../../../core/chapters";
import { formatRoundedDuration } from "../../../core/time/formatting";
import type { TimerSelection } from "../../../models/Settings";
import {
  currentChapterAtom,
  displayedPositionSecAtom,
  speedAtom,
} from "../../player/atoms/playerAtoms";
import { Tile, TileGrid } from "../../player/components/inputs/TileGrid";
import { getListeningTimeSec } from "../../player/services/listeningTime";

const PRESET_MINUTES = [5, 10, 15, 30, 45, 60, 90];

/** Formatted here, so that the options render only when the rounded text changes. */
const chapterTimeLeftAtom = atom((get) => {
  const chapter = get(currentChapterAtom);
  return formatRoundedDuration(
    getListeningTimeSec(
      get(displayedPositionSecAtom),
      chapter ? getChapterEndSec(chapter) : 0,
      get(speedAtom),
    ),
  );
});

interface TimerOptionsProps {
  selection: TimerSelection | null;
  onSelect(selection: TimerSelection): void;
  onSelectCustom(): void;
}

export function TimerOptions({
  selection,
  onSelect,
  onSelectCustom,
}: TimerOptionsProps): ReactElement {
  const { t } = useTranslation("timer");
  const chapterTimeLeft = useAtomValue(chapterTimeLeftAtom);
  const selectedMinutes =
    selection?.mode === "minutes" ? selection.minutes : null;

  return (
    <TileGrid>
      {PRESET_MINUTES.map((minutes) => (
        <Tile
          key={minutes}
          title={String(minutes)}
          detail={t("minuteUnit")}
          isSelected={minutes === selectedMinutes}
          onPress={() => onSelect({ mode: "minutes", minutes })}
        />
      ))}
      <Tile
        title={t("custom.option")}
        isSelected={
          selectedMinutes !== null && !PRESET_MINUTES.includes(selectedMinutes)
        }
        onPress={onSelectCustom}
      />
      <Tile
        icon="book-open-page-variant-outline"
        title={t("endOfChapter")}
        detail={chapterTimeLeft}
        isSelected={selection?.mode === "endOfChapter"}
        onPress={() => onSelect({ mode: "endOfChapter" })}
      />
    </TileGrid>
  );
}
