import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import type { MD3Theme } from "react-native-paper";

type Typescale = MD3Theme["fonts"];

/** The largest system text size that the layouts support. */
export const MAX_FONT_SCALE = 2;

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_500Medium,
  Figtree_600SemiBold,
  Literata_400Regular,
  Literata_600SemiBold,
};

/** Each weight is its own family, so `fontWeight` stays normal and no bold is synthesized. */
function createTypeStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
): Typescale["bodyMedium"] {
  return {
    fontFamily,
    fontSize,
    lineHeight,
    fontWeight: "normal",
    letterSpacing: 0,
  };
}

/**
 * Display is for large figures, headline for titles, and the rest for interface text. Android clips
 * text to its line box, and Literata's descenders need a line of 1.33 × the font size.
 */
export const TYPESCALE: Typescale = {
  default: {
    fontFamily: "Figtree_400Regular",
    fontWeight: "normal",
    letterSpacing: 0,
  },
  displayLarge: createTypeStyle("Literata_400Regular", 68, 84),
  displayMedium: createTypeStyle("Literata_400Regular", 46, 56),
  displaySmall: createTypeStyle("Literata_400Regular", 34, 46),
  headlineLarge: createTypeStyle("Literata_600SemiBold", 30, 40),
  headlineMedium: createTypeStyle("Literata_600SemiBold", 22, 30),
  headlineSmall: createTypeStyle("Literata_600SemiBold", 17, 23),
  titleLarge: createTypeStyle("Figtree_600SemiBold", 19, 24),
  titleMedium: createTypeStyle("Figtree_600SemiBold", 16, 22),
  titleSmall: createTypeStyle("Figtree_600SemiBold", 15, 20),
  bodyLarge: createTypeStyle("Figtree_400Regular", 16, 22),
  bodyMedium: createTypeStyle("Figtree_400Regular", 15, 21),
  bodySmall: createTypeStyle("Figtree_400Regular", 13, 18),
  labelLarge: createTypeStyle("Figtree_500Medium", 15, 20),
  labelMedium: createTypeStyle("Figtree_600SemiBold", 13, 18),
  labelSmall: createTypeStyle("Figtree_500Medium", 12, 16),
};
