import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";

export function LegalDocumentScreen({
  route,
}: StaticScreenProps<
  ReactNavigation.RootParamList["LegalDocument"]
>): ReactElement {
  const { t } = useTranslation("settings");
  const { title, summary, sections } = t(route.params.documentId, {
    returnObjects: true,
  });

  return (
    <StackScreen title={title}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Card>
          <Text variant="bodyLarge">{summary}</Text>
        </Card>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="headlineSmall">
              {heading}
            </Text>
            <Text selectable color="onSurfaceVariant">
              {text}
            </Text>
          </View>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
