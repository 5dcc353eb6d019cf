import type { MD3Theme } from "react-native-paper";

type ThemeColors = MD3Theme["colors"];

export type ColorName = Exclude<keyof ThemeColors, "elevation">;

type Palette = typeof DARK_PALETTE;

/** Amber (primary) means awake and listening. Lavender (tertiary) means asleep. */
const DARK_PALETTE = {
  background: "#0F0E17",
  level1: "#1A1826",
  level2: "#232032",
  level3: "#2D2A3F",
  onSurface: "#ECE6DA",
  onSurfaceVariant: "#A9A3B5",
  outline: "#7A748A",
  outlineVariant: "#2F2C40",
  primary: "#F0B86E",
  onPrimary: "#2E1C00",
  primaryContainer: "#3A2C1A",
  onPrimaryContainer: "#FBDDB0",
  tertiary: "#B9B2F5",
  onTertiary: "#1F1A52",
  tertiaryContainer: "#27234A",
  onTertiaryContainer: "#E1DDFF",
  error: "#F2A79E",
  errorContainer: "#3B2023",
};

const LIGHT_PALETTE: Palette = {
  background: "#FAF6EE",
  level1: "#F2ECE0",
  level2: "#ECE4D5",
  level3: "#E2D9C8",
  onSurface: "#211E2B",
  onSurfaceVariant: "#5F596B",
  outline: "#7F7889",
  outlineVariant: "#DDD4C4",
  primary: "#85500D",
  onPrimary: "#FFFFFF",
  primaryContainer: "#F6DDB6",
  onPrimaryContainer: "#3A2100",
  tertiary: "#5249A3",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#E6E2FB",
  onTertiaryContainer: "#1F1A52",
  error: "#A8342A",
  errorContainer: "#F8DFDA",
};

const BEDSIDE_BACKGROUND = "#000000";
const BEDSIDE_CONTENT = "#A06C34";
const BEDSIDE_OUTLINE = "#3A2610";

const BEDSIDE_PALETTE: Palette = {
  background: BEDSIDE_BACKGROUND,
  level1: BEDSIDE_BACKGROUND,
  level2: BEDSIDE_BACKGROUND,
  level3: BEDSIDE_BACKGROUND,
  onSurface: BEDSIDE_CONTENT,
  onSurfaceVariant: BEDSIDE_CONTENT,
  outline: BEDSIDE_CONTENT,
  outlineVariant: BEDSIDE_OUTLINE,
  primary: BEDSIDE_OUTLINE,
  onPrimary: BEDSIDE_CONTENT,
  primaryContainer: BEDSIDE_BACKGROUND,
  onPrimaryContainer: BEDSIDE_CONTENT,
  tertiary: BEDSIDE_CONTENT,
  onTertiary: BEDSIDE_BACKGROUND,
  tertiaryContainer: BEDSIDE_BACKGROUND,
  onTertiaryContainer: BEDSIDE_CONTENT,
  error: BEDSIDE_CONTENT,
  errorContainer: BEDSIDE_BACKGROUND,
};

/** Fills every MD3 role from `palette`, so none of Paper's default colors remains. */
function expandPalette({
  level1,
  level2,
  level3,
  ...roles
}: Palette): ThemeColors {
  return {
    ...roles,
    onBackground: roles.onSurface,
    surface: roles.background,
    surfaceVariant: level2,
    surfaceDisabled: level2,
    onSurfaceDisabled: roles.outline,
    secondary: roles.primary,
    onSecondary: roles.onPrimary,
    secondaryContainer: roles.primaryContainer,
    onSecondaryContainer: roles.onPrimaryContainer,
    onError: roles.background,
    onErrorContainer: roles.error,
    inverseSurface: level3,
    inverseOnSurface: roles.onSurface,
    inversePrimary: roles.primary,
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(0, 0, 0, 0.65)",
    elevation: {
      level0: "transparent",
      level1,
      level2,
      level3,
      level4: level3,
      level5: level3,
    },
  };
}

export const DARK_COLORS = expandPalette(DARK_PALETTE);
export const LIGHT_COLORS = expandPalette(LIGHT_PALETTE);
export const BEDSIDE_COLORS = expandPalette(BEDSIDE_PALETTE);
