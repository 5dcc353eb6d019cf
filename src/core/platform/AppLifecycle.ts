import type { EventSource } from "../eventEmitter";

export interface AppLifecycleEvents {
  enteredForeground: void;
  enteredBackground: void;
}

export interface AppLifecycle extends EventSource<AppLifecycleEvents> {
  isInForeground(): boolean;
}
