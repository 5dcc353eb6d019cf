import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { cornerRadius, spacing } from "../../../theme/spacing";

const BENEFITS = [
  { id: "autoPause", icon: "watch-variant" },
  { id: "rewind", icon: "restore" },
  { id: "history", icon: "chart-bell-curve-cumulative" },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation("subscription");
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} accessible style={styles.benefit}>
          <View
            style={[styles.icon, { backgroundColor: colors.tertiaryContainer }]}
          >
            <Icon name={icon} size={22} color="tertiary" />
          </View>
          <View style={styles.labels}>
            <Text variant="titleMedium">{t(`benefits.${id}.title`)}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t(`benefits.${id}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  icon: { padding: 11, borderRadius: cornerRadius.pill },
  labels: { flex: 1 },
});
