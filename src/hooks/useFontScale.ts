import { useWindowDimensions } from "react-native";

import { clampNumber } from "../core/math";
import { MAX_FONT_SCALE } from "../theme/typography";

/** The factor by which the system's text size enlarges the app's text. */
export function useFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
