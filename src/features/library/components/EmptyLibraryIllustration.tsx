import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Path, Rect } from "react-native-svg";

const ILLUSTRATION_SIZE = 132;

/** A stack of books under the moon. */
export function EmptyLibraryIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={ILLUSTRATION_SIZE}
        height={ILLUSTRATION_SIZE}
        viewBox="0 0 156 156"
      >
        <Circle cx={78} cy={78} r={78} fill={colors.elevation.level1} />
        <Circle cx={42} cy={38} r={2.2} fill={colors.tertiary} />
        <Circle cx={66} cy={22} r={1.5} fill={colors.tertiary} />
        <Circle cx={60} cy={56} r={1.5} fill={colors.tertiary} />
        <Path
          d="M110 26a19 19 0 1 0 15 27a16 16 0 0 1-15-27z"
          fill={colors.primary}
        />
        <Rect x={30} y={77} width={82} height={14} rx={4} fill="#2F5D50" />
        <Rect x={42} y={93} width={78} height={15} rx={4} fill="#6E3F4E" />
        <Rect x={34} y={110} width={92} height={16} rx={4} fill="#34496E" />
        <Path d="M88 77h12v27l-6-5l-6 5z" fill="#F0B86E" />
      </Svg>
    </View>
  );
}
