import { remapPosition } from "../../../core/chapters";
import { listChapters } from "../../../core/database/repositories/chapterRepository";
import {
  type PositionColumn,
  remapPositionColumns,
  saveTimeline,
  selectFutureRows,
} from "../../../core/database/repositories/timelineRepository";
import type { SqlExecutor } from "../../../core/platform/Database";
import { invalidateScope, type QueryScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import type { Chapter } from "../../../models/Chapter";
import type { TimelineChange } from "../../../models/TimelineChange";
import type { PlayerService } from "../../player/services/PlayerService";
import { assignStartPositions } from "./downloadPlanning";

const POSITION_SCOPES: QueryScope[] = [
  "books",
  "bookmarks",
  "positionHistory",
  "nights",
];

type MeasuredSection = Pick<
  Chapter,
  "bookId" | "index" | "filePath" | "durationSec"
>;

interface SavedSection {
  change: TimelineChange;
  /** The rows inserted after the transaction. */
  laterRows: PositionColumn[];
}

/** Makes the chapter of `section` available with its measured duration. */
export async function saveSection(
  transaction: SqlExecutor,
  section: MeasuredSection,
): Promise<SavedSection> {
  const previousChapters = await listChapters(transaction, section.bookId);
  const chapters = assignStartPositions(
    previousChapters.map((chapter) =>
      chapter.index === section.index
        ? { ...chapter, ...section, isAvailable: true }
        : chapter,
    ),
  );
  const change: TimelineChange = {
    bookId: section.bookId,
    mapPosition: (positionSec) =>
      remapPosition(positionSec, previousChapters, chapters),
  };
  await saveTimeline(transaction, chapters, change);
  return { change, laterRows: await selectFutureRows(transaction) };
}

/** Calls `onReload` in the tick in which the player replaces its chapters, or at the end if it has none of `bookId`. */
async function reloadPlayer(
  player: PlayerService,
  bookId: string,
  onReload: () => Promise<void>,
): Promise<void> {
  let completion: Promise<void> | undefined;
  const unsubscribe = player.addListener("bookChanged", () => {
    completion ??= onReload();
  });
  try {
    await player.reloadBook(bookId);
  } finally {
    unsubscribe();
    await (completion ?? onReload());
  }
}

/**
 * Moves the player and the screens to a committed timeline. Until it has reloaded, the player
 * reports positions of the previous one, so the rows inserted up to that moment are remapped too.
 */
export function publishTimeline(
  { database, queryClient }: ServiceContext,
  player: PlayerService,
  { change, laterRows }: SavedSection,
  onTimelineChange: (change: TimelineChange) => void,
): Promise<void> {
  return reloadPlayer(player, change.bookId, () => {
    const remapping = database.runTransaction((transaction) =>
      remapPositionColumns(transaction, laterRows, change),
    );
    onTimelineChange(change);
    POSITION_SCOPES.forEach((scope) => invalidateScope(queryClient, scope));
    return remapping;
  });
}
