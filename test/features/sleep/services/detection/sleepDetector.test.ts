import fc from "fast-check";

import {
  buildFallingAsleepFeed,
  buildStepFeed,
} from "../../../../../dev/samples/heartRateFeeds";
import {
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from "../../../../../src/core/time/constants";
import {
  addFeed,
  addMotion,
  buildPhases,
  findDetection,
  loadDetector,
  removeMinutes,
} from "./detectorReplay";

test("the baseline rule wins a tie", () => {
  const feed = buildPhases([
    [2, 74],
    [8, 70],
    [30, 60],
  ]);
  const [both, stabilityAlone] = [
    loadDetector(feed),
    loadDetector(feed, ["stability"]),
  ].map((detector) => {
    addMotion(detector, [9.5]);
    return findDetection(detector);
  });
  expect(both).toEqual({
    rule: "baselineDrop",
    onsetMin: 10,
    detectedAtMin: stabilityAlone.detectedAtMin,
  });
});

test.each([5, 60])(
  "decides on a feed that ends with its window, sampled every %d s",
  (intervalSec) => {
    const feed = buildPhases(
      [
        [10, 70],
        [10, 60],
      ],
      { intervalSec },
    );
    expect(findDetection(loadDetector(feed)).detectedAtMin).toBe(20);
  },
);

test.each([
  [29, false],
  [30, true],
  [220, true],
  [221, false],
  [NaN, false],
])("a sample of %d bpm is accepted: %s", (bpm, isAccepted) => {
  expect(loadDetector([]).addHeartRate(0, bpm)).toBe(isAccepted);
});

test.each([-1, NaN])("drops a sample at the time %d", (timeMs) => {
  expect(loadDetector([]).addHeartRate(timeMs, 70)).toBe(false);
});

test("waits for the batch that holds the end of the window", () => {
  const detector = loadDetector(
    buildPhases([
      [10, 70],
      [9, 60],
    ]),
  );
  expect(detector.detectSleep(25 * MS_PER_MINUTE)).toBeNull();
});

test("a late sample revises the epochs that were evaluated without it", () => {
  const detector = loadDetector(
    buildPhases([
      [2, 70],
      [58, 66],
    ]),
  );
  detector.detectSleep(15 * MS_PER_MINUTE);
  detector.addHeartRate(5 * MS_PER_MINUTE + 1000, 80);
  expect(findDetection(detector)).toMatchObject({
    onsetMin: 5.5,
    detectedAtMin: 19.5,
  });
});

test.each([
  ["baseline", buildFallingAsleepFeed(14, 40)],
  [
    "stability",
    buildPhases(
      [
        [2, 70],
        [3, 66],
        [0.25, 80],
        [34.75, 66],
      ],
      { noiseBpm: 1 },
    ),
  ],
])(
  "duplicate, unordered and batched samples give the same onset by the %s rule",
  (_rule, feed) => {
    const expectedOnsetMs =
      findDetection(loadDetector(feed)).onsetMin * MS_PER_MINUTE;
    const shuffledFeeds = fc.shuffledSubarray([...feed, ...feed], {
      minLength: 2 * feed.length,
    });

    function replayBatches(samples, batchSec) {
      const detector = loadDetector([]);
      for (let endSec = batchSec; endSec < 3600; endSec += batchSec) {
        addFeed(
          detector,
          samples.filter(
            ({ elapsedSec }) =>
              elapsedSec >= endSec - batchSec && elapsedSec < endSec,
          ),
        );
        const detection = detector.detectSleep(
          (endSec + batchSec - 1) * MS_PER_SECOND,
        );
        if (detection) {
          return detection.onsetMs;
        }
      }
    }

    fc.assert(
      fc.property(
        shuffledFeeds,
        fc.integer({ min: 5, max: 900 }),
        (samples, batchSec) =>
          replayBatches(samples, batchSec) === expectedOnsetMs,
      ),
      { seed: 1, numRuns: 50 },
    );
  },
);

describe("signal strength", () => {
  const sparseFeed = buildStepFeed(10, { intervalSec: 60 });

  test.each([
    [8, false],
    [7, true],
  ])(
    "%d samples in the last 10 minutes are weak: %s",
    (sampleCount, isWeak) => {
      const detector = loadDetector(
        removeMinutes(sparseFeed, 10 + sampleCount, 20),
      );
      expect(detector.isSignalWeak(20 * MS_PER_MINUTE)).toBe(isWeak);
    },
  );

  test.each([
    [4, false],
    [5, true],
  ])(
    "a session without a sample is weak at minute %d: %s",
    (minute, isWeak) => {
      expect(loadDetector([]).isSignalWeak(minute * MS_PER_MINUTE)).toBe(
        isWeak,
      );
    },
  );

  test("one sample a minute is not weak in the first minutes of a session", () => {
    expect(loadDetector(sparseFeed).isSignalWeak(5 * MS_PER_MINUTE)).toBe(
      false,
    );
  });
});
