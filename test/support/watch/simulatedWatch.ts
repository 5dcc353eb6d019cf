import fc from "fast-check";

import type { Recording } from "../../../scripts/sleep/recordings";
import type { SampleBatch } from "../../../src/core/watch/messages";
import { emitWatchMessage, mockWatchModule } from "./mockWatchModule";

const REPORT_INTERVAL_SEC = 10;
const EPOCH_DURATION_SEC = 30;

/** Returns the delay of each copy of a message that arrives. No copy means that it is lost. */
export type LinkModel = (elapsedSec: number) => number[];

export const deliverImmediately: LinkModel = () => [0];

/** Loses a third of the messages, duplicates a third, and delays each copy by up to 40 s. */
export function createFaultyLink(seed: number): LinkModel {
  const delaysSec = fc.sample(fc.array(fc.nat(40), { maxLength: 2 }), {
    seed,
    numRuns: 1000,
    unbiased: true,
  });
  let messageIndex = 0;
  return () => delaysSec[messageIndex++ % delaysSec.length];
}

/** Sends `recording` as protocol messages through `mockWatchModule`. `getDelaysSec` applies in both directions. */
export function createSimulatedWatch(
  recording: Recording,
  startMs: number,
  getDelaysSec: LinkModel,
) {
  const deliveries: { dueSec: number; deliverMessage(): void }[] = [];
  let batches: SampleBatch[] = [];
  let currentSec = 0;

  function transmitMessage(deliverMessage: () => void) {
    for (const delaySec of getDelaysSec(currentSec)) {
      deliveries.push({ dueSec: currentSec + delaySec, deliverMessage });
    }
    deliveries.sort((left, right) => left.dueSec - right.dueSec);
  }

  function selectSamples<Row extends { elapsedSec: number }>(
    rows: Row[],
    endSec: number,
  ) {
    return rows
      .filter(
        ({ elapsedSec }) =>
          elapsedSec > endSec - REPORT_INTERVAL_SEC && elapsedSec <= endSec,
      )
      .map(({ elapsedSec, ...values }) => ({
        atMs: startMs + Math.round(elapsedSec * 1000),
        ...values,
      }));
  }

  function sendReport() {
    batches = batches.concat({
      number: currentSec / REPORT_INTERVAL_SEC + 1,
      heartRate: selectSamples(recording.heartRate, currentSec),
      motion: selectSamples(recording.motion, currentSec - EPOCH_DURATION_SEC),
    });
    const report = { type: "report", sensorStatus: "measuring", batches };
    transmitMessage(() => emitWatchMessage(report));
  }

  mockWatchModule.sendMessage.mockReset().mockImplementation((text) => {
    const lastNumber = JSON.parse(text).body.acknowledgedBatchNumber ?? 0;
    transmitMessage(() => {
      batches = batches.filter(({ number }) => number > lastNumber);
    });
  });

  return {
    simulateSecond() {
      if (currentSec % REPORT_INTERVAL_SEC === 0) {
        sendReport();
      }
      while (deliveries[0]?.dueSec <= currentSec) {
        deliveries.shift()?.deliverMessage();
      }
      currentSec++;
    },
  };
}
