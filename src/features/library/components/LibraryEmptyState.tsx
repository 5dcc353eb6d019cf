import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/status/EmptyState";
import type { LibraryFilter } from "../../../models/LibraryBook";
import { EmptyLibraryIllustration } from "./EmptyLibraryIllustration";

interface LibraryEmptyStateProps {
  filter: LibraryFilter;
  query: string;
  onImport(): void;
  onClearFilter(): void;
}

/** Explains why the list has no books, and offers the next step. */
export function LibraryEmptyState({
  filter,
  query,
  onImport,
  onClearFilter,
}: LibraryEmptyStateProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  const cause = query === "" ? filter : "search";
  const isLibraryEmpty = cause === "all";
  const icon = cause === "search" ? "magnify" : "bookshelf";

  return (
    <EmptyState
      image={isLibraryEmpty ? <EmptyLibraryIllustration /> : icon}
      title={t(`empty.${cause}.title`)}
      message={t(`empty.${cause}.message`, { query })}
    >
      {isLibraryEmpty && (
        <Button icon="tray-arrow-down" label={t("import")} onPress={onImport} />
      )}
      {filter === "all" ? (
        <Button
          variant="tonal"
          icon="compass-outline"
          label={t(isLibraryEmpty ? "common:tabs.discover" : "openDiscover")}
          onPress={() =>
            navigation.navigate("Home", {
              screen: "Discover",
              params: { keyword: query },
            })
          }
        />
      ) : (
        <Button variant="tonal" label={t("showAll")} onPress={onClearFilter} />
      )}
    </EmptyState>
  );
}
