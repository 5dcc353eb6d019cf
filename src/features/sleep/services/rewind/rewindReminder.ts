import { atom } from "jotai";

import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { i18n } from "../../../../core/i18n";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { createTaskQueue } from "../../../../core/taskQueue";
import { formatBookPosition } from "../../../../core/time/formatting";
import type { PlayerService } from "../../../player/services/PlayerService";
import {
  isReminderPressPendingAtom,
  rewindOfferAtom,
} from "../../atoms/rewindAtoms";
import { getReminderTimeMs } from "../nightSchedule";

const NOTIFICATION_ID = "rewind-reminder";

const isReminderEnabledAtom = atom(
  (get) => get(userSettingsAtom).eveningReminder,
);

const reminderOfferAtom = atom((get) =>
  get(isReminderEnabledAtom) ? get(rewindOfferAtom) : null,
);

/** Call it at Start night: the reminder itself is scheduled while the listener sleeps. */
export function requestReminderPermission({
  logger,
  platform,
  store,
}: ServiceContext): void {
  if (
    store.get(isReminderEnabledAtom) &&
    platform.appLifecycle.isInForeground()
  ) {
    logger.logRejection(
      "reminder.permissionFailed",
      platform.notificationScheduler.requestPermission(),
    );
  }
}

/** Keeps one notification scheduled for as long as a rewind offer is open. */
export function startRewindReminder(
  context: ServiceContext,
  player: PlayerService,
): void {
  const { logger, platform, store } = context;
  const { clock, notificationScheduler } = platform;
  const { enqueueTask } = createTaskQueue();

  async function updateNotification(): Promise<void> {
    const offer = store.get(reminderOfferAtom);
    if (!offer) {
      await notificationScheduler.cancelNotification(NOTIFICATION_ID);
      return;
    }
    const triggerAtMs = getReminderTimeMs(clock, offer.night);
    if (triggerAtMs > clock.getTimeMs()) {
      await notificationScheduler.scheduleNotification({
        id: NOTIFICATION_ID,
        title: i18n.t("night:reminder.title"),
        body: i18n.t("night:reminder.body", {
          position: formatBookPosition(offer.positionSec),
          chapterNumber: offer.chapterNumber,
        }),
        triggerAtMs,
      });
    }
  }

  function enqueueUpdate(): void {
    logger.logRejection(
      "reminder.updateFailed",
      enqueueTask(updateNotification),
    );
  }

  async function handlePress(): Promise<void> {
    const offer = store.get(rewindOfferAtom);
    if (offer && !player.getPlaybackState().isPlaying) {
      await player.loadBook(offer.night.bookId);
    }
    store.set(isReminderPressPendingAtom, player.getLoadedBook() !== null);
  }

  enqueueUpdate();
  store.sub(reminderOfferAtom, enqueueUpdate);
  // Travel moves 20:00 without changing the offer.
  platform.appLifecycle.addListener("enteredForeground", enqueueUpdate);
  store.sub(isReminderEnabledAtom, () => requestReminderPermission(context));
  // A night that starts from the watch cannot prompt. Once it has ended, the listener is awake.
  platform.appLifecycle.addListener("enteredForeground", () => {
    if (store.get(reminderOfferAtom)?.night.state === "ended") {
      requestReminderPermission(context);
    }
  });
  notificationScheduler.addListener("pressed", ({ notificationId }) => {
    if (notificationId === NOTIFICATION_ID) {
      logger.logRejection("reminder.openFailed", handlePress());
    }
  });
}
