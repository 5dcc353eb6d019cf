import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/status/EmptyState";
import { useSettings } from "../../../hooks/useSettings";
import type { CatalogFilter } from "../hooks/catalogQueries";

export interface FilterProps {
  filter: CatalogFilter;
  onClearCategory(): void;
}

export function NoResultsState({
  filter: { q: keyword, category, language },
  onClearCategory,
}: FilterProps): ReactElement {
  const { t } = useTranslation("discover");
  const [, updateSettings] = useSettings();
  return (
    <EmptyState
      image="book-search-outline"
      title={t("noResults.title")}
      message={t(keyword ? "noResults.forKeyword" : "noResults.forCategory")}
    >
      {category !== null && (
        <Button
          variant="tonal"
          label={t("noResults.allCategories")}
          onPress={onClearCategory}
        />
      )}
      {language !== null && (
        <Button
          variant="tonal"
          label={t("noResults.allLanguages")}
          onPress={() => updateSettings({ catalogLanguage: null })}
        />
      )}
    </EmptyState>
  );
}
