import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppLogo } from "../../../components/AppLogo";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { Footnote } from "../../../components/rows/Footnote";
import { NavigationRow } from "../../../components/rows/NavigationRow";
import { RowGroup } from "../../../components/rows/RowGroup";
import { Text } from "../../../components/Text";
import { APP_VERSION } from "../../../core/appVersion";
import { spacing } from "../../../theme/spacing";

const DOCUMENTS = [
  { documentId: "privacy", icon: "shield-lock-outline" },
  { documentId: "terms", icon: "file-document-outline" },
] as const;

export function AboutAppScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  return (
    <StackScreen title={t("about.title")}>
      <ScrollContent>
        <View style={styles.header}>
          <AppLogo size={88} />
          <Text variant="headlineLarge" style={styles.name}>
            {t("about.appName")}
          </Text>
          <Text color="onSurfaceVariant">
            {t("about.version", { version: APP_VERSION })}
          </Text>
        </View>
        <RowGroup>
          {DOCUMENTS.map(({ documentId, icon }) => (
            <NavigationRow
              key={documentId}
              icon={icon}
              title={t(`${documentId}.title`)}
              onPress={() =>
                navigation.navigate("LegalDocument", { documentId })
              }
            />
          ))}
          <NavigationRow
            icon="scale-balance"
            title={t("licenses.title")}
            onPress={() => navigation.navigate("Licenses")}
          />
        </RowGroup>
        <Footnote>{t("about.credits")}</Footnote>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingVertical: spacing.xxl },
  name: { marginTop: spacing.lg },
});
