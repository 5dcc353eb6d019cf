import { createElement } from "react";
import LinearGradient from "react-native-linear-gradient";

import type { Platform } from "../Platform";
import { createNativeAudioEngine } from "./audio/nativeAudioEngine";
import { createNativeAudioSession } from "./audio/nativeAudioSession";
import { createNativeDocumentPicker } from "./files/nativeDocumentPicker";
import { createNativeFileDownloader } from "./files/nativeFileDownloader";
import { createNativeFileSystem } from "./files/nativeFileSystem";
import { createNativeApiTransport } from "./nativeApiTransport";
import { createNativeAppLifecycle } from "./nativeAppLifecycle";
import { createNativeBilling } from "./nativeBilling";
import { createNativeClock } from "./nativeClock";
import { createNativeDatabase } from "./nativeDatabase";
import { createNativeDisplay } from "./nativeDisplay";
import { createNativeHaptics } from "./nativeHaptics";
import { createNativeNetworkMonitor } from "./nativeNetworkMonitor";
import { createNativeNotificationScheduler } from "./nativeNotificationScheduler";
import { createNativeSecureStorage } from "./nativeSecureStorage";
import { createNativeWatchAdapters } from "./nativeWatchAdapters";

export function createNativePlatform(): Platform {
  const appLifecycle = createNativeAppLifecycle();
  const clock = createNativeClock();

  return {
    apiTransport: createNativeApiTransport(),
    appLifecycle,
    audioEngine: createNativeAudioEngine(clock),
    audioSession: createNativeAudioSession(clock),
    clock,
    createBilling: createNativeBilling,
    database: createNativeDatabase(),
    display: createNativeDisplay(),
    documentPicker: createNativeDocumentPicker(),
    fileDownloader: createNativeFileDownloader(),
    fileSystem: createNativeFileSystem(),
    haptics: createNativeHaptics(),
    networkMonitor: createNativeNetworkMonitor(),
    notificationScheduler: createNativeNotificationScheduler(),
    secureStorage: createNativeSecureStorage(),
    LinearGradient: (props) => createElement(LinearGradient, props),
    ...createNativeWatchAdapters(clock, appLifecycle),
  };
}
