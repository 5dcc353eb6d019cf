import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextInputSheet } from "../../../../components/sheets/TextInputSheet";
import { getTrimmedLength } from "../../../../core/textLength";
import { formatBookPosition } from "../../../../core/time/formatting";
import { useServiceContext } from "../../../../hooks/useServiceContext";
import { type Bookmark, MAX_NOTE_LENGTH } from "../../../../models/Bookmark";
import { saveBookmarkNote } from "../../services/bookmarking";

interface BookmarkNoteSheetProps {
  bookmark: Bookmark;
  onDismiss(): void;
}

export function BookmarkNoteSheet({
  bookmark,
  onDismiss,
}: BookmarkNoteSheetProps): ReactElement {
  const { t } = useTranslation("player");
  const context = useServiceContext();

  function validateNote(text: string): string | null {
    const length = getTrimmedLength(text);
    return length > MAX_NOTE_LENGTH
      ? t("bookmark.noteTooLong", { length, maxLength: MAX_NOTE_LENGTH })
      : null;
  }

  return (
    <TextInputSheet
      multiline
      title={t("bookmark.noteTitle", {
        position: formatBookPosition(bookmark.positionSec),
      })}
      label={t("bookmark.noteLabel")}
      initialText={bookmark.note}
      validateText={validateNote}
      onSave={(text) => saveBookmarkNote(context, bookmark.id, text.trim())}
      onDismiss={onDismiss}
    />
  );
}
