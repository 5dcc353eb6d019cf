import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius } from "../theme/spacing";

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** Holds the space of content that is loading. It does not shimmer, since the room is dark. */
export function Skeleton({
  width,
  height,
  borderRadius = cornerRadius.thumbnail,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius,
        backgroundColor: colors.elevation.level2,
      }}
    />
  );
}
