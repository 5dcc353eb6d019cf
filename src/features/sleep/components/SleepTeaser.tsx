import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { EXAMPLE_CHART_MODEL } from "./chart/exampleChartModel";
import { NightChart } from "./chart/NightChart";

export function SleepTeaser(): ReactElement {
  const { t } = useTranslation("sleep", { keyPrefix: "teaser" });
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <Card
        style={[styles.card, { backgroundColor: colors.tertiaryContainer }]}
      >
        <Text
          role="heading"
          variant="headlineMedium"
          color="onTertiaryContainer"
        >
          {t("title")}
        </Text>
        <Text color="onTertiaryContainer">{t("message")}</Text>
        <Button
          variant="sleep"
          label={t("action")}
          style={styles.button}
          onPress={() => navigation.navigate("Paywall")}
        />
      </Card>
      <NightChart title={t("example")} model={EXAMPLE_CHART_MODEL} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  card: { gap: spacing.sm },
  button: { marginTop: spacing.sm },
});
