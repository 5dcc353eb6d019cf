import { memo, type ReactElement } from "react";

import { BookRowContent } from "../../../components/book/BookRowContent";
import type { LibraryBook } from "../../../models/LibraryBook";
import { DownloadStatusLine } from "../../downloads/components/DownloadStatusLine";
import { useBookDownload } from "../../downloads/hooks/useBookDownload";
import type { BookAction } from "./BookActionSheets";
import { BookProgress } from "./BookProgress";
import { SwipeableBook } from "./SwipeableBook";

interface BookRowProps {
  book: LibraryBook;
  onAction(action: BookAction): void;
}

function BookStatusLine({ book }: { book: LibraryBook }): ReactElement {
  const download = useBookDownload(book.id);
  return download ? (
    <DownloadStatusLine download={download} />
  ) : (
    <BookProgress book={book} />
  );
}

export const BookRow = memo(
  ({ book, onAction }: BookRowProps): ReactElement => (
    <SwipeableBook book={book} onAction={onAction}>
      <BookRowContent book={book}>
        <BookStatusLine book={book} />
      </BookRowContent>
    </SwipeableBook>
  ),
);
