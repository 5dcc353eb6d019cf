import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { DARK_COLORS } from "../../../theme/colors";

/** A sun on the horizon by day, a crescent by night. */
export function HorizonIllustration({
  isDaytime,
}: {
  isDaytime: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const glowColor = isDaytime ? DARK_COLORS.primary : colors.tertiary;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 310 120"
      preserveAspectRatio="xMidYMax meet"
    >
      <Circle cx={155} cy={120} r={120} fill={glowColor} fillOpacity={0.08} />
      <Circle cx={155} cy={120} r={86} fill={glowColor} fillOpacity={0.14} />
      {isDaytime ? (
        <Circle cx={155} cy={120} r={52} fill={glowColor} />
      ) : (
        <Path
          d="M158 56A26 26 0 1 0 180 92A22 22 0 0 1 158 56Z"
          fill={glowColor}
        />
      )}
      <Line
        x1={0}
        x2={310}
        y1={120}
        y2={120}
        stroke={colors.outlineVariant}
        strokeWidth={2}
      />
    </Svg>
  );
}
