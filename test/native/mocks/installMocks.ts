// Registers a mock for each native module. The libraries' own JavaScript runs unchanged.
import { AppState, NativeModules } from "react-native";

import { mockWatchModule } from "../../support/watch/mockWatchModule";
import { audioSessionModule, clockModule } from "./appModules";
import { audioApiModule } from "./audioApi";
import { fileSystemModule } from "./fileSystem";
import { sqliteModule } from "./sqlite";
import { appStateMock, systemModules } from "./systemModules";

// Expo modules are not registered through NativeModules, so their packages are mocked whole.
jest.mock("expo-brightness", () => require("./systemModules").brightnessMock);
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  impactAsync: jest.fn(),
}));
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  createWorkletRuntime: () => null,
}));

Object.assign(NativeModules, {
  ...systemModules,
  AudioAPIModule: audioApiModule,
  AudioSession: audioSessionModule,
  Clock: clockModule,
  ReactNativeFs: fileSystemModule,
  SQLite: sqliteModule,
  WatchConnection: mockWatchModule,
});

beforeEach(() => {
  Object.assign(AppState, appStateMock);
  jest.clearAllMocks();
});
