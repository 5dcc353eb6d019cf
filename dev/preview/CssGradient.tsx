import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";

import type { LinearGradientProps } from "../../src/core/platform/Platform";

export function CssGradient({
  colors,
  style,
}: LinearGradientProps): ReactElement {
  // react-native-web passes this CSS property through.
  const gradientStyle = {
    backgroundImage: `linear-gradient(${colors.join(", ")})`,
  } as ViewStyle;
  return <View style={[style, gradientStyle]} />;
}
