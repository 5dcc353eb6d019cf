import { memo, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { G } from "react-native-svg";

import { TRANSITION } from "../../../../theme/motion";
import { ChartAnnotations } from "./ChartAnnotations";
import { ChartAxes } from "./ChartAxes";
import {
  AXIS_COLUMN_WIDTH,
  MARKER_ROW_HEIGHT,
  PLOT_HEIGHT,
} from "./chartLayout";
import type { ChartModel } from "./chartModel";
import { HeartRateLine } from "./HeartRateLine";

/** Fills its parent. `width` is that of the plot alone. The line is revealed from the left. */
export const ChartPlot = memo(
  ({ model, width }: { model: ChartModel; width: number }): ReactElement => {
    const revealedWidth = useSharedValue(0);
    const revealStyle = useAnimatedStyle(() => ({
      width: revealedWidth.get(),
    }));
    useEffect(
      () => revealedWidth.set(withTiming(width, TRANSITION)),
      [revealedWidth, width],
    );

    return (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <G transform={`translate(${AXIS_COLUMN_WIDTH} ${MARKER_ROW_HEIGHT})`}>
            <ChartAxes model={model} width={width} />
            <ChartAnnotations model={model} width={width} />
          </G>
        </Svg>
        <Animated.View style={[styles.line, revealStyle]}>
          <HeartRateLine
            series={model.series}
            timeRange={model.timeRange}
            width={width}
            height={PLOT_HEIGHT}
          />
        </Animated.View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    top: MARKER_ROW_HEIGHT,
    left: AXIS_COLUMN_WIDTH,
    overflow: "hidden",
  },
});
