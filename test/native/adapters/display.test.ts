import "../mocks/installMocks";

import { Appearance, StatusBar } from "react-native";

import { createNativeDisplay } from "../../../src/core/platform/native/nativeDisplay";
import { flushPromises } from "../../support/testPlatform";
import { setOperatingSystem } from "../mocks/operatingSystem";
import {
  brightnessMock,
  changeAppState,
  SYSTEM_BRIGHTNESS,
} from "../mocks/systemModules";

const { getBrightnessAsync } = brightnessMock;

test("restores the original brightness after repeated calls that overlap", async () => {
  const display = createNativeDisplay();
  await Promise.all([display.dimScreen(), display.dimScreen()]);
  await Promise.all([display.restoreScreen(), display.restoreScreen()]);

  expect(await getBrightnessAsync()).toBe(SYSTEM_BRIGHTNESS);
});

test("restores the brightness when the listener leaves the app on iOS", async () => {
  await createNativeDisplay().dimScreen();
  changeAppState("inactive");
  await flushPromises();

  expect(await getBrightnessAsync()).toBe(SYSTEM_BRIGHTNESS);
});

test("dims again when the listener returns on iOS", async () => {
  await createNativeDisplay().dimScreen();
  changeAppState("background");
  await flushPromises();
  changeAppState("active");
  await flushPromises();

  expect(await getBrightnessAsync()).toBeLessThan(0.05);
});

test("returns the window to automatic brightness on Android", async () => {
  setOperatingSystem("android");
  const display = createNativeDisplay();
  await display.dimScreen();
  await display.restoreScreen();

  expect(brightnessMock.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test("hides the status bar until the screen is restored", async () => {
  const pushEntry = jest.spyOn(StatusBar, "pushStackEntry");
  const popEntry = jest.spyOn(StatusBar, "popStackEntry");
  const display = createNativeDisplay();
  await display.dimScreen();
  await display.restoreScreen();

  expect(pushEntry.mock.calls).toEqual([[{ hidden: true }]]);
  expect(popEntry.mock.calls).toEqual([[pushEntry.mock.results[0].value]]);
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)(
  "maps the appearance %s to the color scheme %s",
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
    createNativeDisplay().setColorScheme(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
