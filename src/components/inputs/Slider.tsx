import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "react-native-paper";

import { clampNumber } from "../../core/math";
import { cornerRadius, MIN_TOUCH_TARGET } from "../../theme/spacing";
import { getPercentDimension } from "../percentDimension";
import { createAdjustableProps } from "./adjustableProps";

const THUMB_SIZE = 16;
const TRACK_HEIGHT = 4;
const DRAG_THRESHOLD = 4;

interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** The change for one screen reader adjustment. Defaults to `step`. */
  accessibilityStep?: number;
  /** Drawn in the sleep color, as far as it lies between `min` and `max`. */
  highlightedRange?: [start: number, end: number] | null;
  /** Called at each step of a drag, and with null when the system cancels the drag. */
  onDrag(value: number | null): void;
  onCommit(value: number): void;
}

/** The platforms' sliders can neither mark a range nor take touches over the minimum target height. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  accessibilityStep = step,
  highlightedRange,
  onDrag,
  onCommit,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const [isPressed, setPressed] = useState(false);

  const getFraction = (trackValue: number): number =>
    (trackValue - min) / (max - min);
  const thumbOffset = getPercentDimension(getFraction(value));

  function getValueAt(x: number): number {
    const offset = ((x - THUMB_SIZE / 2) / trackWidth) * (max - min);
    return clampNumber(min + Math.round(offset / step) * step, min, max);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => setPressed(true))
    .onUpdate(({ x }) => {
      if (getValueAt(x) !== value) {
        onDrag(getValueAt(x));
      }
    })
    .onEnd(({ x }, isCompleted) =>
      isCompleted ? onCommit(getValueAt(x)) : onDrag(null),
    )
    .onFinalize(() => setPressed(false));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onCommit(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        {...createAdjustableProps(label, valueText, (direction) =>
          onCommit(
            clampNumber(value + direction * accessibilityStep, min, max),
          ),
        )}
        style={styles.target}
      >
        <View
          style={[styles.track, { backgroundColor: colors.elevation.level3 }]}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <View
            style={[
              styles.segment,
              { width: thumbOffset, backgroundColor: colors.primary },
            ]}
          />
          {highlightedRange && (
            <View
              style={[
                styles.segment,
                {
                  left: getPercentDimension(getFraction(highlightedRange[0])),
                  right: getPercentDimension(
                    1 - getFraction(highlightedRange[1]),
                  ),
                  backgroundColor: colors.tertiary,
                },
              ]}
            />
          )}
          <View
            style={[
              styles.thumb,
              isPressed && styles.pressedThumb,
              { left: thumbOffset, backgroundColor: colors.primary },
            ]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    height: MIN_TOUCH_TARGET,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: TRACK_HEIGHT, borderRadius: cornerRadius.pill },
  segment: {
    position: "absolute",
    height: TRACK_HEIGHT,
    borderRadius: cornerRadius.pill,
  },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: cornerRadius.pill,
  },
  pressedThumb: { transform: [{ scale: 1.5 }] },
});
