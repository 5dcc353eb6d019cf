import type { DimensionValue } from "react-native";

import { clampNumber } from "../core/math";

/** Limits `fraction` to the range from 0 to 1, and returns it as a style's percentage. */
export function getPercentDimension(fraction: number): DimensionValue {
  return `${clampNumber(fraction, 0, 1) * 100}%`;
}
