import type { FeedSample } from "../../../../../dev/fakes/fakeHeartRateSource";
import { buildFeed } from "../../../../../dev/samples/heartRateFeeds";
import {
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from "../../../../../src/core/time/constants";
import {
  createSleepDetector,
  type SleepDetector,
  type SleepRule,
} from "../../../../../src/features/sleep/services/detection/sleepDetector";

/** Builds a feed from [durationMin, bpm] pairs. */
export function buildPhases(
  phases: [number, number][],
  options?: Parameters<typeof buildFeed>[1],
) {
  return buildFeed(
    phases.map(([durationMin, bpm]) => ({ durationMin, bpm })),
    options,
  );
}

export function removeMinutes(
  feed: FeedSample[],
  startMin: number,
  endMin: number,
) {
  return feed.filter(
    ({ elapsedSec }) => elapsedSec < startMin * 60 || elapsedSec >= endMin * 60,
  );
}

export function addFeed(
  detector: SleepDetector,
  feed: FeedSample[],
  startMin = 0,
) {
  for (const { elapsedSec, bpm } of feed) {
    detector.addHeartRate(
      startMin * MS_PER_MINUTE + elapsedSec * MS_PER_SECOND,
      bpm,
    );
  }
}

/** Adds an hour of motion epochs. The wrist moves only in those that start at `movementMinutes`. */
export function addMotion(
  detector: SleepDetector,
  movementMinutes: number[] = [],
) {
  for (let minute = 0; minute < 60; minute += 0.5) {
    detector.addMotion(
      minute * MS_PER_MINUTE,
      movementMinutes.includes(minute) ? 0.02 : 0.019,
    );
  }
}

/** Returns a detector for a night that starts at time 0, holding `feed`. */
export function loadDetector(feed: FeedSample[], rules?: SleepRule[]) {
  const detector = createSleepDetector(0, rules);
  addFeed(detector, feed);
  return detector;
}

/** Evaluates a day in steps of 30 s and returns the first detection, in minutes. */
export function findDetection(detector: SleepDetector) {
  for (let timeMs = 0; timeMs < MS_PER_DAY; timeMs += 30_000) {
    const detection = detector.detectSleep(timeMs);
    if (detection) {
      return {
        rule: detection.rule,
        onsetMin: detection.onsetMs / MS_PER_MINUTE,
        detectedAtMin: timeMs / MS_PER_MINUTE,
      };
    }
  }
  return null;
}
