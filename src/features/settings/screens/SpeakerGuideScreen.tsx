import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Banner } from "../../../components/status/Banner";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { SpeakerIllustration } from "../components/SpeakerIllustration";

const STEPS = ["pair", "select", "charge"] as const;

export function SpeakerGuideScreen(): ReactElement {
  const { t } = useTranslation("settings");

  return (
    <StackScreen title={t("speakerGuide.title")}>
      <ScrollContent contentContainerStyle={styles.content}>
        {STEPS.map((step) => (
          <Card key={step}>
            <SpeakerIllustration step={step} />
            <Text role="heading" variant="headlineSmall" style={styles.title}>
              {t(`speakerGuide.${step}.title`)}
            </Text>
            <Text color="onSurfaceVariant">
              {t(`speakerGuide.${step}.message`)}
            </Text>
          </Card>
        ))}
        <Banner
          variant="sleep"
          icon="weather-night"
          message={t("speakerGuide.note")}
        />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
});
