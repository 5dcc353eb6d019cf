import {
  createEventEmitter,
  type EventEmitter,
} from "../../src/core/eventEmitter";
import type { Clock } from "../../src/core/platform/Clock";
import type {
  HeartRateSource,
  HeartRateSourceEvents,
} from "../../src/core/platform/HeartRateSource";
import type { WatchConnection } from "../../src/core/platform/WatchConnection";
import { MS_PER_SECOND } from "../../src/core/time/constants";
import { formatTimestamp } from "../../src/core/time/timestamps";

export interface FeedSample {
  elapsedSec: number;
  bpm: number;
}

export interface FakeHeartRateSource
  extends HeartRateSource, EventEmitter<HeartRateSourceEvents> {
  isMeasuring(): boolean;
  /** Emits `feed`, which is in time order, as the clock advances: from now, and from each start of a measurement. */
  replayFeed(feed: FeedSample[]): void;
}

/** Drops the samples that fall due while the watch is not connected. */
export function createFakeHeartRateSource(
  clock: Clock,
  watchConnection: WatchConnection,
): FakeHeartRateSource {
  const emitter = createEventEmitter<HeartRateSourceEvents>();
  let isMeasuring = false;
  let currentFeed: FeedSample[] = [];
  let feedStartMs = 0;
  let nextIndex = 0;

  function replayFeed(feed: FeedSample[]): void {
    currentFeed = feed;
    feedStartMs = clock.getTimeMs();
    nextIndex = 0;
  }

  clock.addListener("tick", () => {
    while (isMeasuring && nextIndex < currentFeed.length) {
      const { elapsedSec, bpm } = currentFeed[nextIndex];
      const timeMs = feedStartMs + elapsedSec * MS_PER_SECOND;
      if (timeMs > clock.getTimeMs()) {
        return;
      }
      nextIndex += 1;
      if (watchConnection.getStatus() === "connected") {
        emitter.emitEvent("heartRate", { at: formatTimestamp(timeMs), bpm });
      }
    }
  });

  return {
    ...emitter,
    replayFeed,
    isMeasuring: () => isMeasuring,
    startMeasurement() {
      if (!isMeasuring) {
        isMeasuring = true;
        replayFeed(currentFeed);
      }
    },
    stopMeasurement() {
      isMeasuring = false;
    },
  };
}
