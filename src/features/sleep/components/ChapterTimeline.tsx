import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon } from "../../../components/Icon";
import { getPercentDimension } from "../../../components/percentDimension";
import type { Chapter } from "../../../models/Chapter";
import { cornerRadius, spacing } from "../../../theme/spacing";

const MARKER_SIZE = 16;

interface ChapterTimelineProps {
  chapter: Chapter;
  positionSec: number;
  /** How much of the book played after `positionSec` while the listener slept. */
  postOnsetSec: number;
}

/** A chapter as a bar: played before the onset, played after it, and remaining. */
export function ChapterTimeline({
  chapter,
  positionSec,
  postOnsetSec,
}: ChapterTimelineProps): ReactElement {
  const { colors } = useTheme();
  const getWidth = (durationSec: number): DimensionValue =>
    getPercentDimension(durationSec / chapter.durationSec);
  const playedWidth = getWidth(positionSec - chapter.startSec);

  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.marker, { left: playedWidth }]}>
        {postOnsetSec > 0 ? (
          <Icon
            name="moon-waning-crescent"
            size={MARKER_SIZE}
            color="tertiary"
          />
        ) : (
          <Icon name="map-marker" size={MARKER_SIZE} color="primary" />
        )}
      </View>
      <View
        style={[styles.track, { backgroundColor: colors.elevation.level3 }]}
      >
        <View
          style={[
            styles.segment,
            { width: playedWidth, backgroundColor: colors.primary },
          ]}
        />
        <View
          style={[
            styles.segment,
            {
              width: getWidth(postOnsetSec),
              backgroundColor: colors.tertiary,
            },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs },
  marker: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2 },
  track: {
    flexDirection: "row",
    gap: 2,
    height: 8,
    borderRadius: cornerRadius.pill,
    overflow: "hidden",
  },
  segment: { borderRadius: 3 },
});
