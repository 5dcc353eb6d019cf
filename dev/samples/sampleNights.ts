import { subDays } from "date-fns/subDays";

import { selectFirstRow } from "../../src/core/database/statements";
import { invalidateScope } from "../../src/core/queryClient";
import { SECONDS_PER_MINUTE } from "../../src/core/time/constants";
import type { FeedSample } from "../fakes/fakeHeartRateSource";
import type { Preview } from "../preview/Preview";
import { buildRecordedFeed } from "./heartRateFeeds";
import {
  buildNight,
  insertCompleteNight,
  type NightOptions,
} from "./nightBuilder";

const DETECTION_DELAY_MIN = 10;
const MEASUREMENT_AFTER_PAUSE_MIN = 30;

function delayFeed(feed: FeedSample[], delayMin: number): FeedSample[] {
  return feed.map((sample) => ({
    ...sample,
    elapsedSec: sample.elapsedSec + delayMin * SECONDS_PER_MINUTE,
  }));
}

function buildSingleSession(
  onsetMin: number,
): Pick<NightOptions, "sessions" | "feed"> {
  const pauseMin = onsetMin + DETECTION_DELAY_MIN;
  return {
    sessions: [{ startMin: 0, onsetMin, pauseMin }],
    feed: buildRecordedFeed(onsetMin, pauseMin + MEASUREMENT_AFTER_PAUSE_MIN),
  };
}

function listSampleNights(currentTimeMs: number): NightOptions[] {
  const getStartMs = (daysAgo: number, hour: number, minute: number): number =>
    subDays(currentTimeMs, daysAgo).setHours(hour, minute, 0, 0);

  return [
    {
      startMs: getStartMs(1, 22, 48),
      bookId: "sample-willows",
      startPositionSec: 6414,
      isOfferOpen: true,
      ...buildSingleSession(24),
    },
    {
      startMs: getStartMs(2, 23, 14),
      bookId: "sample-willows",
      startPositionSec: 3100,
      sessions: [
        { startMin: 0, onsetMin: 17, pauseMin: 27 },
        { startMin: 52, onsetMin: 64, pauseMin: 74 },
      ],
      feed: [
        ...buildRecordedFeed(17, 51),
        ...delayFeed(buildRecordedFeed(13, 40), 51),
      ],
    },
    {
      startMs: getStartMs(3, 22, 50),
      bookId: "sample-persuasion",
      startPositionSec: 2000,
      sessions: [{ startMin: 0, pauseMin: 30 }],
      feed: buildRecordedFeed(55, 40),
    },
    {
      startMs: getStartMs(4, 22, 27),
      bookId: "sample-deleted",
      startPositionSec: 900,
      ...buildSingleSession(31),
    },
    {
      startMs: getStartMs(5, 14, 10),
      bookId: "sample-persuasion",
      startPositionSec: 1400,
      ...buildSingleSession(11),
    },
    {
      startMs: getStartMs(6, 23, 2),
      bookId: "sample-persuasion",
      startPositionSec: 0,
      sessions: [{ startMin: 0, onsetMin: 22, pauseMin: 32 }],
      feed: [
        ...buildRecordedFeed(22, 8),
        ...delayFeed(buildRecordedFeed(7, 40), 15),
      ],
    },
    {
      startMs: getStartMs(9, 22, 35),
      bookId: "sample-garden",
      startPositionSec: 13_000,
      ...buildSingleSession(19),
    },
    {
      startMs: getStartMs(10, 23, 20),
      bookId: "sample-garden",
      startPositionSec: 11_000,
      ...buildSingleSession(28),
    },
  ];
}

/** Adds nights with the sample books, on the dates that have none. */
export async function loadSampleNights({
  context,
  night,
  platform,
}: Preview): Promise<void> {
  const sampleNights = listSampleNights(platform.clock.getTimeMs()).map(
    (options) => buildNight(platform.clock, options),
  );

  await context.database.runTransaction(async (transaction) => {
    for (const sampleNight of sampleNights) {
      const { nightDate, kind } = sampleNight.night;
      if (
        !(await selectFirstRow(
          transaction,
          "SELECT id FROM nights WHERE nightDate = ? AND kind = ?",
          [nightDate, kind],
        ))
      ) {
        await insertCompleteNight(transaction, sampleNight);
      }
    }
  });
  await night.reloadLatestNight();
  invalidateScope(context.queryClient, "nights");
}
