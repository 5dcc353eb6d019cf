import type { RemoteCommand } from "../../src/core/platform/AudioSession";
import { MS_PER_HOUR } from "../../src/core/time/constants";
import { launchApp, performAction, type TestApp } from "./testApp";
import { createTestPlatform, type DeviceState } from "./testPlatform";

/** Changes the device's time, with a single tick. */
export function shiftClock({ platform: { clock } }: TestApp, hours: number) {
  return performAction(() =>
    clock.setTime(clock.getTimeMs() + hours * MS_PER_HOUR),
  );
}

/** Lets `hours` pass without a tick, so that the next event is the one that wakes the process. */
export function suspendProcess(
  { platform: { clock } }: TestApp,
  hours: number,
) {
  const { getTimeMs } = clock;
  clock.getTimeMs = () => getTimeMs() + hours * MS_PER_HOUR;
}

/** Force-quits `app`, then launches a new process with a Play from a headset. */
export function relaunchWithRemotePlay(app: TestApp, changes?: DeviceState) {
  const platform = createTestPlatform({
    ...app.platform.captureDeviceState(),
    ...changes,
  });
  const unsubscribe = platform.audioSession.subscribeToNowPlaying(() => {
    unsubscribe();
    platform.audioSession.emitEvent("remoteCommand", { type: "play" });
  });
  return launchApp(platform);
}

/** Sends `command` as the lock screen or a headset does. */
export function sendRemoteCommand(
  { platform }: TestApp,
  command: RemoteCommand,
) {
  return performAction(() =>
    platform.audioSession.emitEvent("remoteCommand", command),
  );
}

export function setOnline({ platform }: TestApp, isOnline: boolean) {
  return performAction(() => platform.networkMonitor.setOnline(isOnline));
}
