import { createFakeAppLifecycle } from "../../../../dev/fakes/fakeAppLifecycle";
import { createFakeClock } from "../../../../dev/fakes/fakeClock";
import { createNativeWatchAdapters } from "../../../../src/core/platform/native/nativeWatchAdapters";
import type { WatchDisplay } from "../../../../src/core/watch/messages";
import { LINK_STATUSES } from "../../../../src/core/watch/WatchTransport";
import examples from "../../../fixtures/watch/messages.json";
import {
  emitLinkStatus,
  emitWatchMessage,
  emitWatchText,
  mockWatchModule,
} from "../../../support/watch/mockWatchModule";

jest.mock(
  "../../../../src/core/platform/native/specs/NativeWatchConnection",
  () =>
    jest.requireActual("../../../support/watch/mockWatchModule")
      .mockWatchModule,
);

const { sentAtMs: TIME_MS, playback } = examples.statePlaying.body;

function buildDisplay(isPlaying: boolean): WatchDisplay {
  return {
    playback: { ...playback, isPlaying },
    night: "on",
    timerRemainingMin: 25,
  };
}

function createAdapters() {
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

function openAdapters() {
  const adapters = createAdapters();
  adapters.watchConnection.openConnection();
  mockWatchModule.sendMessage.mockClear();
  return adapters;
}

function openMeasuringAdapters() {
  const adapters = openAdapters();
  adapters.heartRateSource.startMeasurement();
  return adapters;
}

function getLastState() {
  return JSON.parse(mockWatchModule.sendMessage.mock.lastCall?.[0] ?? "{}")
    .body;
}

function emitCommand(type: string, issuedAtMs: number) {
  emitWatchMessage({ type: "command", issuedAtMs, command: { type } });
}

describe("state", () => {
  test("nothing is exchanged before the connection opens", () => {
    createAdapters().heartRateSource.startMeasurement();

    expect(mockWatchModule.sendMessage).not.toHaveBeenCalled();
    expect(mockWatchModule.startListening).not.toHaveBeenCalled();
  });

  test("a display is sent only when it changes", () => {
    const { watchConnection } = openAdapters();

    watchConnection.updateDisplay(buildDisplay(false));
    watchConnection.updateDisplay(buildDisplay(false));

    expect(mockWatchModule.sendMessage).toHaveBeenCalledTimes(1);
  });

  test("stopMeasurement tells the watch at once", () => {
    openMeasuringAdapters().heartRateSource.stopMeasurement();

    expect(getLastState().shouldMeasure).toBe(false);
  });
});

describe("reports", () => {
  test("the samples are emitted with their own times", () => {
    const { onSample } = openMeasuringAdapters();

    emitWatchMessage(examples.reportMeasuring.body);

    expect(onSample.mock.calls.flat()).toEqual([
      { at: "2027-01-07T21:59:45.000Z", bpm: 65 },
      { at: "2027-01-07T21:59:50.000Z", bpm: 64 },
      { at: "2027-01-07T21:59:55.000Z", bpm: 63 },
      { at: "2027-01-07T21:59:25.000Z", peakDeviationG: 0.03125 },
    ]);
  });

  test("the reply acknowledges the last batch", () => {
    openMeasuringAdapters();

    emitWatchMessage(examples.reportMeasuring.body);

    expect(getLastState()).toEqual(examples.statePlaying.body);
  });

  test("samples from the future are acknowledged and dropped", () => {
    const { clock, onSample } = openMeasuringAdapters();
    clock.setTime(TIME_MS - 3_600_000);

    emitWatchMessage(examples.reportMeasuring.body);

    expect(onSample).not.toHaveBeenCalled();
    expect(getLastState().acknowledgedBatchNumber).toBe(2);
  });

  test("an invalid report is not acknowledged", () => {
    const { onFailure } = openMeasuringAdapters();

    emitWatchMessage({ ...examples.reportMeasuring.body, sensorStatus: 1 });

    expect(onFailure).toHaveBeenCalledWith("invalidMessage");
    expect(getLastState().acknowledgedBatchNumber).toBeNull();
  });
});

describe("commands", () => {
  test.each([
    [10_000, 1],
    [10_001, 0],
    [3_600_000, 0],
    [-3_600_000, 0],
  ])("a Play that is %d ms old is emitted %d times", (ageMs, expectedCount) => {
    const { onCommand } = openAdapters();

    emitCommand("play", TIME_MS - ageMs);

    expect(onCommand).toHaveBeenCalledTimes(expectedCount);
  });

  test("a repeated command is emitted once", () => {
    const { onCommand } = openAdapters();

    emitCommand("skipForward", TIME_MS);
    emitCommand("skipForward", TIME_MS);

    expect(onCommand).toHaveBeenCalledTimes(1);
  });

  test("a Play that arrives after a later Pause is dropped", () => {
    const { onCommand } = openAdapters();

    emitCommand("pause", TIME_MS - 1000);
    emitCommand("play", TIME_MS - 2000);

    expect(onCommand.mock.calls).toEqual([[{ type: "pause" }]]);
  });

  test("commands are accepted after the phone's clock was set back", () => {
    const { clock, onCommand } = openAdapters();
    emitCommand("play", TIME_MS);
    clock.setTime(TIME_MS - 3_600_000);

    emitCommand("pause", clock.getTimeMs());

    expect(onCommand).toHaveBeenLastCalledWith({ type: "pause" });
  });

  test("a command that started the process finds the watch connected", () => {
    const { watchConnection, onCommand } = createAdapters();
    onCommand.mockImplementation(watchConnection.getStatus);
    mockWatchModule.startListening.mockImplementationOnce(() =>
      emitCommand("startNight", TIME_MS - 4000),
    );

    watchConnection.openConnection();

    expect(onCommand).toHaveReturnedWith("connected");
  });
});

describe("launching the watch app", () => {
  test("happens once when measurement starts", async () => {
    await openMeasuringAdapters().clock.advanceTime(44_000);

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(1);
  });

  test("repeats once when no report follows", async () => {
    await openMeasuringAdapters().clock.advanceTime(300_000);

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(2);
  });

  test.each([
    ["repeats once when the reports stop", examples.reportMeasuring, 2],
    ["does not repeat after a denial", examples.reportPermissionDenied, 1],
  ])("%s", async (_name, report, expectedCount) => {
    const { clock } = openMeasuringAdapters();
    emitWatchMessage(report.body);

    await clock.advanceTime(300_000);

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(expectedCount);
  });

  test.each([
    ["is skipped when the link returns to a measuring watch", 300_000, 1],
    ["repeats when the link returns after the watch has stopped", 1_800_000, 2],
  ])("%s", (_name, outageDurationMs, expectedCount) => {
    const { clock } = openMeasuringAdapters();
    emitWatchMessage(examples.reportMeasuring.body);
    emitLinkStatus("unreachable");
    clock.setTime(TIME_MS + outageDurationMs);

    emitLinkStatus("connected");

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(expectedCount);
  });

  test("waits until the watch is reachable", () => {
    const { heartRateSource } = openAdapters();
    emitLinkStatus("unreachable");
    heartRateSource.startMeasurement();
    expect(mockWatchModule.launchWatchApp).not.toHaveBeenCalled();

    emitLinkStatus("connected");

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["is skipped on Play while the watch reports", 10_000, 1],
    ["repeats on Play after the watch has stopped", 3_600_000, 2],
  ])("%s", (_name, pauseDurationMs, expectedCount) => {
    const { clock, watchConnection } = openMeasuringAdapters();
    emitWatchMessage(examples.reportMeasuring.body);
    watchConnection.updateDisplay(buildDisplay(false));
    clock.setTime(TIME_MS + pauseDurationMs);

    watchConnection.updateDisplay(buildDisplay(true));

    expect(mockWatchModule.launchWatchApp).toHaveBeenCalledTimes(expectedCount);
  });

  test("reports a refusal", async () => {
    const { clock, heartRateSource, onFailure } = openAdapters();
    mockWatchModule.launchWatchApp.mockRejectedValueOnce(new Error("refused"));

    heartRateSource.startMeasurement();
    await clock.advanceTime(1000);

    expect(onFailure).toHaveBeenCalledWith("launchRefused");
  });
});

describe("status", () => {
  test.each(LINK_STATUSES)("follows the link status %s", (linkStatus) => {
    const { watchConnection } = openAdapters();

    emitLinkStatus(linkStatus);

    expect(watchConnection.getStatus()).toBe(linkStatus);
  });

  test("is refreshed on return to the foreground", () => {
    const { appLifecycle, watchConnection } = openAdapters();
    emitLinkStatus("notPaired");

    appLifecycle.setForeground(false);
    appLifecycle.setForeground(true);

    expect(watchConnection.getStatus()).toBe("connected");
  });

  test("is permissionDenied until the watch reports otherwise", () => {
    const { watchConnection } = openAdapters();

    emitWatchMessage(examples.reportPermissionDenied.body);
    expect(watchConnection.getStatus()).toBe("permissionDenied");

    emitWatchMessage(examples.reportIdle.body);
    expect(watchConnection.getStatus()).toBe("connected");
  });

  test("forgets a denial when the app is reinstalled", () => {
    const { watchConnection } = openAdapters();
    emitWatchMessage(examples.reportPermissionDenied.body);

    emitLinkStatus("appNotInstalled");
    emitLinkStatus("connected");

    expect(watchConnection.getStatus()).toBe("connected");
  });

  test("is appNotInstalled for another protocol version", () => {
    const { watchConnection } = openAdapters();

    emitWatchText(JSON.stringify(examples.unsupportedVersion));

    expect(watchConnection.getStatus()).toBe("appNotInstalled");
  });

  test("is unreachable while a playing night gets no reports", async () => {
    const { clock, watchConnection } = openMeasuringAdapters();

    await clock.advanceTime(45_000);
    expect(watchConnection.getStatus()).toBe("unreachable");

    emitWatchMessage(examples.reportMeasuring.body);
    expect(watchConnection.getStatus()).toBe("connected");
  });

  test("stays connected without reports outside a night", async () => {
    const { clock, watchConnection } = openAdapters();

    await clock.advanceTime(300_000);

    expect(watchConnection.getStatus()).toBe("connected");
  });
});
