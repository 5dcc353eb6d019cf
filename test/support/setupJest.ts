import { notifyManager, timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive within the act() call that caused them.
notifyManager.setScheduler((callback) => {
  void Promise.resolve().then(callback);
});

// Cache eviction timeouts must not keep the process alive.
const nodeTimers = jest.requireActual("node:timers");
timeoutManager.setTimeoutProvider({
  ...nodeTimers,
  setTimeout: (callback, delayMs) =>
    nodeTimers.setTimeout(callback, delayMs).unref(),
});
