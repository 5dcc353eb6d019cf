import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { StackScreen } from "../../../components/layout/StackScreen";
import { EmptyState } from "../../../components/status/EmptyState";
import { LoadErrorState } from "../../../components/status/LoadErrorState";
import { findLibraryBook } from "../../../core/database/repositories/libraryRepository";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { LibraryBook } from "../../../models/LibraryBook";
import {
  loadedBookAtom,
  playbackStateAtom,
} from "../../player/atoms/playerAtoms";
import type { PlayerService } from "../../player/services/PlayerService";
import {
  type BookAction,
  BookActionSheets,
} from "../components/BookActionSheets";
import { BookSectionList } from "../components/BookSectionList";
import { useOpenPlayer } from "../hooks/useOpenPlayer";

function PlayBookButton({ book }: { book: LibraryBook }): ReactElement {
  const { t } = useTranslation("library");
  const openPlayer = useOpenPlayer();
  const isLoaded = useAtomValue(loadedBookAtom)?.book.id === book.id;
  const isPlaying = useAtomValue(playbackStateAtom).isPlaying && isLoaded;
  const state = isPlaying ? "playing" : book.status;

  async function playBook(player: PlayerService): Promise<void> {
    if (state === "finished") {
      await player.restorePosition(book.id, 0);
    }
    await player.playBook(book.id);
  }

  return (
    <Button
      icon={isPlaying ? "headphones" : "play"}
      label={t(`detail.play.${state}`)}
      onPress={() => openPlayer(playBook)}
    />
  );
}

export function BookDetailScreen({
  route,
}: StaticScreenProps<
  ReactNavigation.RootParamList["BookDetail"]
>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation(["library", "common"]);
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const [action, setAction] = useState<BookAction | null>(null);
  const {
    data: book,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["books", "detail", bookId],
    queryFn: () => findLibraryBook(database, bookId),
  });

  if (!book) {
    return (
      <StackScreen>
        <ScrollContent>
          {book === null && (
            <EmptyState image="book-off-outline" title={t("detail.missing")} />
          )}
          {isError && (
            <LoadErrorState title={t("detail.loadFailed")} onRetry={refetch} />
          )}
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      actions={
        <IconButton
          icon="dots-vertical"
          label={t("common:actions.moreOptions")}
          onPress={() => setAction({ type: "menu", book })}
        />
      }
      footer={<PlayBookButton book={book} />}
    >
      <BookSectionList book={book} />
      {action && (
        <BookActionSheets
          action={action}
          onChange={setAction}
          onDeleted={() =>
            navigation.navigate("Home", undefined, { pop: true })
          }
        />
      )}
    </StackScreen>
  );
}
