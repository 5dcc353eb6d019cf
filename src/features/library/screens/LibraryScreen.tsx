import { useScrollToTop } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { BookListSkeleton } from "../../../components/book/BookListSkeleton";
import { ChipRow } from "../../../components/inputs/ChipRow";
import { SearchField } from "../../../components/inputs/SearchField";
import { TabScreen } from "../../../components/layout/TabScreen";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import { useRunAction } from "../../../hooks/useRunAction";
import type { LibraryBook, LibraryFilter } from "../../../models/LibraryBook";
import { spacing } from "../../../theme/spacing";
import {
  importServiceAtom,
  isImportingAtom,
} from "../../import/atoms/importAtoms";
import { ImportStatusCard } from "../../import/components/ImportStatusCard";
import { resumableBookAtom } from "../atoms/libraryAtoms";
import {
  type BookAction,
  BookActionSheets,
} from "../components/BookActionSheets";
import { BookRow } from "../components/BookRow";
import { ContinueCard } from "../components/ContinueCard";
import { LibraryActions } from "../components/LibraryActions";
import { LibraryEmptyState } from "../components/LibraryEmptyState";
import { useHasBooks } from "../hooks/useHasBooks";
import { useLibraryBooks } from "../hooks/useLibraryBooks";

const FILTERS: LibraryFilter[] = ["all", "started", "notStarted", "finished"];
const INITIAL_ROW_COUNT = 8;

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const importer = useAtomValue(importServiceAtom);
  const isImporting = useAtomValue(isImportingAtom);
  const resumableBook = useAtomValue(resumableBookAtom);
  const runAction = useRunAction();
  const [filter, setFilter] = useState<LibraryFilter>("all");
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [action, setAction] = useState<BookAction | null>(null);
  const list = useRef<FlatList<LibraryBook>>(null);
  useScrollToTop(list);

  const isSearching = searchText !== null;
  const query = searchText?.trim() ?? "";
  const books = useLibraryBooks(filter, query);
  const hasBooks = useHasBooks();
  const featuredBook = isSearching ? null : resumableBook;
  // A filter lists all its matches, also the book on the Continue card.
  const omittedBookId = filter === "all" ? featuredBook?.book.id : undefined;

  function startImport(): void {
    setFilter("all");
    setSearchText(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
    runAction(importer.importFiles());
  }

  function renderPlaceholder(): ReactElement | null {
    if (books.isError) {
      return (
        <LoadErrorState title={t("loadFailed")} onRetry={books.reloadRows} />
      );
    }
    if (!books.rows || (isImporting && !hasBooks)) {
      return <BookListSkeleton rowCount={books.rows ? 1 : INITIAL_ROW_COUNT} />;
    }
    if (hasBooks && filter === "all" && query === "") {
      return null;
    }
    return (
      <LibraryEmptyState
        filter={hasBooks ? filter : "all"}
        query={query}
        onImport={startImport}
        onClearFilter={() => setFilter("all")}
      />
    );
  }

  return (
    <TabScreen
      title={t("common:tabs.library")}
      actions={
        <LibraryActions
          isSearching={isSearching}
          onToggleSearch={() => setSearchText(isSearching ? null : "")}
          onImport={startImport}
        />
      }
    >
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={t("search.placeholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlatList
        ref={list}
        data={books.rows?.filter(({ id }) => id !== omittedBookId)}
        renderItem={({ item }) => <BookRow book={item} onAction={setAction} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={books.loadNextPage}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <ImportStatusCard />
            {featuredBook && (
              <ContinueCard {...featuredBook} onAction={setAction} />
            )}
            {hasBooks && (
              <View style={styles.filters}>
                <ChipRow
                  options={FILTERS.map((value) => ({
                    value,
                    label: t(`filters.${value}`),
                  }))}
                  selectedValue={filter}
                  onSelect={setFilter}
                />
              </View>
            )}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
      />
      {action && <BookActionSheets action={action} onChange={setAction} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: spacing.sm },
  filters: { marginTop: spacing.md, marginBottom: spacing.xs },
});
