import { Platform } from "react-native";
import Config from "react-native-config";

import { createNativeApiTransport } from "../../../src/core/platform/native/nativeApiTransport";

jest.mock("react-native-config", () => ({ __esModule: true, default: {} }));

afterEach(() => jest.restoreAllMocks());

function createTransport(build: "debug" | "release", apiUrl?: string) {
  jest.replaceProperty(globalThis, "__DEV__", build === "debug");
  Config.API_URL = apiUrl;
  return createNativeApiTransport();
}

function openSocket() {
  const webSocket = { close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => webSocket);
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = createTransport(
    "release",
    "https://api.dozemark.test",
  ).openSocket("/live", handlers);
  return { webSocket, handlers, socket };
}

test.each([
  ["ios", "http://127.0.0.1:8000"],
  ["android", "http://10.0.2.2:8000"],
])("a debug build on %s without API_URL uses %s", (os, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", os);
  expect(createTransport("debug").baseUrl).toBe(expectedUrl);
});

test("a debug build accepts an HTTP address", () => {
  expect(createTransport("debug", "http://localhost:9000").baseUrl).toBe(
    "http://localhost:9000",
  );
});

test.each([undefined, "http://api.dozemark.test"])(
  "a release build refuses API_URL %s",
  (apiUrl) => {
    expect(() => createTransport("release", apiUrl)).toThrow(
      "API_URL must start with https://",
    );
  },
);

test("a trailing slash in API_URL is dropped", () => {
  expect(createTransport("release", "https://api.dozemark.test/").baseUrl).toBe(
    "https://api.dozemark.test",
  );
});

test("the WebSocket of an HTTPS server is encrypted", () => {
  openSocket();
  expect(WebSocket).toHaveBeenCalledWith("wss://api.dozemark.test/live");
});

test("the server's close code reaches the handler", () => {
  const { webSocket, handlers } = openSocket();
  webSocket.onclose({ code: 4401 });
  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

test("closing the socket calls no handler", () => {
  const { webSocket, handlers, socket } = openSocket();
  socket.closeSocket();
  webSocket.onclose?.({ code: 1000 });
  expect(handlers.onClose).not.toHaveBeenCalled();
});
