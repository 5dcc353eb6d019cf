import examples from "../../../fixtures/watch/messages.json";
import {
  emitWatchMessage,
  mockWatchModule,
} from "../../../support/watch/mockWatchModule";
import {
  buildDisplay,
  createAdapters,
  openAdapters,
  openMeasuringAdapters,
  TIME_MS,
} from "./adapterSetup";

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
