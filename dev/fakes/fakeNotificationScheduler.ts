import {
  createEventEmitter,
  type Unsubscribe,
} from "../../src/core/eventEmitter";
import type {
  NotificationScheduler,
  NotificationSchedulerEvents,
  ScheduledNotification,
} from "../../src/core/platform/NotificationScheduler";

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Returns the same array until the next change. */
  listNotifications(): ScheduledNotification[];
  addChangeListener(listener: () => void): Unsubscribe;
  pressNotification(notificationId: string): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const { addListener, emitEvent } = createEventEmitter<
    NotificationSchedulerEvents & { changed: void }
  >();
  let notifications: ScheduledNotification[] = [];

  function replaceNotification(
    notificationId: string,
    replacements: ScheduledNotification[],
  ): void {
    notifications = notifications
      .filter(({ id }) => id !== notificationId)
      .concat(replacements);
    emitEvent("changed");
  }

  return {
    addListener,
    requestPermission: async () => true,
    scheduleNotification: async (notification) =>
      replaceNotification(notification.id, [notification]),
    cancelNotification: async (notificationId) =>
      replaceNotification(notificationId, []),
    listNotifications: () => notifications,
    addChangeListener: (listener) => addListener("changed", listener),
    pressNotification(notificationId) {
      replaceNotification(notificationId, []);
      emitEvent("pressed", { notificationId });
    },
  };
}
