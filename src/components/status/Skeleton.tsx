import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

import { cornerRadius } from "../../theme/spacing";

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

/** Presents the Skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      {...viewProps}
    />
  );
}
