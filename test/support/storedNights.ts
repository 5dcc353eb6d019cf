import { buildStepFeed } from "../../dev/samples/heartRateFeeds";
import {
  buildNight,
  insertCompleteNight,
  type NightOptions,
} from "../../dev/samples/nightBuilder";
import type { TestApp } from "./testApp";

/** Stores an ended night in the loaded book: by default from 22:00 on 6 January, asleep at 22:10 and paused at 22:40. */
export async function addNight(
  { context, night, player }: TestApp,
  options?: Partial<NightOptions>,
) {
  const completeNight = buildNight(context.platform.clock, {
    startMs: Date.parse("2027-01-06T22:00:00Z"),
    bookId: player.getLoadedBook().book.id,
    startPositionSec: 3000,
    sessions: [{ startMin: 0, onsetMin: 10, pauseMin: 40 }],
    feed: buildStepFeed().filter(({ elapsedSec }) => elapsedSec <= 3600),
    ...options,
  });
  await context.database.runTransaction((transaction) =>
    insertCompleteNight(transaction, completeNight),
  );
  await night.reloadLatestNight();
}
