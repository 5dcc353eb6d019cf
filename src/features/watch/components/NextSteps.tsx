import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { RowGroup } from "../../../components/rows/RowGroup";
import { Text } from "../../../components/Text";
import type { WatchStatus } from "../../../core/platform/WatchConnection";
import { spacing } from "../../../theme/spacing";

const WATCH_TYPE = Platform.OS === "android" ? "WearOs" : "AppleWatch";

const STEPS_BY_STATUS = {
  notPaired: [`pair${WATCH_TYPE}`, `install${WATCH_TYPE}`, "openApp"],
  appNotInstalled: [`install${WATCH_TYPE}`, "update", "openApp"],
  unreachable: ["moveCloser", "enableBluetooth", "openApp"],
  permissionDenied: [`allow${WATCH_TYPE}`, "openApp"],
  connected: ["allowOnce", "wearWatch", "startNight"],
} as const satisfies Record<WatchStatus, string[]>;

export function NextSteps({ status }: { status: WatchStatus }): ReactElement {
  const { t } = useTranslation("watch");
  return (
    <RowGroup>
      {STEPS_BY_STATUS[status].map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="titleSmall" color="primary" tabular>
            {index + 1}
          </Text>
          <Text style={styles.instruction}>{t(`steps.${step}`)}</Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.lg,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.lg,
  },
  instruction: { flex: 1 },
});
