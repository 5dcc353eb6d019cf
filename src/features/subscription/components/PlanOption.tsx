import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { Plan } from "../../../models/Plan";
import { cornerRadius, spacing } from "../../../theme/spacing";
import { formatPriceComparison } from "../services/priceFormatting";

export const PLAN_OPTION_HEIGHT = 70;

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PlanOption({
  plan,
  isSelected,
  ...touchableProps
}: PlanOptionProps): ReactElement {
  const { t } = useTranslation("subscription");
  const { colors } = useTheme();
  const backgroundColor = colors.elevation.level1;
  const borderColor = isSelected ? colors.primary : backgroundColor;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, { backgroundColor, borderColor }]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={isSelected ? "primary" : "onSurfaceVariant"}
        size={22}
      />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="titleMedium">{t(`plans.${plan.id}.name`)}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {formatPriceComparison(plan)}
          </Text>
        </View>
        {plan.trialEligible && (
          <View
            style={[styles.badge, { backgroundColor: colors.primaryContainer }]}
          >
            <Text variant="labelMedium" color="onPrimaryContainer">
              {t("trialBadge", { days: plan.trialDays })}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: PLAN_OPTION_HEIGHT,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: cornerRadius.card,
  },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  labels: { flexShrink: 1 },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius.pill,
  },
});
