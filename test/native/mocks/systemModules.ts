import { randomBytes } from "node:crypto";

import { AppState } from "react-native";

import { createEventMethods, emitNativeEvent } from "./nativeEvents";
import { isAndroid } from "./operatingSystem";

export const SYSTEM_BRIGHTNESS = 0.6;

const { onAppStateChange } = createEventMethods("onAppStateChange");
const legacyEventMethods = { addListener() {}, removeListeners() {} };
const passwordsByService = new Map<string, string>();
let brightness = SYSTEM_BRIGHTNESS;

beforeEach(() => {
  passwordsByService.clear();
  brightness = SYSTEM_BRIGHTNESS;
});

export const appStateMock = {
  currentState: "active",
  addEventListener: (_name: string, listener) => onAppStateChange(listener),
};

export function changeAppState(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  emitNativeEvent("onAppStateChange", state);
}

export const brightnessMock = {
  async getBrightnessAsync() {
    if (isAndroid()) {
      throw new Error("SettingNotFoundException: screen_auto_brightness_adj");
    }
    return brightness;
  },
  async setBrightnessAsync(value: number) {
    brightness = value;
  },
  restoreSystemBrightnessAsync: jest.fn(),
};

export const systemModules = {
  NotifeeApiModule: {
    ...legacyEventMethods,
    cancelAllNotificationsWithIds: jest.fn(),
    cancelNotification: jest.fn(),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    getInitialNotification: jest.fn(async (): Promise<object | null> => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 0 })),
    requestPermission: jest.fn(),
  },
  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCNetInfo: {
    ...legacyEventMethods,
    configure: jest.fn(),
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  },
  RNDocumentPicker: { pick: jest.fn(), releaseSecureAccess: jest.fn() },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString("base64"),
  },
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, _username: string, password: string) =>
        passwordsByService.set(service, password),
    ),
    getGenericPasswordForOptions: async ({ service }) =>
      passwordsByService.has(service) && {
        password: passwordsByService.get(service),
      },
    resetGenericPasswordForOptions: async ({ service }) =>
      passwordsByService.delete(service),
  },
  RNLocalize: { uses24HourClock: () => true },
};
