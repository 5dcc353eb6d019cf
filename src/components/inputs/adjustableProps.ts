import type { ViewProps } from "react-native";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The props that make a view a slider for screen readers. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: -1 | 1) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS derives its adjustable trait from this name, not from the "slider" role.
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuetext": valueText,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === "increment" ? 1 : -1),
  };
}
