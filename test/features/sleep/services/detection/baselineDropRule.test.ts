import {
  buildStepFeed,
  buildWeakSignalFeed,
} from "../../../../../dev/samples/heartRateFeeds";
import { MS_PER_MINUTE } from "../../../../../src/core/time/constants";
import {
  addFeed,
  addMotion,
  buildPhases,
  findDetection,
  loadDetector,
  removeMinutes,
} from "./detectorReplay";

const loadRule = (feed) => loadDetector(feed, ["baselineDrop"]);
const findOnsetMin = (feed) => findDetection(loadRule(feed))?.onsetMin ?? null;

test("fires at the end of the first low window, with the onset at its start", () => {
  expect(findDetection(loadRule(buildStepFeed()))).toMatchObject({
    onsetMin: 10,
    detectedAtMin: 20,
  });
});

test.each([
  [63, 10],
  [64, null],
])(
  "a drop from 70 to %d bpm has the onset minute %s",
  (bpm, expectedOnsetMin) => {
    expect(
      findOnsetMin(
        buildPhases([
          [10, 70],
          [30, bpm],
        ]),
      ),
    ).toBe(expectedOnsetMin);
  },
);

test("the baseline is a median, so getting into bed does not raise it", () => {
  expect(
    findOnsetMin(
      buildPhases([
        [3, 120],
        [7, 70],
        [30, 66],
      ]),
    ),
  ).toBeNull();
});

test("one high minute restarts the window", () => {
  expect(
    findOnsetMin(
      buildPhases([
        [10, 70],
        [9, 60],
        [1, 66],
        [30, 60],
      ]),
    ),
  ).toBe(20);
});

test("a window may have two minutes without a sample", () => {
  expect(findOnsetMin(removeMinutes(buildStepFeed(), 12, 14))).toBe(10);
});

test("a window may not have three minutes without a sample", () => {
  expect(findOnsetMin(removeMinutes(buildStepFeed(), 12, 15))).toBe(13);
});

test("makes no decision on a weak signal", () => {
  expect(findOnsetMin(buildWeakSignalFeed())).toBeNull();
});

test("takes the baseline from the next 10 minutes when the watch connects late", () => {
  expect(findOnsetMin(removeMinutes(buildStepFeed(25), 0, 12))).toBe(25);
});

test("movement restarts the window", () => {
  const detector = loadRule(buildStepFeed());
  addMotion(detector, [14]);
  expect(findDetection(detector).onsetMin).toBe(15);
});

test("a command restarts the window", () => {
  const detector = loadRule(buildStepFeed());
  detector.addCommand(14.2 * MS_PER_MINUTE);
  expect(findDetection(detector).onsetMin).toBe(15);
});

test("a resumed session uses the night's baseline", () => {
  const detector = loadRule(buildPhases([[10, 70]]));
  detector.startSession(80 * MS_PER_MINUTE);
  addFeed(detector, buildPhases([[30, 60]]), 80);
  expect(findDetection(detector)).toMatchObject({
    onsetMin: 80,
    detectedAtMin: 90,
  });
});

test("late samples of the first 10 minutes revise the baseline", () => {
  const feed = buildPhases([
    [10, 70],
    [30, 60],
  ]);
  const detector = loadDetector(removeMinutes(feed, 0, 10), ["baselineDrop"]);
  detector.detectSleep(30 * MS_PER_MINUTE);
  addFeed(detector, feed);
  expect(findDetection(detector)).toMatchObject({ onsetMin: 10 });
});
