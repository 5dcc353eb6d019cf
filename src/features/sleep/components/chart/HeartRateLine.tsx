import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";

import type { HeartRatePoint, HeartRateSeries } from "./heartRateSeries";
import { getFraction, type Range } from "./scales";

interface HeartRateLineProps {
  series: HeartRateSeries;
  timeRange: Range;
  width: number;
  height: number;
}

export function HeartRateLine({
  series,
  timeRange,
  width,
  height,
}: HeartRateLineProps): ReactElement {
  const { colors } = useTheme();
  const getX = ({ timeMs }: HeartRatePoint): string =>
    (getFraction(timeRange, timeMs) * width).toFixed(1);
  const getY = ({ bpm }: HeartRatePoint): string =>
    ((1 - getFraction(series.axisRange, bpm)) * height).toFixed(1);

  // "h0" makes a run of one point visible as a dot.
  const buildLinePath = (run: HeartRatePoint[]): string =>
    `M${run.map((point) => `${getX(point)} ${getY(point)}`).join("L")}h0`;
  const buildAreaPath = (run: HeartRatePoint[]): string =>
    `${buildLinePath(run)}V${height}H${getX(run[0])}Z`;

  return (
    <Svg width={width} height={height}>
      <Path
        d={series.runs.map(buildAreaPath).join("")}
        fill={colors.tertiary}
        fillOpacity={0.1}
      />
      <Path
        d={series.runs.map(buildLinePath).join("")}
        fill="none"
        stroke={colors.onSurface}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
