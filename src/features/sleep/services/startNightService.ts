import {
  deleteAllNights,
  deleteNight,
  findLatestNight,
} from "../../../core/database/repositories/nightRepository";
import { findLatestProgress } from "../../../core/database/repositories/progressRepository";
import type { ServiceContext } from "../../../core/ServiceContext";
import { createTaskQueue } from "../../../core/taskQueue";
import type { TimelineChange } from "../../../models/TimelineChange";
import type { PlayerService } from "../../player/services/PlayerService";
import type { TimerService } from "../../timer/services/TimerService";
import {
  activeNightAtom,
  latestNightAtom,
  nightBlockerAtom,
  nightServiceAtom,
} from "../atoms/nightAtoms";
import {
  isReminderPressPendingAtom,
  offerBookIdAtom,
} from "../atoms/rewindAtoms";
import { startNightLifecycle } from "./lifecycle/nightLifecycle";
import {
  createNight,
  openNight,
  readNightRecording,
} from "./lifecycle/nightOpening";
import { startNightTimeout } from "./lifecycle/nightTimeout";
import { getNightPeriod } from "./nightSchedule";
import type { NightService } from "./NightService";
import { getRemappingChanges } from "./recording/nightRemapping";
import { createNightStore } from "./recording/nightStore";
import { createSegmentRecorder } from "./recording/segmentRecorder";
import { startMorningSummary } from "./rewind/morningSummary";
import { loadOfferBook, refreshOfferBook } from "./rewind/offerBookLoading";
import { createRewindActions } from "./rewind/rewindActions";
import {
  requestReminderPermission,
  startRewindReminder,
} from "./rewind/rewindReminder";

/** Resolves once the night of the previous process, if any, is restored. */
export async function startNightService(
  context: ServiceContext,
  player: PlayerService,
  timer: TimerService,
): Promise<NightService> {
  const { database, store } = context;
  const { clock } = context.platform;
  const taskQueue = createTaskQueue();
  const { enqueueTask } = taskQueue;
  const nightStore = createNightStore(context);
  const { getActiveNight } = nightStore;
  const recorder = createSegmentRecorder(context, player, nightStore);
  const lifecycle = startNightLifecycle(context, player, nightStore, recorder);

  /** An active night stays, because its state in memory is ahead of the database. */
  async function loadLatestNight(): Promise<void> {
    if (!getActiveNight()) {
      const night = await nightStore.runTransaction(findLatestNight);
      if (night && night.state !== "ended") {
        lifecycle.restoreNight(
          await readNightRecording(database, night),
          await findLatestProgress(database),
        );
      } else {
        store.set(latestNightAtom, night);
      }
    }
    await loadOfferBook(context);
  }

  async function startNight(startPlayback: () => Promise<void>): Promise<void> {
    const blocker = store.get(nightBlockerAtom);
    const bookId = player.getLoadedBook()?.book.id;
    if (blocker !== null || bookId === undefined) {
      throw new Error(`Cannot start a night: ${blocker}`);
    }
    lifecycle.applyDeadlines();
    if (getActiveNight()) {
      return startPlayback();
    }
    const startMs = clock.getTimeMs();
    const night = createNight(getNightPeriod(clock, startMs), startMs, bookId);
    const recording = await nightStore.runTransaction((transaction) =>
      openNight(transaction, night),
    );
    await lifecycle.beginNight(recording, startPlayback);
    requestReminderPermission(context);
  }

  function remapPositions(change: TimelineChange): void {
    const night = store.get(latestNightAtom);
    recorder.remapPositions(change);
    if (night?.bookId === change.bookId) {
      nightStore.changeNight(getRemappingChanges(night, change));
      refreshOfferBook(context);
    }
  }

  const notifyTimer = (): void =>
    timer.setNightActive(getActiveNight() !== null);

  const service: NightService = {
    ...createRewindActions(context, player, nightStore, taskQueue),
    remapPositions,
    endNight: () => enqueueTask(async () => lifecycle.endNight()),
    reloadLatestNight: () => enqueueTask(loadLatestNight),
    acknowledgeReminderPress: () =>
      store.set(isReminderPressPendingAtom, false),

    startNight(origin) {
      const startPlayback = player.deferPlayback(origin);
      return enqueueTask(() => startNight(startPlayback));
    },

    markSummaryShown(nightId) {
      const night = store.get(latestNightAtom);
      if (night?.id === nightId) {
        nightStore.changeNight({ summaryShownInState: night.state });
      }
    },

    deleteNight: (nightId) =>
      enqueueTask(async () => {
        if (getActiveNight()?.id === nightId) {
          lifecycle.endNight();
        }
        await nightStore.runTransaction((transaction) =>
          deleteNight(transaction, nightId),
        );
        await loadLatestNight();
      }),

    deleteAllNights: () =>
      enqueueTask(async () => {
        lifecycle.endNight();
        await nightStore.runTransaction(deleteAllNights);
        await loadLatestNight();
      }),
  };

  await loadLatestNight();
  // Only now, because a restored night is briefly active before its deadline ends it.
  notifyTimer();
  store.sub(activeNightAtom, notifyTimer);
  store.sub(offerBookIdAtom, () => refreshOfferBook(context));
  startNightTimeout(context, player);
  startMorningSummary(context);
  startRewindReminder(context, player);
  store.set(nightServiceAtom, service);
  return service;
}
