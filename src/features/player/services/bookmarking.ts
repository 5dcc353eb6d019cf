import { v4 as generateUuid } from "uuid";

import {
  insertBookmark,
  updateBookmarkNote,
} from "../../../core/database/repositories/bookmarkRepository";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { formatTimestamp } from "../../../core/time/timestamps";
import type { Bookmark } from "../../../models/Bookmark";
import { playerServiceAtom } from "../atoms/playerAtoms";

export async function addBookmark(
  { database, platform, queryClient, store }: ServiceContext,
  bookId: string,
  positionSec: number,
): Promise<Bookmark> {
  store.get(playerServiceAtom).reportCommand("bookmark");
  const bookmark = {
    id: generateUuid(),
    bookId,
    positionSec,
    note: "",
    createdAt: formatTimestamp(platform.clock.getTimeMs()),
  };
  await insertBookmark(database, bookmark);
  invalidateScope(queryClient, "bookmarks");
  return bookmark;
}

export async function saveBookmarkNote(
  { database, queryClient }: ServiceContext,
  bookmarkId: string,
  note: string,
): Promise<void> {
  await updateBookmarkNote(database, bookmarkId, note);
  invalidateScope(queryClient, "bookmarks");
}
