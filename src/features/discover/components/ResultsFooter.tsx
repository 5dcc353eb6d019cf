import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { BookListSkeleton } from "../../../components/book/BookListSkeleton";
import { Button } from "../../../components/Button";
import { Banner } from "../../../components/status/Banner";
import { spacing } from "../../../theme/spacing";
import type { CatalogSearch } from "../hooks/catalogQueries";

/** Shows that the next page is loading, or that results are missing. */
export function ResultsFooter({
  search: { data, isFetching, isFetchNextPageError, fetchNextPage, refetch },
}: {
  search: CatalogSearch;
}): ReactElement | null {
  const { t } = useTranslation(["discover", "common"]);

  if (isFetching) {
    return <BookListSkeleton rowCount={2} />;
  }
  if (!isFetchNextPageError && !data?.isPartial) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      message={t(isFetchNextPageError ? "errors.nextPage" : "errors.partial")}
      action={
        <Button
          compact
          variant="text"
          label={t("common:actions.retry")}
          onPress={isFetchNextPageError ? fetchNextPage : refetch}
        />
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
