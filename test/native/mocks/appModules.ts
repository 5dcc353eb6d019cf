import { createEventMethods, emitNativeEvent } from "./nativeEvents";

export const PHONE_ROUTE = { type: "phone", name: "Speaker" };
export const SPEAKER_ROUTE = { type: "bluetooth", name: "Bedside speaker" };

let currentRoute = PHONE_ROUTE;

beforeEach(() => setCurrentRoute(PHONE_ROUTE));

/** Emits no event, like Android's output switcher. */
export function setCurrentRoute(route: typeof PHONE_ROUTE) {
  currentRoute = route;
}

export function changeOutputs(route: typeof PHONE_ROUTE) {
  setCurrentRoute(route);
  emitNativeEvent("onOutputsChanged");
}

export const audioSessionModule = {
  ...createEventMethods(
    "onOutputsChanged",
    "onRouteLost",
    "onInterruptionBegan",
    "onInterruptionEnded",
    "onRemoteCommand",
    "onRemoteSeek",
    "onMediaServicesReset",
  ),
  startObserving: jest.fn(),
  activateSession: jest.fn(async () => undefined),
  deactivateSession: jest.fn(),
  getCurrentRoute: () => ({ ...currentRoute }),
  showRoutePicker: jest.fn(),
  updateNowPlaying: jest.fn(),
  beginBackgroundTask: jest.fn(),
  endBackgroundTask: jest.fn(),
};

export const clockModule = {
  ...createEventMethods("onTick"),
  startTicking: jest.fn(),
  getUtcOffsetMin: jest.fn(() => 0),
};
