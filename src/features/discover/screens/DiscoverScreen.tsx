import { useAtomValue } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isOnlineAtom } from "../../../atoms/deviceAtoms";
import { SearchField } from "../../../components/inputs/SearchField";
import { TabScreen } from "../../../components/layout/TabScreen";
import { Text } from "../../../components/Text";
import type { CategoryId } from "../../../core/api/catalogApi";
import { useSettings } from "../../../hooks/useSettings";
import { spacing } from "../../../theme/spacing";
import { isSignedInAtom } from "../../auth/atoms/authAtoms";
import { useSignInRedirect } from "../../auth/hooks/useSignInRedirect";
import { CatalogResults } from "../components/CatalogResults";
import { OfflineState, SignedOutState } from "../components/CatalogStates";
import { CategoryChips } from "../components/CategoryChips";
import { LanguageFilter } from "../components/LanguageFilter";
import {
  MIN_KEYWORD_LENGTH,
  useSearchKeyword,
} from "../hooks/useSearchKeyword";

/** Each mode has its own category, so a new search covers the whole catalog. */
const DEFAULT_CATEGORIES: Record<"browse" | "search", CategoryId | null> = {
  browse: "bedtime",
  search: null,
};

export function DiscoverScreen({
  route: { params },
}: {
  route: { params?: { keyword: string } };
}): ReactElement {
  useSignInRedirect();
  const { t } = useTranslation(["discover", "common"]);
  const isOnline = useAtomValue(isOnlineAtom);
  const isSignedIn = useAtomValue(isSignedInAtom);
  const [{ catalogLanguage }] = useSettings();
  const [searchText, setSearchText] = useState("");
  const [categories, setCategories] = useState(DEFAULT_CATEGORIES);
  const { keyword, isTooShort } = useSearchKeyword(searchText);
  const mode = keyword === null ? "browse" : "search";
  const filter = {
    q: keyword,
    category: categories[mode],
    language: catalogLanguage,
  };

  // The Library hands over a search that it had no match for.
  useEffect(() => {
    if (params) {
      setSearchText(params.keyword);
      setCategories(DEFAULT_CATEGORIES);
    }
  }, [params]);

  function selectCategory(category: CategoryId | null): void {
    setCategories({ ...categories, [mode]: category });
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    if (mode === "browse") {
      setCategories({ ...categories, search: DEFAULT_CATEGORIES.search });
    }
  }

  const title = t("common:tabs.discover");
  const controls = (
    <View style={styles.controls}>
      <SearchField
        placeholder={t("searchPlaceholder")}
        value={searchText}
        disabled={!isOnline}
        onChangeText={changeSearchText}
      />
      {isTooShort && (
        <Text
          aria-live="polite"
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.hint}
        >
          {t("keywordTooShort", { length: MIN_KEYWORD_LENGTH })}
        </Text>
      )}
      <CategoryChips
        category={filter.category}
        isSearching={mode === "search"}
        disabled={!isOnline}
        onSelect={selectCategory}
      />
    </View>
  );

  if (!isOnline || !isSignedIn) {
    return (
      <TabScreen title={title}>
        {isOnline ? (
          <SignedOutState />
        ) : (
          <OfflineState>{controls}</OfflineState>
        )}
      </TabScreen>
    );
  }
  return (
    <TabScreen title={title} actions={<LanguageFilter />}>
      {controls}
      <CatalogResults
        // Each filter starts at the top of its list.
        key={JSON.stringify(filter)}
        filter={filter}
        onClearCategory={() => selectCategory(null)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.xs },
  hint: { marginHorizontal: spacing.xxl },
});
