import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import type { ColorName } from "../theme/colors";
import { cornerRadius, MIN_TOUCH_TARGET } from "../theme/spacing";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = MIN_TOUCH_TARGET,
  iconSize = size / 2,
  color = "onSurface",
  backgroundColor,
  disabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        backgroundColor && { backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.pill,
  },
});
