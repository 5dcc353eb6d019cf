import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { lastHeartRateAtom, recentHeartRateAtom } from "../atoms/nightAtoms";
import { HeartRateLine } from "./chart/HeartRateLine";
import { buildHeartRateSeries, smoothSamples } from "./chart/heartRateSeries";

const SPARKLINE_HEIGHT = 48;

/** The last heart rate beside a line of the recent ones. */
export function LiveHeartRate(): ReactElement | null {
  const { t } = useTranslation("sleep");
  const samples = useAtomValue(recentHeartRateAtom);
  const lastSample = useAtomValue(lastHeartRateAtom);
  const [width, setWidth] = useState(0);
  if (!lastSample) {
    return null;
  }

  return (
    <View style={styles.row}>
      <View
        style={styles.sparkline}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <HeartRateLine
          series={buildHeartRateSeries(smoothSamples(samples))}
          timeRange={{
            min: Date.parse(samples[0].at),
            max: Date.parse(lastSample.at),
          }}
          width={width}
          height={SPARKLINE_HEIGHT}
        />
      </View>
      <Text tabular variant="displaySmall" color="onTertiaryContainer">
        {Math.round(lastSample.bpm)}
        <Text variant="bodySmall" color="onTertiaryContainer">
          {t("bpmUnit")}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  sparkline: { flex: 1, height: SPARKLINE_HEIGHT, overflow: "hidden" },
});
