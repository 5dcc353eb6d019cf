import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";

import { createAdjustableProps } from "../../../../components/inputs/adjustableProps";
import { clampNumber } from "../../../../core/math";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { MARKER_ROW_HEIGHT, TIME_ROW_HEIGHT } from "./chartLayout";
import type { ChartModel } from "./chartModel";
import { getFraction } from "./scales";

/** Leaves vertical drags to the scroll view. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_STEP_MS = MS_PER_MINUTE;

export interface ChartSelection {
  /** Null until the listener picks a moment. */
  timeMs: number | null;
  /** Describes the moment at `timeMs`, or how to pick one. */
  label: string;
  onSelect(timeMs: number): void;
}

interface ChartCursorProps {
  model: ChartModel;
  width: number;
  description: string;
  selection: ChartSelection;
}

/** Covers the plot and picks a moment by tap, drag or screen reader. */
export function ChartCursor({
  model,
  width,
  description,
  selection,
}: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const { timeRange, markers } = model;

  function selectTime(timeMs: number): void {
    selection.onSelect(clampNumber(timeMs, timeRange.min, timeRange.max));
  }

  function selectPoint({ x }: { x: number }): void {
    selectTime(timeRange.min + (x / width) * (timeRange.max - timeRange.min));
  }

  function adjustTime(direction: -1 | 1): void {
    selectTime(
      (selection.timeMs ?? markers.at(0)?.timeMs ?? timeRange.min) +
        direction * ACCESSIBILITY_STEP_MS,
    );
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onChange(selectPoint),
    Gesture.Tap().runOnJS(true).onStart(selectPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...createAdjustableProps(description, selection.label, adjustTime)}
        style={StyleSheet.absoluteFill}
      >
        {selection.timeMs !== null && (
          <View
            style={[
              styles.cursor,
              {
                left: getFraction(timeRange, selection.timeMs) * width,
                backgroundColor: colors.primary,
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: "absolute",
    top: MARKER_ROW_HEIGHT,
    bottom: TIME_ROW_HEIGHT,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
});
