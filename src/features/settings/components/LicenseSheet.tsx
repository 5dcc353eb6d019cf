import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import { Button } from "../../../components/Button";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { BottomSheet } from "../../../components/sheets/BottomSheet";
import { Text } from "../../../components/Text";
import { useRunAction } from "../../../hooks/useRunAction";
import { spacing } from "../../../theme/spacing";
import type { LicenseEntry } from "../services/licenses";

interface LicenseSheetProps {
  entry: LicenseEntry;
  onDismiss(): void;
}

export function LicenseSheet({
  entry: { name, license, url, paragraphs },
  onDismiss,
}: LicenseSheetProps): ReactElement {
  const { t } = useTranslation("settings");
  const runAction = useRunAction();

  return (
    <BottomSheet title={name} onDismiss={onDismiss}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Text>{t("licenses.licensedUnder", { license })}</Text>
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t("licenses.openSource")}
          onPress={() => runAction(Linking.openURL(url))}
        />
        {paragraphs.map((paragraph, index) => (
          <Text
            key={index}
            selectable
            variant="bodySmall"
            color="onSurfaceVariant"
          >
            {paragraph}
          </Text>
        ))}
      </ScrollContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
