import { useEffect } from "react";
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { TRANSITION } from "../theme/motion";

/** Animates from 0 to 1 when the component mounts. */
export function useEntryFraction(): SharedValue<number> {
  const fraction = useSharedValue(0);
  useEffect(() => fraction.set(withTiming(1, TRANSITION)), [fraction]);
  return fraction;
}
