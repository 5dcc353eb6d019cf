import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Haptics } from "../Haptics";

export function createNativeHaptics(): Haptics {
  return { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };
}
