import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { isImportingAtom } from "../../import/atoms/importAtoms";
import { useHasBooks } from "../hooks/useHasBooks";

interface LibraryActionsProps {
  isSearching: boolean;
  onToggleSearch(): void;
  onImport(): void;
}

/** The buttons beside the Library's title. */
export function LibraryActions({
  isSearching,
  onToggleSearch,
  onImport,
}: LibraryActionsProps): ReactElement | null {
  const { t } = useTranslation(["library", "common"]);
  const isImporting = useAtomValue(isImportingAtom);
  const hasBooks = useHasBooks();

  if (isSearching) {
    return (
      <Button
        compact
        variant="text"
        label={t("common:actions.done")}
        onPress={onToggleSearch}
      />
    );
  }
  return hasBooks ? (
    <>
      <IconButton
        icon="magnify"
        color="onSurfaceVariant"
        label={t("search.open")}
        onPress={onToggleSearch}
      />
      <IconButton
        icon="plus"
        color="onSurfaceVariant"
        label={t("importBooks")}
        disabled={isImporting}
        onPress={onImport}
      />
    </>
  ) : null;
}
