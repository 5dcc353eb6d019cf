import { buildNight } from "../../../../../dev/samples/nightBuilder";
import { MS_PER_MINUTE } from "../../../../../src/core/time/constants";
import { buildChartModel } from "../../../../../src/features/sleep/components/chart/chartModel";
import { findBpmAt } from "../../../../../src/features/sleep/components/chart/heartRateSeries";
import { createTestPlatform } from "../../../../support/testPlatform";

function buildModel({
  sessions = [{ startMin: 0, pauseMin: 30 }],
  sampleMinutes = [],
}) {
  const night = buildNight(createTestPlatform().clock, {
    startMs: 0,
    bookId: "book",
    startPositionSec: 0,
    sessions,
    feed: sampleMinutes.map((minute) => ({ elapsedSec: minute * 60, bpm: 60 })),
  });
  return buildChartModel({
    ...night,
    heartRateMeans: night.samples,
    meanIntervalSec: 30,
  });
}

test("splits each session at its own onset", () => {
  const { spans } = buildModel({
    sessions: [
      { startMin: 0, onsetMin: 10, pauseMin: 20 },
      { startMin: 40, onsetMin: 45, pauseMin: 55 },
    ],
  });
  expect(
    spans.map(({ startMs, endMs, isAsleep }) => [
      startMs / MS_PER_MINUTE,
      endMs / MS_PER_MINUTE,
      isAsleep,
    ]),
  ).toEqual([
    [0, 10, false],
    [10, 20, true],
    [40, 45, false],
    [45, 55, true],
  ]);
});

test("a gap in the signal breaks the line", () => {
  const { series } = buildModel({ sampleMinutes: [0, 1, 2, 8, 9] });
  expect(series.runs.map((run) => run.length)).toEqual([3, 2]);
});

test("a moment inside a gap has no heart rate", () => {
  const { series } = buildModel({ sampleMinutes: [0, 1, 2, 8, 9] });
  expect(findBpmAt(series, 5 * MS_PER_MINUTE)).toBeNull();
});

test("a night without samples spans its playback", () => {
  expect(buildModel({}).timeRange).toEqual({ min: 0, max: 30 * MS_PER_MINUTE });
});
