import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  AppLifecycle,
  AppLifecycleEvents,
} from "../../src/core/platform/AppLifecycle";

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { addListener, emitEvent } = createEventEmitter<AppLifecycleEvents>();
  let isInForeground = true;

  return {
    addListener,
    isInForeground: () => isInForeground,
    setForeground(value) {
      isInForeground = value;
      emitEvent(value ? "enteredForeground" : "enteredBackground");
    },
  };
}
