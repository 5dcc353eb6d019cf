import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { BEDSIDE_COLORS, DARK_COLORS, LIGHT_COLORS } from "./colors";
import { TYPESCALE } from "./typography";

export const DARK_THEME: MD3Theme = {
  ...MD3DarkTheme,
  colors: DARK_COLORS,
  fonts: TYPESCALE,
};

export const LIGHT_THEME: MD3Theme = {
  ...MD3LightTheme,
  colors: LIGHT_COLORS,
  fonts: TYPESCALE,
};

export const BEDSIDE_THEME: MD3Theme = {
  ...DARK_THEME,
  colors: BEDSIDE_COLORS,
};
