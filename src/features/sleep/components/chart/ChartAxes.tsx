import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import { G, Line, Text } from "react-native-svg";

import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { useClockTimeFormatter } from "../../../../hooks/useClockTimeFormatter";
import { AXIS_COLUMN_WIDTH, PLOT_HEIGHT, SPAN_ROW_HEIGHT } from "./chartLayout";
import type { ChartModel } from "./chartModel";
import { getFraction, listTicks, selectStep } from "./scales";

const BPM_STEPS = [5, 10, 20, 50];
const TIME_STEPS_MS = [5, 10, 15, 30, 60, 120, 180, 360].map(
  (minutes) => minutes * MS_PER_MINUTE,
);
const MAX_INTERVAL_COUNT = 4;
const FONT_SIZE = 12;
const TIME_LABEL_HALF_WIDTH = 24;

/** Grid lines and labels, in coordinates whose origin is the plot's top left corner. */
export function ChartAxes({
  model,
  width,
}: {
  model: ChartModel;
  width: number;
}): ReactElement {
  const { colors, fonts } = useTheme();
  const formatTime = useClockTimeFormatter();
  const {
    timeRange,
    utcOffsetMin,
    series: { axisRange },
  } = model;

  const bpmTicks = listTicks(
    axisRange,
    selectStep(axisRange, BPM_STEPS, MAX_INTERVAL_COUNT),
  ).map((bpm) => ({
    bpm,
    y: (1 - getFraction(axisRange, bpm)) * PLOT_HEIGHT,
  }));
  const timeStepMs = selectStep(timeRange, TIME_STEPS_MS, MAX_INTERVAL_COUNT);
  const timeTicks = listTicks(
    timeRange,
    timeStepMs,
    utcOffsetMin * MS_PER_MINUTE,
  )
    .map((timeMs) => ({ timeMs, x: getFraction(timeRange, timeMs) * width }))
    .filter(({ x }) => x <= width - TIME_LABEL_HALF_WIDTH);

  return (
    <G
      fill={colors.onSurfaceVariant}
      fontFamily={fonts.bodySmall.fontFamily}
      fontSize={FONT_SIZE}
    >
      {bpmTicks.map(({ bpm, y }) => (
        <G key={bpm}>
          <Line
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.outlineVariant}
          />
          <Text x={-AXIS_COLUMN_WIDTH} y={y + FONT_SIZE / 3}>
            {bpm}
          </Text>
        </G>
      ))}
      {timeTicks.map(({ timeMs, x }) => (
        <Text
          key={timeMs}
          x={x}
          y={PLOT_HEIGHT + SPAN_ROW_HEIGHT + FONT_SIZE}
          textAnchor="middle"
        >
          {formatTime(timeMs, utcOffsetMin)}
        </Text>
      ))}
    </G>
  );
}
