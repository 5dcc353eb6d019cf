import path from "node:path";

import {
  buildFallingAsleepFeed,
  buildFeed,
} from "../../../dev/samples/heartRateFeeds";
import { setPremium } from "../../../dev/samples/premium";
import {
  readRecordings,
  type Recording,
} from "../../../scripts/sleep/recordings";
import { replayRecording } from "../../../scripts/sleep/replayRecording";
import { createRuntimeLoader } from "../../../src/app/runtimeLoader";
import { updateSettings } from "../../../src/atoms/settingsAtoms";
import { createNativeWatchAdapters } from "../../../src/core/platform/native/nativeWatchAdapters";
import { getLatestNight } from "../../support/nightScenarios";
import { addBook, type TestApp } from "../../support/testApp";
import {
  createTestPlatform,
  type DeviceState,
  START_TIME_MS,
} from "../../support/testPlatform";
import { mockWatchModule } from "../../support/watch/mockWatchModule";
import {
  createFaultyLink,
  createSimulatedWatch,
  deliverImmediately,
  type LinkModel,
} from "../../support/watch/simulatedWatch";

jest.mock(
  "../../../src/core/platform/native/specs/NativeWatchConnection",
  () =>
    jest.requireActual("../../support/watch/mockWatchModule").mockWatchModule,
);

const MAX_DELIVERY_DELAY_SEC = 300;

const SCRIPTED_NIGHT: Recording = {
  nightId: "scripted",
  heartRate: buildFallingAsleepFeed(14, 60),
  motion: Array.from({ length: 120 }, (_, index) => ({
    elapsedSec: index * 30,
    peakDeviationG: index <= 36 && index % 4 === 0 ? 0.1 : 0.002,
  })),
};

/** Each set in SLEEP_DATA_DIRECTORY, or none without it. */
function readRecordedNights() {
  const directory = process.env.SLEEP_DATA_DIRECTORY;
  return directory
    ? ["bedtime", "resumed", "long_wake"].flatMap((name) =>
        readRecordings(path.join(directory, name), true),
      )
    : [];
}

async function launchAppWithAdapters(deviceState?: DeviceState) {
  const platform = createTestPlatform(deviceState);
  const runtime = await createRuntimeLoader({
    ...platform,
    ...createNativeWatchAdapters(platform.clock, platform.appLifecycle),
  })();
  return { ...runtime, platform };
}

async function startNight(recording: Recording, linkModel: LinkModel) {
  const watch = createSimulatedWatch(recording, START_TIME_MS, linkModel);
  const app = await launchAppWithAdapters();
  const { book } = await addBook(app);
  await setPremium(app, true);
  // The clean replay runs the detector alone, without the 90-minute timeout.
  await updateSettings(app.context, { nightTimeoutMin: null });
  await app.player.loadBook(book.id);
  await app.night.startNight();
  return { app, watch };
}

/** Returns the onset in seconds from the start, or null without a detection in `durationSec`. */
async function runUntilOnset(
  app: TestApp,
  watch: ReturnType<typeof createSimulatedWatch>,
  durationSec: number,
) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
    watch.simulateSecond();
    await app.platform.clock.advanceTime(1000);
    const onsetAt = getLatestNight(app)?.sleepOnsetAt;
    if (onsetAt) {
      return (Date.parse(onsetAt) - START_TIME_MS) / 1000;
    }
  }
  return null;
}

async function findOnsetSec(recording: Recording, linkModel: LinkModel) {
  const { app, watch } = await startNight(recording, linkModel);
  const endSec = recording.heartRate.at(-1)?.elapsedSec ?? 0;
  return runUntilOnset(app, watch, endSec + MAX_DELIVERY_DELAY_SEC);
}

test("the scripted night's onset follows its movement", () => {
  expect(replayRecording(SCRIPTED_NIGHT).onsetSec).toBe(37 * 30);
});

test.each(
  [SCRIPTED_NIGHT, ...readRecordedNights()].map((recording, seed) => ({
    ...recording,
    seed,
  })),
)(
  "lost, repeated and reordered messages give the clean onset of $nightId",
  async (recording) => {
    expect(
      await findOnsetSec(recording, createFaultyLink(recording.seed)),
    ).toBe(replayRecording(recording).onsetSec);
  },
);

test("a 25-minute outage across the onset gives the clean onset", async () => {
  const linkModel: LinkModel = (elapsedSec) =>
    elapsedSec > 600 && elapsedSec < 2100 ? [] : [0];

  expect(await findOnsetSec(SCRIPTED_NIGHT, linkModel)).toBe(
    replayRecording(SCRIPTED_NIGHT).onsetSec,
  );
});

describe("after the phone's process restarts during a night", () => {
  async function restartDuringNight() {
    const heartRate = buildFeed([
      { durationMin: 15, bpm: 70 },
      { durationMin: 30, bpm: 60 },
    ]);
    const recording = { nightId: "step", heartRate, motion: [] };
    const { app, watch } = await startNight(recording, deliverImmediately);
    await runUntilOnset(app, watch, 12 * 60);
    mockWatchModule.sendMessage.mockClear();
    return {
      watch,
      app: await launchAppWithAdapters(app.platform.captureDeviceState()),
    };
  }

  test("no message stops the watch's sensors", async () => {
    const { app, watch } = await restartDuringNight();

    await runUntilOnset(app, watch, 30);

    const values = mockWatchModule.sendMessage.mock.calls.map(
      ([text]) => JSON.parse(text).body.shouldMeasure,
    );
    expect(new Set(values)).toEqual(new Set([true]));
  });

  test("Play continues the detection", async () => {
    const { app, watch } = await restartDuringNight();

    await app.player.startPlayback();

    expect(await runUntilOnset(app, watch, 20 * 60)).toBe(15 * 60);
  });
});
