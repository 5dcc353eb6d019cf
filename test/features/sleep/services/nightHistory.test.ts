import { insertHeartRateSamples } from "../../../../src/core/database/repositories/heartRateRepository";
import { listNightHistory } from "../../../../src/core/database/repositories/nightHistoryRepository";
import {
  findLatestNight,
  insertNights,
} from "../../../../src/core/database/repositories/nightRepository";
import { saveListeningSegments } from "../../../../src/core/database/repositories/nightTimelineRepository";
import { MS_PER_MINUTE } from "../../../../src/core/time/constants";
import { formatTimestamp } from "../../../../src/core/time/timestamps";
import { createNight } from "../../../../src/features/sleep/services/lifecycle/nightOpening";
import { findNightDetail } from "../../../../src/features/sleep/services/nightDetail";
import { getNightPeriod } from "../../../../src/features/sleep/services/nightSchedule";
import { summarizeRecentNights } from "../../../../src/features/sleep/services/recentNightsSummary";
import { launchApp } from "../../../support/testApp";

let database;
let clock;

beforeEach(async () => {
  const { context } = await launchApp();
  database = context.database;
  clock = context.platform.clock;
});

/** Stores an ended night with one segment. `onsetMin` and `listenedMin` count from its start. */
async function storeNight(
  startTime,
  { onsetMin = null, listenedMin = 30, ...fields } = {},
) {
  const startMs = Date.parse(`${startTime}Z`);
  const formatMinute = (minute) =>
    formatTimestamp(startMs + minute * MS_PER_MINUTE);
  const night = {
    ...createNight(getNightPeriod(clock, startMs), startMs, "book"),
    state: "ended",
    sleepOnsetAt: onsetMin === null ? null : formatMinute(onsetMin),
    ...fields,
  };
  await insertNights(database, [night]);
  await saveListeningSegments(database, [
    {
      nightId: night.id,
      index: 0,
      bookId: "book",
      startedAt: night.startedAt,
      endedAt: formatMinute(listenedMin),
      startPositionSec: 0,
      speed: 2,
    },
  ]);
  return night;
}

function storeSamples(night, sampleCount, getElapsedSec) {
  const samples = Array.from({ length: sampleCount }, (_, index) => ({
    at: formatTimestamp(
      Date.parse(night.startedAt) + getElapsedSec(index) * 1000,
    ),
    bpm: 60 + (index % 2),
  }));
  return insertHeartRateSamples(database, night.id, samples);
}

test("pages list each night once, newest first, also when start times are equal", async () => {
  for (const startTime of [
    "2027-01-02T14:00",
    "2027-01-03T22:00",
    "2027-01-01T22:00",
    "2027-01-02T14:00",
  ]) {
    await storeNight(startTime);
  }
  const firstPage = await listNightHistory(database, 2);
  const entries = [
    ...firstPage,
    ...(await listNightHistory(database, 3, firstPage[1])),
  ];

  expect(entries.map(({ nightDate }) => nightDate)).toEqual([
    "2027-01-03",
    "2027-01-02",
    "2027-01-02",
    "2027-01-01",
  ]);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(4);
});

test("an entry counts listening in clock time, in total and before the onset", async () => {
  await storeNight("2027-01-01T22:00", { onsetMin: 24, listenedMin: 34 });
  expect(await listNightHistory(database, 1)).toMatchObject([
    { listenedSec: 34 * 60, listenedBeforeOnsetSec: 24 * 60 },
  ]);
});

test.each([
  ["the first page", (executor) => listNightHistory(executor, 20)],
  [
    "a later page",
    (executor) =>
      listNightHistory(executor, 20, { startedAt: "2027", id: "id" }),
  ],
  ["the summary", summarizeRecentNights],
  ["the latest night", findLatestNight],
])("reading %s neither scans nor sorts a table", async (_query, runQuery) => {
  const steps = [];
  await runQuery({
    async executeSql(sql, parameters) {
      steps.push(
        ...(await database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
      );
      return [];
    },
  });
  expect(
    steps.filter(({ detail }) => /^SCAN \w+$|TEMP B-TREE/.test(detail)),
  ).toEqual([]);
});

test("the latest night is the one with an open offer, even if another started later", async () => {
  const night = await storeNight("2027-01-01T22:00", {
    rewindOfferState: "offered",
  });
  await storeNight("2027-01-02T22:00");
  expect((await findLatestNight(database)).id).toBe(night.id);
});

describe("the summary", () => {
  test("covers the last 7 nights, without naps", async () => {
    for (let day = 1; day <= 8; day++) {
      await storeNight(`2027-01-0${day}T22:00`, { onsetMin: day });
    }
    await storeNight("2027-01-09T14:00", { onsetMin: 25 });
    expect(await summarizeRecentNights(database)).toMatchObject({
      nightCount: 7,
      medianListenedBeforeOnsetSec: 5 * 60,
      totalListenedSec: 7 * 30 * 60,
    });
  });

  test("puts the median of 23:50 and 00:10 local time at midnight", async () => {
    await storeNight("2027-01-01T23:30", { onsetMin: 20 });
    await storeNight("2027-01-02T22:50", { onsetMin: 20, utcOffsetMin: 60 });
    expect((await summarizeRecentNights(database)).medianOnsetTimeMs).toBe(
      24 * 60 * MS_PER_MINUTE,
    );
  });

  test("has no medians without an onset", async () => {
    await storeNight("2027-01-01T22:00");
    expect(await summarizeRecentNights(database)).toMatchObject({
      medianListenedBeforeOnsetSec: null,
      medianOnsetTimeMs: null,
    });
  });
});

describe("night detail", () => {
  test("reduces 8 hours of samples to 120 means", async () => {
    const night = await storeNight("2027-01-01T22:00", { listenedMin: 480 });
    await storeSamples(night, 5760, (index) => index * 5);
    expect(
      (await findNightDetail(database, night.id)).heartRateMeans,
    ).toHaveLength(120);
  });

  test("leaves a gap in the signal empty", async () => {
    const night = await storeNight("2027-01-01T22:00");
    await storeSamples(night, 3, (index) => [0, 5, 600][index]);
    expect((await findNightDetail(database, night.id)).heartRateMeans).toEqual([
      { at: "2027-01-01T22:00:00.000Z", bpm: 60.5 },
      { at: "2027-01-01T22:10:00.000Z", bpm: 60 },
    ]);
  });

  test("is null for a deleted night", async () => {
    expect(await findNightDetail(database, "deleted")).toBeNull();
  });
});
