import type { Haptics } from "../../src/core/platform/Haptics";
import type { SecureStorage } from "../../src/core/platform/SecureStorage";
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from "./fakeAppLifecycle";
import {
  createFakeAudioSession,
  type FakeAudioSession,
} from "./fakeAudioSession";
import type { FakeClock } from "./fakeClock";
import { createFakeDisplay, type FakeDisplay } from "./fakeDisplay";
import {
  createFakeFileSystem,
  type FakeFileSystem,
  type FileContent,
} from "./fakeFileSystem";
import {
  createFakeHeartRateSource,
  type FakeHeartRateSource,
} from "./fakeHeartRateSource";
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from "./fakeNetworkMonitor";
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from "./fakeNotificationScheduler";
import { createFakeSecureStorage } from "./fakeSecureStorage";
import {
  createFakeWatchConnection,
  type FakeWatchConnection,
} from "./fakeWatchConnection";
import type { KeyValueStore } from "./KeyValueStore";

/** The fakes that the preview and the tests have in common. */
export interface SharedFakes {
  appLifecycle: FakeAppLifecycle;
  audioSession: FakeAudioSession;
  clock: FakeClock;
  display: FakeDisplay;
  fileSystem: FakeFileSystem;
  haptics: Haptics;
  heartRateSource: FakeHeartRateSource;
  networkMonitor: FakeNetworkMonitor;
  notificationScheduler: FakeNotificationScheduler;
  secureStorage: SecureStorage;
  watchConnection: FakeWatchConnection;
}

export function createSharedFakes(
  clock: FakeClock,
  files: KeyValueStore<FileContent>,
  secrets: KeyValueStore<string>,
): SharedFakes {
  const watchConnection = createFakeWatchConnection();
  return {
    appLifecycle: createFakeAppLifecycle(),
    audioSession: createFakeAudioSession(),
    clock,
    display: createFakeDisplay(),
    fileSystem: createFakeFileSystem(files),
    haptics: { playLightImpact: () => undefined },
    heartRateSource: createFakeHeartRateSource(clock, watchConnection),
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: createFakeNotificationScheduler(),
    secureStorage: createFakeSecureStorage(secrets),
    watchConnection,
  };
}
