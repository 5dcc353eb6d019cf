import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import type { CatalogBookSummary } from "../../../core/api/catalogApi";
import { spacing } from "../../../theme/spacing";
import { getCatalogBookKey, useCatalogSearch } from "../hooks/catalogQueries";
import { CatalogRow } from "./CatalogRow";
import { ResultsSkeleton } from "./CatalogSkeletons";
import { CatalogErrorState } from "./CatalogStates";
import { FeaturedBooks } from "./FeaturedBooks";
import { type FilterProps, NoResultsState } from "./NoResultsState";
import { ResultsFooter } from "./ResultsFooter";

const FEATURED_BOOK_COUNT = 5;

function renderRow({ item }: { item: CatalogBookSummary }): ReactElement {
  return <CatalogRow book={item} />;
}

export function CatalogResults({
  filter,
  onClearCategory,
}: FilterProps): ReactElement {
  const { t } = useTranslation("discover");
  const search = useCatalogSearch(filter);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError } = search;
  const isBrowsing = filter.q === null;
  const listRef = useRef<FlatList<CatalogBookSummary>>(null);
  useScrollToTop(listRef);

  if (!data) {
    return error ? (
      <CatalogErrorState
        title={t("errors.searchTitle")}
        error={error}
        onRetry={search.refetch}
      />
    ) : (
      <ResultsSkeleton hasCarousel={isBrowsing} />
    );
  }

  function loadNextPage(): void {
    // After a failure only Retry loads it, because the list is still at its end.
    if (hasNextPage && !isFetching && !isFetchNextPageError) {
      void search.fetchNextPage();
    }
  }

  const { books } = data;
  const featuredBooks = isBrowsing ? books.slice(0, FEATURED_BOOK_COUNT) : [];
  const listedBooks = books.slice(featuredBooks.length);

  return (
    <FlatList
      ref={listRef}
      aria-label={t("results")}
      data={listedBooks}
      keyExtractor={getCatalogBookKey}
      renderItem={renderRow}
      ListHeaderComponent={
        featuredBooks.length > 0 ? (
          <FeaturedBooks
            books={featuredBooks}
            category={filter.category}
            hasMoreBooks={listedBooks.length > 0}
          />
        ) : null
      }
      ListEmptyComponent={
        books.length === 0 ? (
          <NoResultsState filter={filter} onClearCategory={onClearCategory} />
        ) : null
      }
      ListFooterComponent={<ResultsFooter search={search} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
});
