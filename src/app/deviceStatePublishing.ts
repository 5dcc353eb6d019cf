import {
  displayedTimeMsAtom,
  isOnlineAtom,
  watchStatusAtom,
} from "../atoms/deviceAtoms";
import type { ServiceContext } from "../core/ServiceContext";

/** Mirrors the time, the connection and the watch's status into their atoms. */
export function startDeviceStatePublishing({
  platform,
  store,
}: ServiceContext): void {
  const { appLifecycle, clock, networkMonitor, watchConnection } = platform;
  const publishTime = (): void =>
    store.set(displayedTimeMsAtom, clock.getTimeMs());

  publishTime();
  appLifecycle.addListener("enteredForeground", publishTime);
  clock.addListener("tick", () => {
    if (appLifecycle.isInForeground()) {
      publishTime();
    }
  });

  store.set(isOnlineAtom, networkMonitor.isOnline());
  networkMonitor.addListener("connectivityChanged", ({ isOnline }) =>
    store.set(isOnlineAtom, isOnline),
  );

  store.set(watchStatusAtom, watchConnection.getStatus());
  watchConnection.addListener("statusChanged", (status) =>
    store.set(watchStatusAtom, status),
  );
}
