import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Card } from "../../../../components/Card";
import { Text } from "../../../../components/Text";
import { useClockTimeFormatter } from "../../../../hooks/useClockTimeFormatter";
import type { ColorName } from "../../../../theme/colors";
import { cornerRadius, spacing } from "../../../../theme/spacing";
import { ChartCursor, type ChartSelection } from "./ChartCursor";
import {
  AXIS_COLUMN_WIDTH,
  MARKER_ROW_HEIGHT,
  PLOT_HEIGHT,
  SPAN_ROW_HEIGHT,
  TIME_ROW_HEIGHT,
} from "./chartLayout";
import type { ChartModel } from "./chartModel";
import { ChartPlot } from "./ChartPlot";

interface NightChartProps {
  title: string;
  model: ChartModel;
  /** Makes the chart interactive. */
  selection?: ChartSelection;
}

export function NightChart({
  title,
  model,
  selection,
}: NightChartProps): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "chart" });
  const formatTime = useClockTimeFormatter();
  const [width, setWidth] = useState(0);
  const {
    timeRange,
    utcOffsetMin,
    markers,
    spans,
    series: { bpmRange },
  } = model;

  const range = bpmRange ? t("range", { ...bpmRange }) : t("noSignal");
  const description = [
    t("description", {
      start: formatTime(timeRange.min, utcOffsetMin),
      end: formatTime(timeRange.max, utcOffsetMin),
      range,
    }),
    ...markers.map(({ kind, timeMs }) =>
      t(`${kind}Description`, { time: formatTime(timeMs, utcOffsetMin) }),
    ),
  ].join(" ");

  return (
    <Card>
      <View style={[styles.row, styles.header]}>
        <Text role="heading" variant="titleSmall">
          {title}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {range}
        </Text>
      </View>
      {selection && (
        <Text
          tabular
          variant="bodySmall"
          color={selection.timeMs === null ? "onSurfaceVariant" : "primary"}
        >
          {selection.label}
        </Text>
      )}
      <View style={styles.canvas}>
        <ChartPlot model={model} width={width} />
        <View
          style={styles.plotArea}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {selection && (
            <ChartCursor
              model={model}
              width={width}
              description={description}
              selection={selection}
            />
          )}
        </View>
      </View>
      <View style={styles.row}>
        <LegendItem color="primary" label={t("listening")} />
        {spans.some(({ isAsleep }) => isAsleep) && (
          <LegendItem color="tertiary" label={t("asleep")} />
        )}
      </View>
    </Card>
  );
}

function LegendItem({
  color,
  label,
}: {
  color: ColorName;
  label: string;
}): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="bodySmall" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
  },
  header: { justifyContent: "space-between" },
  canvas: {
    height: MARKER_ROW_HEIGHT + PLOT_HEIGHT + SPAN_ROW_HEIGHT + TIME_ROW_HEIGHT,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  plotArea: { flex: 1, marginLeft: AXIS_COLUMN_WIDTH, marginRight: spacing.sm },
  legendItem: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  swatch: { width: 14, height: 8, borderRadius: cornerRadius.pill },
});
