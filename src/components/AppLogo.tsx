import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { DARK_COLORS } from "../theme/colors";

/** The app icon: a bookmark with a crescent. It is the same in both themes. */
export function AppLogo({ size }: { size: number }): ReactElement {
  const { primary, tertiaryContainer } = DARK_COLORS;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={22} fill={tertiaryContainer} />
      <Path d="M29 0H71V82L50 67L29 82Z" fill={primary} />
      <Circle cx={50} cy={37} r={13} fill={tertiaryContainer} />
      <Circle cx={57} cy={32} r={11.3} fill={primary} />
    </Svg>
  );
}
