import { insertHeartRateSamples } from "../../../../core/database/repositories/heartRateRepository";
import type { HeartRateSample } from "../../../../core/platform/HeartRateSource";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { addRollbackListener } from "../../../../core/time/clockRollback";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { formatTimestamp } from "../../../../core/time/timestamps";
import type { Night } from "../../../../models/Night";
import { isSignalWeakAtom, recentHeartRateAtom } from "../../atoms/nightAtoms";
import {
  createSleepDetector,
  type SleepDetector,
} from "../detection/sleepDetector";
import type { NightStore } from "./nightStore";

const RECENT_DURATION_MS = 30 * MS_PER_MINUTE;
/** A smaller correction of the clock only delays the detector's next epoch. */
const MAX_TOLERATED_ROLLBACK_MS = MS_PER_MINUTE;

/** Passes the watch's samples to the active night's detector, the database and the screens. */
export interface HeartRateMonitor {
  loadNight(night: Night, storedSamples: HeartRateSample[]): void;
  unloadNight(): void;
  /** Null while no night is loaded. */
  getDetector(): SleepDetector | null;
  setMeasuring(shouldMeasure: boolean): void;
}

export function createHeartRateMonitor(
  { platform, store }: ServiceContext,
  nightStore: NightStore,
): HeartRateMonitor {
  const { appLifecycle, clock, heartRateSource } = platform;
  let detector: SleepDetector | null = null;
  let recentSamples: HeartRateSample[] = [];
  /** Null at launch, when the watch may still be measuring for a killed process. */
  let isMeasuring: boolean | null = null;

  function setRecentSamples(samples: HeartRateSample[]): void {
    const oldestAt = formatTimestamp(clock.getTimeMs() - RECENT_DURATION_MS);
    recentSamples = samples.filter(({ at }) => at >= oldestAt);
    if (appLifecycle.isInForeground()) {
      recentSamples.sort((left, right) => (left.at < right.at ? -1 : 1));
      store.set(recentHeartRateAtom, recentSamples);
    }
  }

  function publishSignalStrength(): void {
    store.set(
      isSignalWeakAtom,
      Boolean(isMeasuring && detector?.isSignalWeak(clock.getTimeMs())),
    );
  }

  heartRateSource.addListener("heartRate", ({ at, bpm }) => {
    const night = nightStore.getActiveNight();
    const timeMs = Date.parse(at);
    if (night && detector?.addHeartRate(timeMs, bpm)) {
      const sample = { at: formatTimestamp(timeMs), bpm: Math.round(bpm) };
      nightStore.bufferWrite((transaction) =>
        insertHeartRateSamples(transaction, night.id, [sample]),
      );
      setRecentSamples([...recentSamples, sample]);
    }
  });
  heartRateSource.addListener("motion", ({ at, peakDeviationG }) =>
    detector?.addMotion(Date.parse(at), peakDeviationG),
  );
  appLifecycle.addListener("enteredForeground", () =>
    setRecentSamples(recentSamples),
  );
  addRollbackListener(clock, (rollbackMs) => {
    // The detector's samples now lie in the future, and would be mixed with the new ones.
    if (detector && rollbackMs > MAX_TOLERATED_ROLLBACK_MS) {
      detector = createSleepDetector(clock.getTimeMs());
      setRecentSamples([]);
    }
  });
  clock.addListener("tick", publishSignalStrength);

  return {
    getDetector: () => detector,

    loadNight(night, storedSamples) {
      // The clock may have been set back since the night was stored.
      const timeMs = clock.getTimeMs();
      const pastSamples = storedSamples.filter(
        ({ at }) => Date.parse(at) <= timeMs,
      );
      detector = createSleepDetector(
        Math.min(Date.parse(night.startedAt), timeMs),
      );
      for (const { at, bpm } of pastSamples) {
        detector.addHeartRate(Date.parse(at), bpm);
      }
      detector.startSession(timeMs);
      setRecentSamples(pastSamples);
    },

    unloadNight() {
      detector = null;
    },

    setMeasuring(shouldMeasure) {
      if (shouldMeasure === isMeasuring) {
        return;
      }
      isMeasuring = shouldMeasure;
      if (shouldMeasure) {
        heartRateSource.startMeasurement();
      } else {
        heartRateSource.stopMeasurement();
        setRecentSamples([]);
      }
      publishSignalStrength();
    },
  };
}
