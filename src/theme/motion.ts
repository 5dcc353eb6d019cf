import { Easing, type WithTimingConfig } from "react-native-reanimated";

/** Reanimated skips the animation when the system's Reduce Motion setting is on. */
export const TRANSITION: WithTimingConfig = {
  duration: 250,
  easing: Easing.out(Easing.cubic),
};
