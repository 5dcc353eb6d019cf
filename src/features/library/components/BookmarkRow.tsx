import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/IconButton";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { formatBookPosition } from "../../../core/time/formatting";
import { useRunAction } from "../../../hooks/useRunAction";
import type { Bookmark } from "../../../models/Bookmark";
import { BookmarkNoteSheet } from "../../player/components/sheets/BookmarkNoteSheet";
import { libraryServiceAtom } from "../atoms/libraryAtoms";
import { PositionRow } from "./PositionRow";

export function BookmarkRow({
  bookmark,
}: {
  bookmark: Bookmark;
}): ReactElement {
  const { t } = useTranslation("library");
  const library = useAtomValue(libraryServiceAtom);
  const runAction = useRunAction();
  const [sheet, setSheet] = useState<"menu" | "note" | null>(null);
  const closeSheet = (): void => setSheet(null);
  const position = formatBookPosition(bookmark.positionSec);

  return (
    <PositionRow
      icon="bookmark-outline"
      title={bookmark.note || t("bookmark.untitled")}
      entry={bookmark}
    >
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={t("bookmark.options", { position })}
        onPress={() => setSheet("menu")}
      />
      {sheet === "menu" && (
        <MenuSheet
          title={t("bookmark.title", { position })}
          onDismiss={closeSheet}
          items={[
            {
              icon: "pencil-outline",
              title: t("bookmark.editNote"),
              onPress: () => setSheet("note"),
            },
            {
              icon: "trash-can-outline",
              title: t("bookmark.delete"),
              destructive: true,
              onPress: () => runAction(library.deleteBookmark(bookmark)),
            },
          ]}
        />
      )}
      {sheet === "note" && (
        <BookmarkNoteSheet bookmark={bookmark} onDismiss={closeSheet} />
      )}
    </PositionRow>
  );
}
