import { findBookWithChapters } from "../../../../core/database/repositories/bookRepository";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { offerBookAtom, offerBookIdAtom } from "../../atoms/rewindAtoms";

/** Reads the book of the open rewind offer into `offerBookAtom`. */
export async function loadOfferBook({
  database,
  store,
}: ServiceContext): Promise<void> {
  const bookId = store.get(offerBookIdAtom);
  const book =
    bookId === null
      ? null
      : await database.runTransaction((transaction) =>
          findBookWithChapters(transaction, bookId),
        );
  store.set(offerBookAtom, book);
}

/** `loadOfferBook` for callers that cannot wait for it. */
export function refreshOfferBook(context: ServiceContext): void {
  context.logger.logRejection("rewindOffer.loadFailed", loadOfferBook(context));
}
