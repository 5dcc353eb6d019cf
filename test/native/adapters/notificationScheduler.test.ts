import "../mocks/installMocks";

import { AuthorizationStatus, EventType } from "@notifee/react-native";
import { DeviceEventEmitter } from "react-native";

import { createNativeNotificationScheduler } from "../../../src/core/platform/native/nativeNotificationScheduler";
import { MS_PER_HOUR } from "../../../src/core/time/constants";
import { flushPromises } from "../../support/testPlatform";
import { setOperatingSystem } from "../mocks/operatingSystem";
import { systemModules } from "../mocks/systemModules";

const notifeeModule = systemModules.NotifeeApiModule;
const NOTIFICATION = { id: "rewind", title: "Rewind?", body: "Chapter 7" };

function emitNotifeeEvent(type: EventType) {
  DeviceEventEmitter.emit("app.notifee.notification-event", {
    type,
    detail: { notification: NOTIFICATION },
  });
}

function observePresses(scheduler = createNativeNotificationScheduler()) {
  const listener = jest.fn();
  scheduler.addListener("pressed", listener);
  return listener;
}

test("schedules a notification that passes the library's validation", async () => {
  const triggerAtMs = Date.now() + MS_PER_HOUR;
  await createNativeNotificationScheduler().scheduleNotification({
    ...NOTIFICATION,
    triggerAtMs,
  });

  expect(notifeeModule.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(NOTIFICATION),
    expect.objectContaining({ timestamp: triggerAtMs }),
  );
});

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.DENIED, false],
])(
  "maps the authorization status %d to %s",
  async (authorizationStatus, expected) => {
    notifeeModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await createNativeNotificationScheduler().requestPermission()).toBe(
      expected,
    );
  },
);

test("does not request a permission that is already granted", async () => {
  notifeeModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });

  expect(await createNativeNotificationScheduler().requestPermission()).toBe(
    true,
  );
  expect(notifeeModule.requestPermission).not.toHaveBeenCalled();
});

test("reports a press but not a delivery", () => {
  const listener = observePresses();
  emitNotifeeEvent(EventType.DELIVERED);
  emitNotifeeEvent(EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{ notificationId: "rewind" }]]);
});

test("reports an early press to the first listener only", () => {
  const scheduler = createNativeNotificationScheduler();
  emitNotifeeEvent(EventType.PRESS);

  expect(observePresses(scheduler)).toHaveBeenCalledTimes(1);
  expect(observePresses(scheduler)).not.toHaveBeenCalled();
});

test("reports the notification that launched the app on Android", async () => {
  setOperatingSystem("android");
  notifeeModule.getInitialNotification.mockResolvedValueOnce({
    notification: NOTIFICATION,
  });
  const scheduler = createNativeNotificationScheduler();
  await flushPromises();

  expect(observePresses(scheduler)).toHaveBeenCalledWith({
    notificationId: "rewind",
  });
});
