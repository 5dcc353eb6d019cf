import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import {
  isSignalWeakAtom,
  lastHeartRateAtom,
  recentHeartRateAtom,
} from "../atoms/nightAtoms";
import { HeartRateLine } from "./chart/HeartRateLine";
import { buildHeartRateSeries, smoothSamples } from "./chart/heartRateSeries";

const SPARKLINE_HEIGHT = 48;

/** The last heart rate, beside a line of the recent ones or the advice for a weak signal. */
export function LiveHeartRate(): ReactElement | null {
  const { t } = useTranslation("sleep");
  const lastSample = useAtomValue(lastHeartRateAtom);
  const isSignalWeak = useAtomValue(isSignalWeakAtom);

  if (!lastSample && !isSignalWeak) {
    return null;
  }

  return (
    <View style={styles.row}>
      {isSignalWeak ? <WeakSignalNotice /> : <Sparkline />}
      {lastSample && (
        <Text tabular variant="displaySmall" color="onTertiaryContainer">
          {Math.round(lastSample.bpm)}
          <Text
            variant="bodySmall"
            color="onTertiaryContainer"
            style={styles.unit}
          >
            {t("bpmUnit")}
          </Text>
        </Text>
      )}
    </View>
  );
}

function WeakSignalNotice(): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "tonight" });
  const isConnected = useAtomValue(watchStatusAtom) === "connected";

  return (
    <View style={styles.notice}>
      <Text role="alert" variant="titleSmall" color="primary">
        {t("weakSignal")}
      </Text>
      <Text variant="bodySmall" color="onTertiaryContainer">
        {t(isConnected ? "weakSignalHint" : "disconnectedHint")}
      </Text>
    </View>
  );
}

/** Needs at least one recent sample. */
function Sparkline(): ReactElement {
  const samples = useAtomValue(recentHeartRateAtom);
  const [width, setWidth] = useState(0);

  return (
    <View
      style={styles.sparkline}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <HeartRateLine
        series={buildHeartRateSeries(smoothSamples(samples))}
        timeRange={{
          min: Date.parse(samples[0].at),
          max: Date.parse(samples[samples.length - 1].at),
        }}
        width={width}
        height={SPARKLINE_HEIGHT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  notice: { flex: 1 },
  sparkline: { flex: 1, height: SPARKLINE_HEIGHT, overflow: "hidden" },
  // A nested line height would replace that of the whole line.
  unit: { lineHeight: undefined },
});
