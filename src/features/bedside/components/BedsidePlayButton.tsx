import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useServiceContext } from "../../../hooks/useServiceContext";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { TYPESCALE } from "../../../theme/typography";
import { PlayPauseButton } from "../../player/components/PlayPauseButton";
import { useStopSummary } from "../../player/hooks/useStopSummary";
import type { TapDispatcher } from "../hooks/useDoubleTap";

const BUTTON_SIZE = 200;
/** Dims the screen's largest lit area, which keeps a contrast of 3:1. Text is not dimmed. */
const DIMMING_COLORS = ["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.3)"];

export function BedsidePlayButton({
  dispatchTap,
}: {
  dispatchTap: TapDispatcher;
}): ReactElement {
  const { colors } = useTheme();
  const { LinearGradient } = useServiceContext().platform;
  const stopSummary = useStopSummary();
  useAnnouncement(stopSummary);

  return (
    <View style={styles.container}>
      <View style={[styles.ring, { borderColor: colors.outlineVariant }]}>
        <PlayPauseButton size={BUTTON_SIZE} dispatchTap={dispatchTap} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <LinearGradient
            colors={DIMMING_COLORS}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </View>
      <Text align="center" style={styles.summary}>
        {stopSummary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.sm },
  ring: { borderWidth: 2, borderRadius: cornerRadius.pill },
  overlay: { pointerEvents: "none" },
  summary: { minHeight: TYPESCALE.bodyMedium.lineHeight },
});
