import type { ComponentProps, ReactElement } from "react";

import { Slider } from "../../../../components/inputs/Slider";
import { Text } from "../../../../components/Text";
import { Stepper } from "./Stepper";

interface SteppedSliderProps extends ComponentProps<typeof Slider> {
  decrementLabel: string;
  incrementLabel: string;
}

/** A slider under its value, with a button for one step in each direction. */
export function SteppedSlider({
  decrementLabel,
  incrementLabel,
  ...sliderProps
}: SteppedSliderProps): ReactElement {
  const { value, valueText, min, max, step, onCommit } = sliderProps;

  return (
    <>
      <Stepper
        decrementLabel={decrementLabel}
        incrementLabel={incrementLabel}
        canDecrement={value > min}
        canIncrement={value < max}
        onStep={(direction) => onCommit(value + direction * step)}
      >
        <Text tabular variant="displayMedium">
          {valueText}
        </Text>
      </Stepper>
      <Slider {...sliderProps} />
    </>
  );
}
