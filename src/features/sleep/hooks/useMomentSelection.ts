import { useState } from "react";
import { useTranslation } from "react-i18next";

import { formatBookPosition } from "../../../core/time/formatting";
import { useClockTimeFormatter } from "../../../hooks/useClockTimeFormatter";
import type { BookWithChapters } from "../../../models/Book";
import type { ChartSelection } from "../components/chart/ChartCursor";
import type { ChartModel } from "../components/chart/chartModel";
import { findBpmAt } from "../components/chart/heartRateSeries";
import {
  type BookPosition,
  findPositionAt,
} from "../services/listeningSegments";
import type { NightDetail } from "../services/nightDetail";
import { useNightBook } from "./nightQueries";

interface MomentSelection {
  selection: ChartSelection;
  /** What played at the selected time. `book` is null if it was deleted. */
  moment: {
    clockTime: string;
    position: BookPosition;
    book: BookWithChapters | null;
  } | null;
  clearSelection(): void;
}

/** The moment of a night that the listener picked on its chart. */
export function useMomentSelection(
  detail: NightDetail,
  model: ChartModel,
): MomentSelection {
  const { t } = useTranslation("sleep");
  const formatTime = useClockTimeFormatter();
  const [timeMs, setTimeMs] = useState<number | null>(null);
  const position =
    timeMs === null ? null : findPositionAt(detail.segments, timeMs);
  const book = useNightBook(detail, position?.bookId ?? detail.night.bookId);
  const clearSelection = (): void => setTimeMs(null);

  if (timeMs === null || !position) {
    return {
      selection: { timeMs: null, label: t("chart.hint"), onSelect: setTimeMs },
      moment: null,
      clearSelection,
    };
  }

  const clockTime = formatTime(timeMs, model.utcOffsetMin);
  const bpm = findBpmAt(model.series, timeMs);
  const label = t("chart.selection", {
    time: clockTime,
    heartRate: bpm === null ? t("chart.noSignal") : t("bpm", { bpm }),
    position: formatBookPosition(position.positionSec),
  });
  return {
    selection: { timeMs, label, onSelect: setTimeMs },
    moment: book === undefined ? null : { clockTime, position, book },
    clearSelection,
  };
}
