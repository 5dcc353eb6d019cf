import { useScrollToTop } from "@react-navigation/native";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";

import { SectionTitle } from "../../../components/rows/SectionTitle";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import type { Night, NightHistoryEntry } from "../../../models/Night";
import { spacing } from "../../../theme/spacing";
import { useNightHistory } from "../hooks/nightQueries";
import { NightRow } from "./NightRow";

function formatMonth({ nightDate }: Night): string {
  return format(parseISO(nightDate), "LLLL yyyy");
}

/** Every night, newest first and grouped by month, scrolling together with `header`. */
export function NightHistory({
  header,
}: {
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation("sleep");
  const history = useNightHistory();
  const nights = history.data?.pages.flat() ?? [];
  const listRef = useRef<FlatList<NightHistoryEntry>>(null);
  useScrollToTop(listRef);

  function renderNight({
    item: night,
    index,
  }: ListRenderItemInfo<NightHistoryEntry>): ReactElement {
    const month = formatMonth(night);
    return (
      <>
        {(index === 0 || month !== formatMonth(nights[index - 1])) && (
          <SectionTitle>{month}</SectionTitle>
        )}
        <NightRow night={night} />
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={nights}
      renderItem={renderNight}
      onEndReached={() =>
        history.hasNextPage && history.fetchNextPage({ cancelRefetch: false })
      }
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        history.isSuccess ? (
          <EmptyState
            image="weather-night"
            title={t("history.empty")}
            message={t("history.emptyMessage")}
          />
        ) : null
      }
      ListFooterComponent={
        history.isError ? (
          <LoadErrorState title={t("loadFailed")} onRetry={history.refetch} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
