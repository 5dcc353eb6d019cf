import { LINK_STATUSES } from "../../../../src/core/watch/WatchTransport";
import examples from "../../../fixtures/watch/messages.json";
import {
  emitLinkStatus,
  emitWatchMessage,
  emitWatchText,
} from "../../../support/watch/mockWatchModule";
import { openAdapters, openMeasuringAdapters } from "./adapterSetup";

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
