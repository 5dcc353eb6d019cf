import type { EventSource } from "../eventEmitter";

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
}

export interface NotificationSchedulerEvents {
  /** Also fires for the notification that launched the app, once a listener is added. */
  pressed: { notificationId: string };
}

export interface NotificationScheduler extends EventSource<NotificationSchedulerEvents> {
  /** Prompts only if the listener has not decided yet. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces a pending notification with the same id. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  /** Removes a pending or displayed notification. */
  cancelNotification(notificationId: string): Promise<void>;
}
