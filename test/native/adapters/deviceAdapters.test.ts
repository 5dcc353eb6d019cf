import "../mocks/installMocks";

import { DeviceEventEmitter } from "react-native";

import { createNativeAppLifecycle } from "../../../src/core/platform/native/nativeAppLifecycle";
import { createNativeClock } from "../../../src/core/platform/native/nativeClock";
import { createNativeNetworkMonitor } from "../../../src/core/platform/native/nativeNetworkMonitor";
import { createNativeSecureStorage } from "../../../src/core/platform/native/nativeSecureStorage";
import { flushPromises } from "../../support/testPlatform";
import { clockModule } from "../mocks/appModules";
import { changeAppState, systemModules } from "../mocks/systemModules";

describe("app lifecycle", () => {
  test("reports the background but not iOS's inactive state", () => {
    const lifecycle = createNativeAppLifecycle();
    const events: string[] = [];
    lifecycle.addListener("enteredBackground", () => events.push("background"));
    lifecycle.addListener("enteredForeground", () => events.push("foreground"));
    for (const state of [
      "inactive",
      "active",
      "inactive",
      "background",
      "active",
    ] as const) {
      changeAppState(state);
    }

    expect(events).toEqual(["background", "foreground"]);
  });

  test("starts in the background after a launch without a screen", () => {
    changeAppState("background");

    expect(createNativeAppLifecycle().isInForeground()).toBe(false);
  });
});

describe("clock", () => {
  test("starts a native tick of one second", () => {
    createNativeClock();

    expect(clockModule.startTicking.mock.calls).toEqual([[1000]]);
  });

  test("takes the UTC offset from the system, not from Date", () => {
    clockModule.getUtcOffsetMin.mockReturnValueOnce(345);

    expect(createNativeClock().getUtcOffsetMin(0)).toBe(345);
  });
});

describe("network monitor", () => {
  const fetchMock = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new Error("Unexpected request"));

  test("reports only changes between online and offline", async () => {
    const listener = jest.fn();
    createNativeNetworkMonitor().addListener("connectivityChanged", listener);
    await flushPromises();
    for (const isConnected of [null, true, false, false, true]) {
      DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
        isConnected,
      });
    }

    expect(listener.mock.calls).toEqual([
      [{ isOnline: false }],
      [{ isOnline: true }],
    ]);
  });

  test("sends no reachability request", async () => {
    createNativeNetworkMonitor();
    await flushPromises();

    expect(fetchMock).not.toHaveBeenCalled();
  });
});

describe("secure storage", () => {
  const storage = createNativeSecureStorage();

  test("deletes one secret and keeps the others", async () => {
    await storage.setSecret("token", "abc");
    await storage.setSecret("email", "listener@example.com");
    await storage.deleteSecret("token");

    expect(await storage.getSecret("token")).toBeNull();
    expect(await storage.getSecret("email")).toBe("listener@example.com");
  });

  test("keeps a secret readable while the phone is locked", async () => {
    const { setGenericPasswordForOptions } = systemModules.RNKeychainManager;
    await storage.setSecret("token", "abc");

    expect(setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
      storage: "KeystoreAESGCM_NoAuth",
    });
  });
});
