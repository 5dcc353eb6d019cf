import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  /** Call it once. Unlike a JS timer, the tick continues while Android's Activity is paused. */
  startTicking(intervalMs: number): void;
  /** Hermes caches the time zone, so `Date` keeps the old offset after travel. */
  getUtcOffsetMin(timeMs: number): number;

  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("Clock");
