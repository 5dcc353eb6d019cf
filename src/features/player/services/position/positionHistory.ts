import { v4 as generateUuid } from "uuid";

import { appendPositionHistory } from "../../../../core/database/repositories/positionHistoryRepository";
import { invalidateScope } from "../../../../core/queryClient";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { PositionHistoryKind } from "../../../../models/PositionHistoryEntry";
import type { PlayerService } from "../PlayerService";

/** Play after a shorter pause continues the same session. */
const SESSION_GAP_MS = 5 * MS_PER_MINUTE;

/** Adds the player's current position to the loaded book's history. */
export function addHistoryEntry(
  { database, logger, platform, queryClient }: ServiceContext,
  player: PlayerService,
  kind: PositionHistoryKind,
): void {
  const bookId = player.getLoadedBook()?.book.id;
  if (bookId === undefined) {
    return;
  }
  const entry = {
    id: generateUuid(),
    bookId,
    kind,
    positionSec: player.getPositionSec(),
    createdAt: formatTimestamp(platform.clock.getTimeMs()),
  };
  logger.logRejection(
    "positionHistory.saveFailed",
    database
      .runTransaction((transaction) =>
        appendPositionHistory(transaction, entry),
      )
      .then(() => invalidateScope(queryClient, "positionHistory")),
  );
}

export function startSessionRecording(
  context: ServiceContext,
  player: PlayerService,
): void {
  const { clock } = context.platform;
  let lastStop: { bookId: string | undefined; atMs: number } | null = null;

  player.addListener("stopped", () => {
    lastStop = {
      bookId: player.getLoadedBook()?.book.id,
      atMs: clock.getTimeMs(),
    };
  });
  player.addListener("started", () => {
    const continuesSession =
      lastStop !== null &&
      lastStop.bookId === player.getLoadedBook()?.book.id &&
      clock.getTimeMs() - lastStop.atMs < SESSION_GAP_MS;
    if (!continuesSession) {
      addHistoryEntry(context, player, "sessionStart");
    }
  });
}
