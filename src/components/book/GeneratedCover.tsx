import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { TYPESCALE } from "../../theme/typography";
import {
  COVER_ACCENT_COLOR,
  COVER_TEXT_COLOR,
  type CoverMotifName,
  getCoverStyle,
} from "./coverStyle";

const MIN_SIZE_WITH_AUTHOR = 130;
const LONG_TITLE_LENGTH = 30;

interface Motif {
  moon: { cx: number; cy: number; r: number };
  midgroundPath: string;
  foregroundPath: string;
}

/** Drawn in a 100 × 100 box, whose upper half stays free for the title. */
const MOTIFS: Record<CoverMotifName, Motif> = {
  hills: {
    moon: { cx: 47, cy: 65, r: 12 },
    midgroundPath: "M0 72Q25 58 52 70T100 67V100H0Z",
    foregroundPath: "M0 81Q28 90 55 81T100 81V100H0Z",
  },
  sea: {
    moon: { cx: 70, cy: 68, r: 12 },
    midgroundPath: "M0 72Q8 68 17 72T34 72T51 72T68 72T85 72T102 72V100H0Z",
    foregroundPath: "M0 82Q12 87 25 82T50 82T75 82T100 82V100H0Z",
  },
  mountains: {
    moon: { cx: 52, cy: 64, r: 9 },
    midgroundPath: "M0 76L22 59L48 78L76 56L100 75V100H0Z",
    foregroundPath: "M0 84L14 78L36 85L60 74L84 85L100 80V100H0Z",
  },
  forest: {
    moon: { cx: 28, cy: 67, r: 10 },
    midgroundPath:
      "M0 75Q26 66 52 75L60 60L66 72L75 53L84 71L91 58L100 75V100H0Z",
    foregroundPath: "M0 84Q30 78 60 83T100 81V100H0Z",
  },
  village: {
    moon: { cx: 77, cy: 57, r: 7 },
    midgroundPath:
      "M0 76H8V70L17 63L26 70V75H34V66L39 55L44 66V74H54V70L63 64L72 70V76H80V72L88 66L96 72V76H100V100H0Z",
    foregroundPath: "M0 85Q50 76 100 85V100H0Z",
  },
};

interface GeneratedCoverProps {
  title: string;
  author: string;
  size: number;
}

export function GeneratedCover({
  title,
  author,
  size,
}: GeneratedCoverProps): ReactElement {
  const { palette, motif } = getCoverStyle(title);
  const { moon, midgroundPath, foregroundPath } = MOTIFS[motif];
  const titleFontSize =
    size * (title.length > LONG_TITLE_LENGTH ? 0.095 : 0.12);

  return (
    <View
      style={[
        styles.cover,
        {
          backgroundColor: palette.background,
          padding: size * 0.09,
          paddingBottom: size * 0.055,
        },
      ]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.motif}
      >
        <Circle {...moon} fill={COVER_ACCENT_COLOR} />
        <Path d={midgroundPath} fill={palette.midground} />
        <Path d={foregroundPath} fill={palette.foreground} />
      </Svg>
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[
          styles.title,
          {
            fontSize: titleFontSize,
            lineHeight: titleFontSize * 1.2,
            // Holds the descenders of the last line.
            paddingBottom: titleFontSize * 0.1,
          },
        ]}
      >
        {title}
      </Text>
      {size >= MIN_SIZE_WITH_AUTHOR && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.author,
            { fontSize: size * 0.042, letterSpacing: size * 0.004 },
          ]}
        >
          {author}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: "space-between" },
  motif: { position: "absolute", top: 0, left: 0 },
  title: {
    color: COVER_TEXT_COLOR,
    fontFamily: TYPESCALE.headlineLarge.fontFamily,
  },
  author: {
    color: COVER_TEXT_COLOR,
    fontFamily: TYPESCALE.bodySmall.fontFamily,
    textTransform: "uppercase",
  },
});
