import { AppState } from "react-native";

import { createEventEmitter } from "../../eventEmitter";
import type { AppLifecycle, AppLifecycleEvents } from "../AppLifecycle";

/** iOS's "inactive" state, as under Control Center, counts as the foreground. */
export function createNativeAppLifecycle(): AppLifecycle {
  const { addListener, emitEvent } = createEventEmitter<AppLifecycleEvents>();
  let isInForeground = AppState.currentState !== "background";

  AppState.addEventListener("change", (state) => {
    const wasInForeground = isInForeground;
    isInForeground = state !== "background";
    if (isInForeground !== wasInForeground) {
      emitEvent(isInForeground ? "enteredForeground" : "enteredBackground");
    }
  });

  return { addListener, isInForeground: () => isInForeground };
}
