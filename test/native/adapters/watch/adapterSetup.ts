import { createFakeAppLifecycle } from "../../../../dev/fakes/fakeAppLifecycle";
import { createFakeClock } from "../../../../dev/fakes/fakeClock";
import { createNativeWatchAdapters } from "../../../../src/core/platform/native/nativeWatchAdapters";
import type { WatchDisplay } from "../../../../src/core/watch/messages";
import examples from "../../../fixtures/watch/messages.json";
import { mockWatchModule } from "../../../support/watch/mockWatchModule";

jest.mock(
  "../../../../src/core/platform/native/specs/NativeWatchConnection",
  () =>
    jest.requireActual("../../../support/watch/mockWatchModule")
      .mockWatchModule,
);

export const TIME_MS = examples.statePlaying.body.sentAtMs;

export function buildDisplay(isPlaying: boolean): WatchDisplay {
  return {
    playback: { ...examples.statePlaying.body.playback, isPlaying },
    night: "on",
    timerRemainingMin: 25,
  };
}

export function createAdapters() {
  jest.clearAllMocks();
  const clock = createFakeClock(TIME_MS, async () => {});
  const appLifecycle = createFakeAppLifecycle();
  const adapters = createNativeWatchAdapters(clock, appLifecycle);
  const listeners = {
    onCommand: jest.fn(),
    onFailure: jest.fn(),
    onSample: jest.fn(),
  };
  adapters.watchConnection.addListener("command", listeners.onCommand);
  adapters.watchConnection.addListener("failed", listeners.onFailure);
  adapters.heartRateSource.addListener("heartRate", listeners.onSample);
  adapters.heartRateSource.addListener("motion", listeners.onSample);
  adapters.watchConnection.updateDisplay(buildDisplay(true));
  return { ...adapters, ...listeners, clock, appLifecycle };
}

export function openAdapters() {
  const adapters = createAdapters();
  adapters.watchConnection.openConnection();
  mockWatchModule.sendMessage.mockClear();
  return adapters;
}

export function openMeasuringAdapters() {
  const adapters = openAdapters();
  adapters.heartRateSource.startMeasurement();
  return adapters;
}
