import * as Brightness from "expo-brightness";
import {
  Appearance,
  AppState,
  Platform,
  StatusBar,
  type StatusBarProps,
} from "react-native";

import { createTaskQueue } from "../../taskQueue";
import type { Display } from "../Display";

/** Above 0, which switches the backlight off on some Android phones. */
const DIMMED_BRIGHTNESS = 0.01;

/** Returns a function that restores the current brightness. */
async function saveBrightness(): Promise<() => Promise<void>> {
  if (Platform.OS === "android") {
    // getBrightnessAsync reads an undocumented setting, and rejects on a phone without it.
    return () => Brightness.restoreSystemBrightnessAsync();
  }
  const brightness = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(brightness);
}

export function createNativeDisplay(): Display {
  const { enqueueTask } = createTaskQueue();
  /** Set from `dimScreen` to `restoreScreen`. */
  let statusBarEntry: StatusBarProps | null = null;
  /** Set while the brightness is lowered. */
  let restoreBrightness: (() => Promise<void>) | null = null;

  async function applyBrightness(): Promise<void> {
    const shouldDim =
      statusBarEntry !== null && AppState.currentState === "active";
    if (shouldDim) {
      restoreBrightness ??= await saveBrightness();
      await Brightness.setBrightnessAsync(DIMMED_BRIGHTNESS);
    } else {
      const restoration = restoreBrightness?.();
      restoreBrightness = null;
      await restoration;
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
    setColorScheme: (appearance) =>
      Appearance.setColorScheme(
        appearance === "system" ? "unspecified" : appearance,
      ),
  };
}
