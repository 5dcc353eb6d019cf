import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { getCoverStyle } from "../../../components/book/coverStyle";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { Book } from "../../../models/Book";

const ARTWORK_BLUR_RADIUS = 60;
/** Keeps the header readable over any color. */
const STRONG_OVERLAY_ALPHA_HEX = "D4";
/** Enough for the generated covers in the dark theme, whose colors are all dark. */
const WEAK_OVERLAY_ALPHA_HEX = "70";

/** The cover's color, fading into the background. */
export function PlayerBackdrop({ book }: { book: Book }): ReactElement {
  const { colors, dark } = useTheme();
  const { fileSystem, LinearGradient } = useServiceContext().platform;
  const { palette } = getCoverStyle(book.title);
  const alphaHex =
    dark && book.coverPath === null
      ? WEAK_OVERLAY_ALPHA_HEX
      : STRONG_OVERLAY_ALPHA_HEX;

  return (
    <View
      aria-hidden
      style={[styles.backdrop, { backgroundColor: palette.background }]}
    >
      {book.coverPath !== null && (
        <Image
          source={{ uri: fileSystem.getFileUri(book.coverPath) }}
          blurRadius={ARTWORK_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={[colors.background + alphaHex, colors.background]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: "absolute",
    top: 0,
    width: "100%",
    height: "55%",
    overflow: "hidden",
  },
});
