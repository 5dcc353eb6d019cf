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
  /** Emits `feed` as the clock advances, counting from now. */
  replayFeed(feed: FeedSample[]): void;
}

/** Drops the samples that fall due while measurement is off or the watch is not connected. */
export function createFakeHeartRateSource(
  clock: Clock,
  watchConnection: WatchConnection,
): FakeHeartRateSource {
  const emitter = createEventEmitter<HeartRateSourceEvents>();
  let isMeasuring = false;
  let pendingSamples: { atMs: number; bpm: number }[] = [];

  clock.addListener("tick", () => {
    while (
      pendingSamples.length > 0 &&
      pendingSamples[0].atMs <= clock.getTimeMs()
    ) {
      const [{ atMs, bpm }] = pendingSamples.splice(0, 1);
      if (isMeasuring && watchConnection.getStatus() === "connected") {
        emitter.emitEvent("heartRate", { at: formatTimestamp(atMs), bpm });
      }
    }
  });

  return {
    ...emitter,
    startMeasurement() {
      isMeasuring = true;
    },
    stopMeasurement() {
      isMeasuring = false;
    },
    isMeasuring: () => isMeasuring,
    replayFeed(feed) {
      pendingSamples = feed.map(({ elapsedSec, bpm }) => ({
        atMs: clock.getTimeMs() + elapsedSec * MS_PER_SECOND,
        bpm,
      }));
    },
  };
}
