import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BookRowContent } from "../../../components/book/BookRowContent";
import { Text } from "../../../components/Text";
import type { CatalogBookSummary } from "../../../core/api/catalogApi";
import { formatRoundedDuration } from "../../../core/time/formatting";
import { DownloadStatusLine } from "../../downloads/components/DownloadStatusLine";
import { useLibraryCopy } from "../hooks/useLibraryCopy";
import { CatalogBookLink } from "./CatalogBookLink";
import { DownloadStateIcon } from "./DownloadStateIcon";

export const CatalogRow = memo(
  ({ book }: { book: CatalogBookSummary }): ReactElement => {
    const { t } = useTranslation("discover");
    const { bookId, download } = useLibraryCopy(book);
    const details = [
      book.durationSec && formatRoundedDuration(book.durationSec),
      t(`sources.${book.source}`),
    ];

    return (
      <CatalogBookLink book={book}>
        <BookRowContent
          book={book}
          trailing={
            bookId !== null && !download && <DownloadStateIcon state="done" />
          }
        >
          {download ? (
            <DownloadStatusLine download={download} />
          ) : (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {details.filter(Boolean).join(" · ")}
            </Text>
          )}
        </BookRowContent>
      </CatalogBookLink>
    );
  },
);
