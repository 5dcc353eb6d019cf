import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { watchStatusAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { spacing } from "../../../theme/spacing";
import { activeNightAtom } from "../atoms/nightAtoms";
import {
  type TonightAction,
  useTonightStatus,
} from "../hooks/useTonightStatus";
import { LiveHeartRate } from "./LiveHeartRate";

export function TonightCard(): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "tonight" });
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { title, detail, action } = useTonightStatus();
  const activeNight = useAtomValue(activeNightAtom);
  const watchStatus = useAtomValue(watchStatusAtom);

  const actionHandlers: Record<TonightAction, () => void> = {
    openBedside: () => navigation.navigate("Bedside"),
    openLibrary: () => navigation.navigate("Home", { screen: "Library" }),
    openWatchSettings: () => navigation.navigate("WatchSettings"),
  };

  return (
    <Card style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}>
      <View style={styles.header}>
        <Text variant="labelMedium" color="tertiary">
          {t(activeNight?.kind === "nap" ? "nap" : "title")}
        </Text>
        <View style={styles.row}>
          <Icon
            name={
              watchStatus === "connected"
                ? "watch-variant"
                : "alert-circle-outline"
            }
            size={16}
            color="onTertiaryContainer"
          />
          <Text
            variant="bodySmall"
            color="onTertiaryContainer"
            style={styles.label}
          >
            {t(`watch.${watchStatus}`)}
          </Text>
        </View>
      </View>
      <View>
        <Text
          role="heading"
          variant="headlineMedium"
          color="onTertiaryContainer"
        >
          {title}
        </Text>
        <Text variant="bodySmall" color="onTertiaryContainer">
          {detail}
        </Text>
      </View>
      {activeNight && <LiveHeartRate />}

      <Touchable
        style={[styles.row, styles.action]}
        onPress={actionHandlers[action]}
      >
        <Text variant="titleSmall" color="tertiary" style={styles.label}>
          {t(action)}
        </Text>
        <Icon name="chevron-right" size={20} color="tertiary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  row: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  action: { marginTop: -spacing.xs },
});
