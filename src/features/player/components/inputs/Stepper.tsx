import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../../../components/IconButton";
import { spacing } from "../../../../theme/spacing";

interface StepperProps {
  decrementLabel: string;
  incrementLabel: string;
  canDecrement?: boolean;
  canIncrement?: boolean;
  onStep(direction: -1 | 1): void;
  /** The current value. */
  children: ReactNode;
}

export function Stepper({
  decrementLabel,
  incrementLabel,
  canDecrement = true,
  canIncrement = true,
  onStep,
  children,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={decrementLabel}
        backgroundColor="surfaceVariant"
        disabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="plus"
        label={incrementLabel}
        backgroundColor="surfaceVariant"
        disabled={!canIncrement}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
