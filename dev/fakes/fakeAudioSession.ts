import {
  createEventEmitter,
  type EventEmitter,
  type Unsubscribe,
} from "../../src/core/eventEmitter";
import type {
  AudioRoute,
  AudioSession,
  AudioSessionEvents,
  NowPlayingInfo,
} from "../../src/core/platform/AudioSession";

export const PHONE_ROUTE: AudioRoute = { type: "phone", name: "Speaker" };
export const BLUETOOTH_ROUTE: AudioRoute = {
  type: "bluetooth",
  name: "Bedroom speaker",
};
export const AIRPLAY_ROUTE: AudioRoute = {
  type: "airPlay",
  name: "Bedroom HomePod",
};

export interface FakeAudioSession
  extends AudioSession, EventEmitter<AudioSessionEvents> {
  getNowPlaying(): NowPlayingInfo | null;
  subscribeToNowPlaying(listener: () => void): Unsubscribe;
  /** Switches the output, as the system's picker or a connecting device does. */
  selectRoute(route: AudioRoute): void;
  /** Switches the external output off; the system falls back to the phone. */
  disconnectRoute(): void;
  /** While a call is active, `activateSession` rejects. */
  beginCall(): void;
  endCall(shouldResume?: boolean): void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const emitter = createEventEmitter<AudioSessionEvents>();
  const nowPlayingEmitter = createEventEmitter<{ changed: void }>();
  let currentRoute = PHONE_ROUTE;
  let nowPlaying: NowPlayingInfo | null = null;
  let isInCall = false;

  function selectRoute(route: AudioRoute): void {
    currentRoute = route;
    emitter.emitEvent("routeChanged", route);
  }

  function setNowPlaying(info: NowPlayingInfo | null): void {
    nowPlaying = info;
    nowPlayingEmitter.emitEvent("changed");
  }

  return {
    ...emitter,
    async activateSession() {
      if (isInCall) {
        throw new Error("Audio focus is held by a call");
      }
    },
    deactivateSession: () => setNowPlaying(null),
    getCurrentRoute: () => currentRoute,
    showRoutePicker: () =>
      selectRoute(
        currentRoute.type === "phone" ? BLUETOOTH_ROUTE : PHONE_ROUTE,
      ),
    updateNowPlaying: setNowPlaying,
    runBackgroundTask: (task) => task(),
    getNowPlaying: () => nowPlaying,
    subscribeToNowPlaying: (listener) =>
      nowPlayingEmitter.addListener("changed", listener),
    selectRoute,
    disconnectRoute() {
      if (currentRoute.type !== "phone") {
        emitter.emitEvent("routeLost");
        selectRoute(PHONE_ROUTE);
      }
    },
    beginCall() {
      isInCall = true;
      emitter.emitEvent("interruptionBegan");
    },
    endCall(shouldResume = true) {
      isInCall = false;
      emitter.emitEvent("interruptionEnded", { shouldResume });
    },
  };
}
