import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  /** Emits the buffered messages, then each later message and link status. */
  startListening(): void;
  /** Emits the current link status. */
  refreshLinkStatus(): void;
  /** Drops `message` when the watch is not reachable. */
  sendMessage(message: string): void;
  launchWatchApp(): Promise<void>;

  readonly onMessage: CodegenTypes.EventEmitter<string>;
  /** The payload is a LinkStatus. */
  readonly onLinkStatus: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("WatchConnection");
