import type { ComponentType } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { ApiClient } from "../api/apiClient";
import type { ApiTransport } from "./ApiTransport";
import type { AppLifecycle } from "./AppLifecycle";
import type { AudioEngine } from "./AudioEngine";
import type { AudioSession } from "./AudioSession";
import type { Billing } from "./Billing";
import type { Clock } from "./Clock";
import type { Database } from "./Database";
import type { Display } from "./Display";
import type { DocumentPicker } from "./DocumentPicker";
import type { FileDownloader } from "./FileDownloader";
import type { FileSystem } from "./FileSystem";
import type { Haptics } from "./Haptics";
import type { HeartRateSource } from "./HeartRateSource";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { NotificationScheduler } from "./NotificationScheduler";
import type { SecureStorage } from "./SecureStorage";
import type { WatchConnection } from "./WatchConnection";

export interface LinearGradientProps {
  /** Evenly spaced from top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

/** Everything the app needs from its host. The entry point passes it in. */
export interface Platform {
  apiTransport: ApiTransport;
  appLifecycle: AppLifecycle;
  audioEngine: AudioEngine;
  audioSession: AudioSession;
  clock: Clock;
  database: Database;
  display: Display;
  documentPicker: DocumentPicker;
  fileDownloader: FileDownloader;
  fileSystem: FileSystem;
  haptics: Haptics;
  heartRateSource: HeartRateSource;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  secureStorage: SecureStorage;
  watchConnection: WatchConnection;
  /** A factory, because Billing calls the server as the signed-in listener. */
  createBilling(apiClient: ApiClient): Billing;
  LinearGradient: ComponentType<LinearGradientProps>;
}
