import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow } from "../../../components/inputs/ChipRow";
import { CATEGORY_IDS, type CategoryId } from "../../../core/api/catalogApi";

interface CategoryChipsProps {
  /** Null includes every category. */
  category: CategoryId | null;
  isSearching: boolean;
  disabled: boolean;
  onSelect(category: CategoryId | null): void;
}

/** The default comes first: "All" for a search, and "Bedtime" for browsing. */
export function CategoryChips({
  category,
  isSearching,
  disabled,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation("discover");
  const values = isSearching
    ? [null, ...CATEGORY_IDS]
    : [...CATEGORY_IDS, null];

  return (
    <ChipRow
      // Scrolls back to the start when the order changes.
      key={String(isSearching)}
      options={values.map((value) => ({
        value,
        label: t(`categories.${value ?? "all"}`),
      }))}
      selectedValue={category}
      disabled={disabled}
      onSelect={onSelect}
    />
  );
}
