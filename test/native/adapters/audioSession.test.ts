import "../mocks/installMocks";

import { createNativeAudioSession } from "../../../src/core/platform/native/audio/nativeAudioSession";
import { createNativeClock } from "../../../src/core/platform/native/nativeClock";
import { MS_PER_HOUR } from "../../../src/core/time/constants";
import {
  audioSessionModule,
  changeOutputs,
  setCurrentRoute,
  SPEAKER_ROUTE,
} from "../mocks/appModules";
import { emitNativeEvent } from "../mocks/nativeEvents";
import { setOperatingSystem } from "../mocks/operatingSystem";

function createSession() {
  return createNativeAudioSession(createNativeClock());
}

function observeEvent(eventName) {
  const listener = jest.fn();
  createSession().addListener(eventName, listener);
  return listener;
}

test.each([
  ["onRouteLost", "routeLost", undefined],
  ["onInterruptionBegan", "interruptionBegan", undefined],
  ["onInterruptionEnded", "interruptionEnded", { shouldResume: true }],
  ["onRemoteCommand", "remoteCommand", { type: "skipForward" }],
  ["onMediaServicesReset", "mediaServicesReset", undefined],
])("reports %s as %s", (nativeEventName, eventName, payload) => {
  const listener = observeEvent(eventName);
  emitNativeEvent(nativeEventName, payload);

  expect(listener.mock.calls).toEqual([[payload]]);
});

test("reports a lock-screen seek as a remote command", () => {
  const listener = observeEvent("remoteCommand");
  emitNativeEvent("onRemoteSeek", { chapterPositionSec: 42 });

  expect(listener).toHaveBeenCalledWith({
    type: "seek",
    chapterPositionSec: 42,
  });
});

test("reports one route change when a speaker connects two profiles", () => {
  const listener = observeEvent("routeChanged");
  changeOutputs(SPEAKER_ROUTE);
  changeOutputs(SPEAKER_ROUTE);

  expect(listener.mock.calls).toEqual([[SPEAKER_ROUTE]]);
});

test("reports a route change without a native event on the next tick", () => {
  const listener = observeEvent("routeChanged");
  setCurrentRoute(SPEAKER_ROUTE);
  emitNativeEvent("onTick");

  expect(listener.mock.calls).toEqual([[SPEAKER_ROUTE]]);
});

test("reports a new route before the Play that its speaker sends", () => {
  const listener = jest.fn();
  const session = createSession();
  session.addListener("routeChanged", listener);
  session.addListener("remoteCommand", listener);
  setCurrentRoute(SPEAKER_ROUTE);
  emitNativeEvent("onRemoteCommand", { type: "play" });

  expect(listener.mock.calls).toEqual([[SPEAKER_ROUTE], [{ type: "play" }]]);
});

test("rejects when the system refuses the session", async () => {
  audioSessionModule.activateSession.mockRejectedValueOnce(
    new Error("Audio focus was refused"),
  );

  await expect(createSession().activateSession()).rejects.toThrow("refused");
});

test("keeps the background task while another task is running", async () => {
  const session = createSession();
  void session.runBackgroundTask(() => new Promise(() => undefined));
  await session.runBackgroundTask(async () => undefined);

  expect(audioSessionModule.beginBackgroundTask).toHaveBeenCalled();
  expect(audioSessionModule.endBackgroundTask).not.toHaveBeenCalled();
});

test("ends the background task when its task rejects", async () => {
  const result = createSession().runBackgroundTask(() =>
    Promise.reject(new Error("Save failed")),
  );

  await expect(result).rejects.toThrow("Save failed");
  expect(audioSessionModule.endBackgroundTask).toHaveBeenCalledTimes(1);
});

test.each([
  { system: "android", isPlaying: false, hours: 13, expectedCount: 1 },
  { system: "android", isPlaying: false, hours: 12, expectedCount: 0 },
  { system: "android", isPlaying: true, hours: 20, expectedCount: 0 },
  { system: "ios", isPlaying: false, hours: 20, expectedCount: 0 },
] as const)(
  "deactivates $expectedCount times after $hours h on $system with isPlaying $isPlaying",
  ({ system, isPlaying, hours, expectedCount }) => {
    setOperatingSystem(system);
    const getTimeMs = jest.fn(() => 0);
    const session = createNativeAudioSession({
      ...createNativeClock(),
      getTimeMs,
    });
    session.updateNowPlaying({ isPlaying });
    getTimeMs.mockReturnValue(hours * MS_PER_HOUR);
    emitNativeEvent("onTick");
    emitNativeEvent("onTick");

    expect(audioSessionModule.deactivateSession).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
