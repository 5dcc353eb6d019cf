import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  NotificationScheduler,
  NotificationSchedulerEvents,
  ScheduledNotification,
} from "../../src/core/platform/NotificationScheduler";

export interface FakeNotificationScheduler extends NotificationScheduler {
  listNotifications(): ScheduledNotification[];
  pressNotification(notificationId: string): void;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const { addListener, emitEvent } =
    createEventEmitter<NotificationSchedulerEvents>();
  const notifications = new Map<string, ScheduledNotification>();

  return {
    addListener,
    requestPermission: async () => true,
    async scheduleNotification(notification) {
      notifications.set(notification.id, notification);
    },
    async cancelNotification(notificationId) {
      notifications.delete(notificationId);
    },
    listNotifications: () => [...notifications.values()],
    pressNotification: (notificationId) =>
      emitEvent("pressed", { notificationId }),
  };
}
