import {
  Easing,
  FadeIn,
  FadeOut,
  type WithTimingConfig,
} from "react-native-reanimated";

const FADE_DURATION_MS = 200;

/** Reanimated skips every animation when the system's Reduce Motion setting is on. */
export const TRANSITION: WithTimingConfig = {
  duration: 250,
  easing: Easing.out(Easing.cubic),
};

export const FADE_IN = FadeIn.duration(FADE_DURATION_MS);
export const FADE_OUT = FadeOut.duration(FADE_DURATION_MS);
