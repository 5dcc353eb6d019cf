import { findBookWithChapters } from "../../../core/database/repositories/bookRepository";
import {
  deleteAllNights,
  deleteNight,
  findLatestNight,
} from "../../../core/database/repositories/nightRepository";
import { findLatestProgress } from "../../../core/database/repositories/progressRepository";
import type { ServiceContext } from "../../../core/ServiceContext";
import { createTaskQueue } from "../../../core/taskQueue";
import type { TimelineChange } from "../../../models/TimelineChange";
import type {
  CommandOrigin,
  PlayerService,
} from "../../player/services/PlayerService";
import type { TimerService } from "../../timer/services/TimerService";
import {
  activeNightAtom,
  latestNightAtom,
  nightBlockerAtom,
  nightServiceAtom,
} from "../atoms/nightAtoms";
import {
  isReminderPressPendingAtom,
  offerBookAtom,
  offerBookIdAtom,
} from "../atoms/rewindAtoms";
import { startMorningSummary } from "./morningSummary";
import { startNightLifecycle } from "./nightLifecycle";
import { createNight, openNight, readNightRecording } from "./nightOpening";
import { getNightPeriod } from "./nightSchedule";
import type { NightService } from "./NightService";
import { createNightStore } from "./nightStore";
import { startNightTimeout } from "./nightTimeout";
import { createRewindActions } from "./rewindActions";
import {
  requestReminderPermission,
  startRewindReminder,
} from "./rewindReminder";
import { createSegmentRecorder } from "./segmentRecorder";

/** Resolves once the night of the previous process, if any, is restored. */
export async function startNightService(
  context: ServiceContext,
  player: PlayerService,
  timer: TimerService,
): Promise<NightService> {
  const { database, logger, store } = context;
  const { clock } = context.platform;
  const taskQueue = createTaskQueue();
  const { enqueueTask } = taskQueue;
  const nightStore = createNightStore(context);
  const { getActiveNight } = nightStore;
  const recorder = createSegmentRecorder(context, player, nightStore);
  const lifecycle = startNightLifecycle(context, player, nightStore, recorder);

  async function loadOfferBook(): Promise<void> {
    const bookId = store.get(offerBookIdAtom);
    store.set(
      offerBookAtom,
      bookId === null
        ? null
        : await database.runTransaction((transaction) =>
            findBookWithChapters(transaction, bookId),
          ),
    );
  }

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
    await loadOfferBook();
  }

  async function startNight(origin: CommandOrigin): Promise<void> {
    const blocker = store.get(nightBlockerAtom);
    const bookId = player.getLoadedBook()?.book.id;
    if (blocker !== null || bookId === undefined) {
      throw new Error(`Cannot start a night: ${blocker}`);
    }
    lifecycle.applyDeadlines();
    if (getActiveNight()) {
      return player.startPlayback(origin);
    }
    const startMs = clock.getTimeMs();
    const night = createNight(getNightPeriod(clock, startMs), startMs, bookId);
    const recording = await nightStore.runTransaction((transaction) =>
      openNight(transaction, night),
    );
    await lifecycle.beginNight(recording, origin);
    requestReminderPermission(context);
  }

  function remapPositions(change: TimelineChange): void {
    const mapNullablePosition = (positionSec: number | null): number | null =>
      positionSec === null ? null : change.mapPosition(positionSec);
    const night = store.get(latestNightAtom);
    recorder.remapPositions(change);
    if (night?.bookId === change.bookId) {
      nightStore.changeNight({
        sleepOnsetPositionSec: mapNullablePosition(night.sleepOnsetPositionSec),
        pausedPositionSec: mapNullablePosition(night.pausedPositionSec),
        rewindPrevPositionSec: mapNullablePosition(night.rewindPrevPositionSec),
      });
      reloadOfferBook();
    }
  }

  function reloadOfferBook(): void {
    logger.logRejection("rewindOffer.loadFailed", loadOfferBook());
  }

  const service: NightService = {
    ...createRewindActions(context, player, nightStore, taskQueue),
    remapPositions,
    startNight: (origin = "screen") => enqueueTask(() => startNight(origin)),
    endNight: () => enqueueTask(async () => lifecycle.endNight()),
    reloadLatestNight: () => enqueueTask(loadLatestNight),
    acknowledgeReminderPress: () =>
      store.set(isReminderPressPendingAtom, false),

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

  store.sub(activeNightAtom, () =>
    timer.setNightActive(getActiveNight() !== null),
  );
  await loadLatestNight();
  store.sub(offerBookIdAtom, reloadOfferBook);
  startNightTimeout(context, player);
  startMorningSummary(context);
  startRewindReminder(context, player);
  store.set(nightServiceAtom, service);
  return service;
}
