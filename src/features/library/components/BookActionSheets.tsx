import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { MenuSheet } from "../../../components/sheets/MenuSheet";
import { TextInputSheet } from "../../../components/sheets/TextInputSheet";
import { MAX_TITLE_LENGTH } from "../../../core/bookTitles";
import { getTrimmedLength } from "../../../core/textLength";
import { useRunAction } from "../../../hooks/useRunAction";
import type { Book } from "../../../models/Book";
import { libraryServiceAtom } from "../atoms/libraryAtoms";

export interface BookAction {
  type: "menu" | "rename" | "delete";
  book: Book;
}

interface BookActionSheetsProps {
  action: BookAction;
  /** Null closes the sheet. */
  onChange(action: BookAction | null): void;
  onDeleted?(): void;
}

/** The sheet of `action`: the book's menu, its rename form or its delete confirmation. */
export function BookActionSheets({
  action: { type, book },
  onChange,
  onDeleted,
}: BookActionSheetsProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const library = useAtomValue(libraryServiceAtom);
  const runAction = useRunAction();
  const closeSheet = (): void => onChange(null);
  const isFinished = book.finishedAt !== null;

  function validateTitle(title: string): string | null {
    const length = getTrimmedLength(title);
    if (length > MAX_TITLE_LENGTH) {
      return t("rename.tooLong", { length, maxLength: MAX_TITLE_LENGTH });
    }
    return length === 0 ? t("rename.empty") : null;
  }

  switch (type) {
    case "menu":
      return (
        <MenuSheet
          title={book.title}
          onDismiss={closeSheet}
          items={[
            {
              icon: "pencil-outline",
              title: t("actions.rename"),
              onPress: () => onChange({ type: "rename", book }),
            },
            {
              icon: isFinished ? "restore" : "check-circle-outline",
              title: t(
                isFinished ? "actions.markUnfinished" : "actions.markFinished",
              ),
              onPress: () =>
                runAction(library.setBookFinished(book.id, !isFinished)),
            },
            {
              icon: "trash-can-outline",
              title: t("common:actions.delete"),
              destructive: true,
              onPress: () => onChange({ type: "delete", book }),
            },
          ]}
        />
      );
    case "rename":
      return (
        <TextInputSheet
          title={t("rename.title")}
          label={t("rename.label")}
          initialText={book.title}
          validateText={validateTitle}
          onSave={(title) => library.renameBook(book.id, title)}
          onDismiss={closeSheet}
        />
      );
    case "delete":
      return (
        <ConfirmSheet
          title={t("delete.title")}
          message={t(
            book.source === "import" ? "delete.imported" : "delete.downloaded",
            { title: book.title },
          )}
          confirmLabel={t("delete.confirm")}
          onConfirm={() =>
            runAction(library.deleteBook(book.id).then(onDeleted))
          }
          onDismiss={closeSheet}
        />
      );
  }
}
