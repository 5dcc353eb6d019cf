import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "../../../components/Icon";
import { OptionSheet } from "../../../components/sheets/OptionSheet";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useSettings } from "../../../hooks/useSettings";
import { spacing } from "../../../theme/spacing";
import { useCatalogLanguages } from "../hooks/catalogQueries";

/** Leaves room for the screen's title on a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.5;

export function LanguageFilter(): ReactElement {
  const { t } = useTranslation("discover");
  const [{ catalogLanguage }, updateSettings] = useSettings();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { data: languages = [], isError, refetch } = useCatalogLanguages();
  const getLabel = (language: string | null): string =>
    language ?? t("language.all");
  // The current choice is listed also before the server's list has arrived.
  const values = new Set([
    null,
    ...languages.map(({ name }) => name),
    catalogLanguage,
  ]);

  function openSheet(): void {
    setSheetOpen(true);
    if (isError) {
      void refetch();
    }
  }

  return (
    <>
      <Touchable
        aria-label={t("language.current", {
          language: getLabel(catalogLanguage),
        })}
        onPress={openSheet}
        style={styles.button}
      >
        <Text
          variant="labelLarge"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {getLabel(catalogLanguage)}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t("language.title")}
          options={[...values].map((value) => ({
            value,
            label: getLabel(value),
          }))}
          selectedValue={catalogLanguage}
          onSelect={(value) => updateSettings({ catalogLanguage: value })}
          onDismiss={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    maxWidth: "42%",
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
  },
  label: { flexShrink: 1 },
});
