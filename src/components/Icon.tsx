import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

import type { ColorName } from "../theme/colors";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 24,
  color = "onSurfaceVariant",
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
