import { buildAwakeFeed } from "../../../../../dev/samples/heartRateFeeds";
import { MS_PER_MINUTE } from "../../../../../src/core/time/constants";
import {
  addFeed,
  addMotion,
  buildPhases,
  findDetection,
  loadDetector,
  removeMinutes,
} from "./detectorReplay";

/** A drop of 6%, too small for the baseline rule. The first run without a reset starts at minute 2.5. */
function buildSmallDropFeed(options?) {
  return buildPhases(
    [
      [2, 70],
      [58, 66],
    ],
    options,
  );
}

function loadSurge(minute, bpm) {
  const detector = loadDetector(buildSmallDropFeed());
  detector.addHeartRate(minute * MS_PER_MINUTE + 1000, bpm);
  return detector;
}

test("fires after 14 minutes without a reset", () => {
  expect(findDetection(loadDetector(buildSmallDropFeed()))).toEqual({
    rule: "stability",
    onsetMin: 2.5,
    detectedAtMin: 16.5,
  });
});

test("fires after 10 minutes when motion is available", () => {
  const detector = loadDetector(buildSmallDropFeed());
  addMotion(detector);
  expect(findDetection(detector).detectedAtMin).toBe(12.5);
});

test("needs 14 minutes again once motion samples stop", () => {
  const detector = loadDetector(buildSmallDropFeed());
  detector.addMotion(0, 0);
  expect(findDetection(detector).detectedAtMin).toBe(16.5);
});

test.each([
  [71, 16.5],
  [72, 24.5],
])(
  "one sample of %d bpm over a median of 66 gives a detection at minute %d",
  (bpm, expectedMin) => {
    expect(findDetection(loadSurge(10, bpm)).detectedAtMin).toBe(expectedMin);
  },
);

test.each([
  [75, 12.5],
  [76, 20.5],
])(
  "with motion, one sample of %d bpm gives a detection at minute %d",
  (bpm, expectedMin) => {
    const detector = loadSurge(10, bpm);
    addMotion(detector);
    expect(findDetection(detector).detectedAtMin).toBe(expectedMin);
  },
);

test("the onset stays at the first 3-minute run after a later reset", () => {
  expect(findDetection(loadSurge(5.5, 80)).onsetMin).toBe(2.5);
});

test("a run under 3 minutes is not the onset", () => {
  expect(findDetection(loadSurge(5, 80)).onsetMin).toBe(5.5);
});

test("movement restarts the window", () => {
  const detector = loadDetector(buildSmallDropFeed());
  addMotion(detector, [10]);
  expect(findDetection(detector).detectedAtMin).toBe(20.5);
});

test("a command restarts the window and discards an earlier onset", () => {
  const detector = loadDetector(buildSmallDropFeed());
  detector.detectSleep(10 * MS_PER_MINUTE);
  detector.addCommand(10 * MS_PER_MINUTE);
  expect(findDetection(detector)).toMatchObject({
    onsetMin: 10,
    detectedAtMin: 24,
  });
});

test("a gap in the signal restarts the window", () => {
  const detector = loadDetector(removeMinutes(buildSmallDropFeed(), 10, 14));
  expect(findDetection(detector).detectedAtMin).toBe(28.5);
});

test("makes no decision with fewer than one sample per 15 s", () => {
  expect(
    findDetection(loadDetector(buildSmallDropFeed({ intervalSec: 20 }))),
  ).toBeNull();
});

test.each([1, 5, 10, 15, 60])(
  "a constant 70 ±2 bpm, sampled every %d s, is never sleep",
  (intervalSec) => {
    const feed = buildPhases([[480, 70]], { intervalSec, noiseBpm: 2 });
    expect(findDetection(loadDetector(feed))).toBeNull();
  },
);

test("a constant feed is not sleep in a resumed session either", () => {
  const detector = loadDetector(buildSmallDropFeed());
  detector.startSession(80 * MS_PER_MINUTE);
  addFeed(detector, buildPhases([[60, 70]]), 80);
  expect(findDetection(detector)).toBeNull();
});

test("recurring surges are never sleep", () => {
  expect(findDetection(loadDetector(buildAwakeFeed()))).toBeNull();
});
