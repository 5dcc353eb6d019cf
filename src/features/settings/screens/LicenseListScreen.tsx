import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Card } from "../../../components/Card";
import { StackScreen } from "../../../components/layout/StackScreen";
import { NavigationRow } from "../../../components/rows/NavigationRow";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import { LicenseSheet } from "../components/LicenseSheet";
import { type LicenseEntry, listLicenses } from "../services/licenses";

export function LicenseListScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const entries = useMemo(listLicenses, []);
  const [openEntry, setOpenEntry] = useState<LicenseEntry | null>(null);

  return (
    <StackScreen title={t("licenses.title")}>
      <FlatList
        data={entries}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <NavigationRow
            title={item.name}
            description={item.license}
            onPress={() => setOpenEntry(item)}
          />
        )}
        ListHeaderComponent={
          <Card style={styles.introduction}>
            <Text>{t("licenses.introduction")}</Text>
          </Card>
        }
        contentContainerStyle={styles.content}
      />
      {openEntry && (
        <LicenseSheet entry={openEntry} onDismiss={() => setOpenEntry(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  introduction: { marginBottom: spacing.sm },
});
