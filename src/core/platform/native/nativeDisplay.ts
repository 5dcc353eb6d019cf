import * as Brightness from "expo-brightness";
import {
  AppState,
  Platform,
  StatusBar,
  type StatusBarProps,
} from "react-native";

import { createTaskQueue } from "../../taskQueue";
import type { Display } from "../Display";

/** Above 0, which switches the backlight off on some Android phones. */
const DIMMED_BRIGHTNESS = 0.01;

export function createNativeDisplay(): Display {
  const { enqueueTask } = createTaskQueue();
  /** Set from `dimScreen` to `restoreScreen`. */
  let statusBarEntry: StatusBarProps | null = null;
  /** Set while the brightness is lowered. */
  let savedBrightness: number | null = null;

  async function applyBrightness(): Promise<void> {
    const shouldDim =
      statusBarEntry !== null && AppState.currentState === "active";
    if (shouldDim && savedBrightness === null) {
      savedBrightness = await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
    } else if (!shouldDim && savedBrightness !== null) {
      const brightness = savedBrightness;
      savedBrightness = null;
      await (Platform.OS === "android"
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(brightness));
    }
  }

  if (Platform.OS === "ios") {
    // iOS changes the brightness of the whole system, not of the app's window.
    AppState.addEventListener("change", () => enqueueTask(applyBrightness));
  }

  return {
    dimScreen() {
      statusBarEntry ??= StatusBar.pushStackEntry({ hidden: true });
      return enqueueTask(applyBrightness);
    },
    restoreScreen() {
      if (statusBarEntry) {
        StatusBar.popStackEntry(statusBarEntry);
        statusBarEntry = null;
      }
      return enqueueTask(applyBrightness);
    },
  };
}
