import examples from "../../../fixtures/watch/messages.json";
import {
  emitLinkStatus,
  emitWatchMessage,
  mockWatchModule,
} from "../../../support/watch/mockWatchModule";
import {
  buildDisplay,
  openAdapters,
  openMeasuringAdapters,
  TIME_MS,
} from "./adapterSetup";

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
