import { updateSettings } from "../../../atoms/settingsAtoms";
import { findLatestProgress } from "../../../core/database/repositories/progressRepository";
import { createEventEmitter } from "../../../core/eventEmitter";
import { clampNumber } from "../../../core/math";
import type { ServiceContext } from "../../../core/ServiceContext";
import { createTaskQueue } from "../../../core/taskQueue";
import type { BookWithChapters } from "../../../models/Book";
import { MIN_VOLUME_DB } from "../../../models/Settings";
import {
  loadedBookAtom,
  playerServiceAtom,
  speedAtom,
} from "../atoms/playerAtoms";
import { createBookLoader } from "./bookLoader";
import { startInterruptionHandling } from "./interruptionHandling";
import { offerJumpUndo } from "./jumpUndo";
import { createPlaybackController } from "./playbackController";
import type {
  CommandOrigin,
  PlayerEvents,
  PlayerService,
  StopReason,
} from "./PlayerService";
import { startSessionRecording } from "./positionHistory";
import { startPositionPublishing } from "./positionPublishing";
import { startProgressSaving } from "./progressSaving";
import { startRemoteControl } from "./remoteControl";
import { startRouteMonitoring } from "./routeMonitoring";
import { createSpeedController } from "./speedController";
import { createVolumeController } from "./volumeController";

/** Resolves once the last played book is loaded at its saved position. */
export async function startPlayerService(
  context: ServiceContext,
): Promise<PlayerService> {
  const { database, logger, store } = context;
  const emitter = createEventEmitter<PlayerEvents>();
  const controller = createPlaybackController(context, emitter);
  const loader = createBookLoader(context, controller, emitter);
  const volume = createVolumeController(context, controller, emitter);
  const speed = createSpeedController(context, emitter);
  const { enqueueTask } = createTaskQueue();
  const { emitEvent } = emitter;
  let cancellationCount = 0;

  /** Stops at once, and cancels each Play that is still in the queue. */
  function cancelPlayback(reason: StopReason): void {
    cancellationCount += 1;
    controller.stopPlayback(reason);
  }

  function enqueuePlay(
    origin: CommandOrigin,
    prepareBook?: () => Promise<void>,
  ): Promise<void> {
    const expectedCancellationCount = cancellationCount;
    emitEvent("command", { type: "play", origin });
    return enqueueTask(async () => {
      await prepareBook?.();
      if (cancellationCount === expectedCancellationCount) {
        await controller.startPlayback(origin);
      }
    });
  }

  function enqueueBookCommand(
    command: PlayerEvents["command"],
    executeCommand: (loadedBook: BookWithChapters) => Promise<void>,
  ): Promise<void> {
    emitEvent("command", command);
    return enqueueTask(async () => {
      const loadedBook = player.getLoadedBook();
      if (loadedBook) {
        await executeCommand(loadedBook);
      }
    });
  }

  function jumpToPosition(positionSec: number): Promise<void> {
    offerJumpUndo(context, player, positionSec);
    return controller.seekToPosition(positionSec);
  }

  const player: PlayerService = {
    addListener: emitter.addListener,
    getLoadedBook: () => store.get(loadedBookAtom),
    getPlaybackState: controller.getState,
    getPositionSec: controller.transport.getPositionSec,
    getSpeed: () => store.get(speedAtom),
    startFade: volume.startFade,
    cancelFade: volume.cancelFade,
    setStopPosition: controller.setStopPosition,
    loadBook: (bookId) => enqueueTask(() => loader.loadBook(bookId)),
    reloadBook: (bookId) => enqueueTask(() => loader.reloadBook(bookId)),
    unloadBook: (bookId) => enqueueTask(() => loader.unloadBook(bookId)),
    startPlayback: (origin = "screen") => enqueuePlay(origin),

    playBook: (bookId, positionSec) =>
      enqueuePlay("screen", async () => {
        await loader.loadBook(bookId);
        if (positionSec !== undefined) {
          await jumpToPosition(positionSec);
        }
      }),

    async pausePlayback(origin = "screen") {
      emitEvent("command", { type: "pause", origin });
      cancelPlayback("user");
    },

    skipBySeconds: (offsetSec, origin = "screen") =>
      enqueueBookCommand({ type: "skip", origin }, () =>
        controller.seekToPosition(player.getPositionSec() + offsetSec),
      ),

    seekToPosition: (positionSec, origin = "screen") =>
      enqueueBookCommand({ type: "seek", origin }, () =>
        jumpToPosition(positionSec),
      ),

    restorePosition(bookId, positionSec) {
      emitEvent("command", { type: "seek", origin: "screen" });
      return enqueueTask(async () => {
        await loader.loadBook(bookId);
        await controller.seekToPosition(positionSec);
      });
    },

    setSpeed: (requestedSpeed) =>
      enqueueBookCommand({ type: "speed", origin: "screen" }, (loadedBook) =>
        speed.setBookSpeed(loadedBook, requestedSpeed),
      ),

    async setVolume(volumeDb, origin = "screen") {
      emitEvent("command", { type: "volume", origin });
      await updateSettings(context, {
        volumeDb: clampNumber(volumeDb, MIN_VOLUME_DB, 0),
      });
      volume.applyVolume();
    },
  };

  startPositionPublishing(context, player);
  startProgressSaving(context, player);
  startSessionRecording(context, player);
  startRouteMonitoring(context, player, () => cancelPlayback("speakerLost"));
  startInterruptionHandling(context, controller);
  startRemoteControl(context, player);
  player.addListener("started", ({ origin }) =>
    logger.logEvent("playback.started", origin ?? "automatic"),
  );
  player.addListener("stopped", ({ reason }) =>
    logger.logEvent("playback.stopped", reason),
  );

  // First in the queue, so a Play during a cold start waits for the saved position.
  await enqueueTask(async () => {
    const progress = await findLatestProgress(database);
    if (progress) {
      await loader.loadBook(progress.bookId);
    }
  });
  store.set(playerServiceAtom, player);
  return player;
}
