import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import { G, Line, Path, Rect } from "react-native-svg";

import { PLOT_HEIGHT, SPAN_ROW_HEIGHT } from "./chartLayout";
import type { ChartModel } from "./chartModel";
import { getFraction } from "./scales";

const SPAN_HEIGHT = 8;
const SPAN_TOP = PLOT_HEIGHT + (SPAN_ROW_HEIGHT - SPAN_HEIGHT) / 2;
const MIN_SPAN_WIDTH = 2;

/** A crescent and a pause sign, centered above the origin. */
const MARKER_PATHS = {
  onset: "M1 -21A7 7 0 1 0 6.5 -11A6 6 0 0 1 1 -21Z",
  pause: "M-4.5 -20h3v11h-3ZM1.5 -20h3v11h-3Z",
};

/** Playback spans and markers, in coordinates whose origin is the plot's top left corner. */
export function ChartAnnotations({
  model,
  width,
}: {
  model: ChartModel;
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const getX = (timeMs: number): number =>
    getFraction(model.timeRange, timeMs) * width;
  const markerColors = {
    onset: colors.tertiary,
    pause: colors.onSurfaceVariant,
  };

  return (
    <G>
      {model.spans.map(({ startMs, endMs, isAsleep }, index) => (
        <Rect
          key={index}
          x={getX(startMs)}
          y={SPAN_TOP}
          width={Math.max(MIN_SPAN_WIDTH, getX(endMs) - getX(startMs))}
          height={SPAN_HEIGHT}
          rx={SPAN_HEIGHT / 2}
          fill={isAsleep ? colors.tertiary : colors.primary}
        />
      ))}
      {model.markers.map(({ kind, timeMs }) => (
        <G key={`${kind}-${timeMs}`} transform={`translate(${getX(timeMs)} 0)`}>
          <Path d={MARKER_PATHS[kind]} fill={markerColors[kind]} />
          <Line
            x1={0}
            x2={0}
            y1={-2}
            y2={SPAN_TOP}
            stroke={markerColors[kind]}
            strokeDasharray="2 4"
          />
        </G>
      ))}
    </G>
  );
}
