import { updateSettings } from "../../../atoms/settingsAtoms";
import { findLatestProgress } from "../../../core/database/repositories/progressRepository";
import { createEventEmitter } from "../../../core/eventEmitter";
import { clampNumber } from "../../../core/math";
import type { ServiceContext } from "../../../core/ServiceContext";
import { MIN_VOLUME_DB } from "../../../models/Settings";
import {
  loadedBookAtom,
  playerServiceAtom,
  speedAtom,
} from "../atoms/playerAtoms";
import { startInterruptionHandling } from "./audioSession/interruptionHandling";
import { startOutputSuspension } from "./audioSession/outputSuspension";
import { startRemoteControl } from "./audioSession/remoteControl";
import { startRouteMonitoring } from "./audioSession/routeMonitoring";
import { createBookLoader } from "./playback/bookLoader";
import { createCommandQueue } from "./playback/commandQueue";
import { startDownloadWaiting } from "./playback/downloadWaiting";
import { createPlaybackController } from "./playback/playbackController";
import { createSpeedController } from "./playback/speedController";
import { createVolumeController } from "./playback/volumeController";
import type { PlayerEvents, PlayerService } from "./PlayerService";
import { offerJumpUndo } from "./position/jumpUndo";
import { startSessionRecording } from "./position/positionHistory";
import { startPositionPublishing } from "./position/positionPublishing";
import { startProgressSaving } from "./position/progressSaving";

function startPlaybackLogging(
  { logger }: ServiceContext,
  player: PlayerService,
): void {
  player.addListener("started", ({ origin }) =>
    logger.logEvent("playback.started", origin ?? "automatic"),
  );
  player.addListener("stopped", ({ reason }) =>
    logger.logEvent("playback.stopped", reason),
  );
}

/** Resolves once the last played book is loaded at its saved position. */
export async function startPlayerService(
  context: ServiceContext,
): Promise<PlayerService> {
  const { database, store } = context;
  const emitter = createEventEmitter<PlayerEvents>();
  const controller = createPlaybackController(context, emitter);
  const loader = createBookLoader(context, controller, emitter);
  const volume = createVolumeController(context, controller, emitter);
  const speed = createSpeedController(context, emitter);
  const downloadWaiting = startDownloadWaiting(context, controller, emitter);
  const queue = createCommandQueue(context, controller, emitter);
  const { cancelPlayback, enqueueBookCommand, enqueuePlay, enqueueTask } =
    queue;
  const { emitEvent } = emitter;

  async function moveToPosition(positionSec: number): Promise<void> {
    await controller.seekToPosition(positionSec);
    await downloadWaiting.resumeIfAvailable();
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
    unloadBook: (bookId) => enqueueTask(() => loader.unloadBook(bookId)),
    startPlayback: (origin = "screen") => enqueuePlay(origin),
    deferPlayback: queue.deferPlayback,
    reportCommand: (type) => emitEvent("command", { type, origin: null }),

    reloadBook: (bookId) =>
      enqueueTask(async () => {
        await loader.reloadBook(bookId);
        await downloadWaiting.resumeIfAvailable();
      }),

    playBook: (bookId, positionSec) =>
      enqueuePlay("screen", async () => {
        await loader.loadBook(bookId);
        if (positionSec !== undefined) {
          offerJumpUndo(context, player, positionSec);
          await controller.seekToPosition(positionSec);
        }
      }),

    async pausePlayback(origin = "screen") {
      emitEvent("command", { type: "pause", origin });
      cancelPlayback("user");
    },

    skipBySeconds: (offsetSec, origin = "screen") =>
      enqueueBookCommand({ type: "skip", origin }, () =>
        moveToPosition(player.getPositionSec() + offsetSec),
      ),

    seekToPosition: (positionSec, origin = "screen") =>
      enqueueBookCommand({ type: "seek", origin }, () => {
        offerJumpUndo(context, player, positionSec);
        return moveToPosition(positionSec);
      }),

    restorePosition(bookId, positionSec) {
      emitEvent("command", { type: "seek", origin: "screen" });
      return enqueueTask(async () => {
        await loader.loadBook(bookId);
        await moveToPosition(positionSec);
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
  startOutputSuspension(context, player);
  startSessionRecording(context, player);
  startRouteMonitoring(context, player, () => cancelPlayback("speakerLost"));
  startInterruptionHandling(context, controller);
  startRemoteControl(context, player);
  startPlaybackLogging(context, player);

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
