import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  dismissToast,
  showToast,
  type Toast,
  visibleToastAtom,
} from "../../../atoms/toastAtoms";
import { Icon } from "../../../components/Icon";
import { formatBookPosition } from "../../../core/time/formatting";
import { useServiceContext } from "../../../hooks/useServiceContext";
import type { Bookmark } from "../../../models/Bookmark";
import { usePlayerCommand } from "../hooks/usePlayerCommand";
import { addBookmark } from "../services/bookmarking";
import type { PlayerService } from "../services/PlayerService";
import { PlayerAction } from "./PlayerAction";
import { BookmarkNoteSheet } from "./sheets/BookmarkNoteSheet";

/** One press saves the bookmark. The note is offered in a toast, so no keyboard opens unasked. */
export function BookmarkAction({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation("player");
  const context = useServiceContext();
  const runCommand = usePlayerCommand();
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  const noteActionRef = useRef<Toast["action"] | null>(null);

  // The toast's action opens this component's sheet, so it must not outlive the screen.
  useFocusEffect(
    useCallback(
      () => () => {
        if (
          context.store.get(visibleToastAtom)?.action === noteActionRef.current
        ) {
          dismissToast(context);
        }
      },
      [context],
    ),
  );

  async function addBookmarkAtPosition(player: PlayerService): Promise<void> {
    const bookmark = await addBookmark(
      context,
      bookId,
      player.getPositionSec(),
    );
    context.platform.haptics.playLightImpact();
    noteActionRef.current = {
      label: t("bookmark.addNote"),
      onPress: () => setEditedBookmark(bookmark),
    };
    showToast(context, {
      message: t("bookmark.added", {
        position: formatBookPosition(bookmark.positionSec),
      }),
      action: noteActionRef.current,
    });
  }

  return (
    <>
      <PlayerAction
        caption={t("bookmark.caption")}
        label={t("bookmark.add")}
        onPress={() => runCommand(addBookmarkAtPosition)}
      >
        <Icon name="bookmark-plus-outline" color="onSurface" />
      </PlayerAction>
      {editedBookmark && (
        <BookmarkNoteSheet
          bookmark={editedBookmark}
          onDismiss={() => setEditedBookmark(null)}
        />
      )}
    </>
  );
}
