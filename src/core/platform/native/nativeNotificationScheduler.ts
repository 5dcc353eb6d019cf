import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import { Platform } from "react-native";

import { createEventEmitter, type EventSource } from "../../eventEmitter";
import { i18n } from "../../i18n";
import type {
  NotificationScheduler,
  NotificationSchedulerEvents,
} from "../NotificationScheduler";

const CHANNEL_ID = "reminders";

/** A press that launches the app arrives before any listener, so it is kept for the first one. */
function observePresses(): EventSource<NotificationSchedulerEvents> {
  const emitter = createEventEmitter<NotificationSchedulerEvents>();
  let hasListener = false;
  let pendingNotificationId: string | undefined;

  function reportPress(notificationId: string | undefined): void {
    if (notificationId === undefined) {
      return;
    }
    pendingNotificationId = hasListener ? undefined : notificationId;
    emitter.emitEvent("pressed", { notificationId });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === "android") {
    void notifee
      .getInitialNotification()
      .then((initial) => reportPress(initial?.notification.id));
  }

  return {
    addListener(name, listener) {
      const unsubscribe = emitter.addListener(name, listener);
      hasListener = true;
      reportPress(pendingNotificationId);
      return unsubscribe;
    },
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  return {
    ...observePresses(),

    async requestPermission() {
      // On Android, even a request without a dialog pauses the Activity.
      return (
        isAuthorized(await notifee.getNotificationSettings()) ||
        isAuthorized(await notifee.requestPermission())
      );
    },

    async scheduleNotification({ id, title, body, triggerAtMs }) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: i18n.t("reminderChannel"),
      });
      await notifee.createTriggerNotification(
        {
          id,
          title,
          body,
          android: {
            channelId: CHANNEL_ID,
            smallIcon: "ic_notification",
            pressAction: { id: "default" },
          },
        },
        { type: TriggerType.TIMESTAMP, timestamp: triggerAtMs },
      );
    },

    cancelNotification: (id) => notifee.cancelNotification(id),
  };
}
