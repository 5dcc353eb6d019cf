import {
  MS_PER_MINUTE,
  SECONDS_PER_MINUTE,
} from "../../../../core/time/constants";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { ChartModel } from "./chartModel";
import { buildHeartRateSeries } from "./heartRateSeries";

const START_MS = Date.parse("2000-01-01T22:48:00Z");
const ONSET_MS = START_MS + 24 * MS_PER_MINUTE;
const PAUSE_MS = START_MS + 34 * MS_PER_MINUTE;
const BPM_BY_MINUTE = [
  70, 71, 70.5, 69, 69.5, 70.5, 69, 68, 68.5, 70, 69.5, 68, 67.5, 68.5, 68, 67,
  67.5, 68.5, 67, 66, 65.5, 64, 63, 62.5, 61, 60.5, 60.5, 59.5, 59, 59.5, 59,
  58, 58, 58.5, 58, 57, 57.5, 57.5, 57, 56.5, 57, 57.5, 57, 56, 56.5, 56.5, 56,
  56.5,
];

/** An illustration for listeners without Premium. */
export const EXAMPLE_CHART_MODEL: ChartModel = {
  timeRange: {
    min: START_MS,
    max: START_MS + (BPM_BY_MINUTE.length - 1) * MS_PER_MINUTE,
  },
  utcOffsetMin: 0,
  series: buildHeartRateSeries(
    BPM_BY_MINUTE.map((bpm, minute) => ({
      at: formatTimestamp(START_MS + minute * MS_PER_MINUTE),
      bpm,
    })),
    SECONDS_PER_MINUTE,
  ),
  spans: [
    { startMs: START_MS, endMs: ONSET_MS, isAsleep: false },
    { startMs: ONSET_MS, endMs: PAUSE_MS, isAsleep: true },
  ],
  markers: [
    { kind: "onset", timeMs: ONSET_MS },
    { kind: "pause", timeMs: PAUSE_MS },
  ],
};
