import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { findChapterAt, getBookEndSec } from "../../../../core/chapters";
import type { EventEmitter } from "../../../../core/eventEmitter";
import { clampNumber } from "../../../../core/math";
import type { ServiceContext } from "../../../../core/ServiceContext";
import type { Chapter } from "../../../../models/Chapter";
import { loadedBookAtom, playbackStateAtom } from "../../atoms/playerAtoms";
import type {
  CommandOrigin,
  PlaybackState,
  PlayerEvents,
  StopReason,
} from "../PlayerService";
import { isTemporaryStop } from "../stopReasons";
import { type BookTransport, createBookTransport } from "./bookTransport";
import { getSmartRewindPositionSec } from "./smartRewind";

/** A fade runs on the clock, so it may end just before the audio reaches the stop position. */
const STOP_POSITION_TOLERANCE_SEC = 3;

/** The state machine of playback. Each transition is synchronous; only the audio follows later. */
export interface PlaybackController {
  transport: BookTransport;
  getState(): PlaybackState;
  startPlayback(origin: CommandOrigin | null): Promise<void>;
  /** Stops playback, or cancels a pending resume. Otherwise it does nothing. */
  stopPlayback(reason: StopReason): void;
  seekToPosition(positionSec: number): Promise<void>;
  /** Sets the state of a newly loaded book. */
  resetPlayback(positionSec: number, isFinished: boolean): void;
  setStopPosition(positionSec: number | null): void;
}

export function createPlaybackController(
  context: ServiceContext,
  { emitEvent }: EventEmitter<PlayerEvents>,
): PlaybackController {
  const { store, logger } = context;
  const { audioEngine, audioSession, clock } = context.platform;
  const getState = (): PlaybackState => store.get(playbackStateAtom);
  const getChapters = (): Chapter[] =>
    store.get(loadedBookAtom)?.chapters ?? [];
  let stopPositionSec: number | null = null;
  /** Set only for a pause that smart rewind applies to. */
  let pausedAtMs: number | null = null;

  const transport = createBookTransport(audioEngine, {
    getChapters,
    onAdvance: handleAdvance,
    onFileEnd() {
      handleAdvance();
      void renderAudio();
    },
    onOutputFailure: handleOutputFailure,
    onFileFailure(error) {
      logger.logError("playback.fileFailed", error);
      stopPlayback("fileError");
    },
  });

  const isAtBookEnd = (): boolean =>
    transport.getPositionSec() >= getBookEndSec(getChapters());

  function setStopReason(stopReason: StopReason | null): void {
    store.set(playbackStateAtom, { isPlaying: false, stopReason });
  }

  function handleAdvance(): void {
    if (
      stopPositionSec !== null &&
      transport.getPositionSec() >= stopPositionSec
    ) {
      stopPlayback("timer");
    } else {
      emitEvent("positionChanged");
    }
  }

  function handleOutputFailure(error: unknown): void {
    logger.logError("playback.activationFailed", error);
    // A call that began meanwhile has already stopped playback, and still resumes it.
    if (getState().isPlaying) {
      stopPlayback("outputUnavailable");
    }
  }

  /** Starts the audio at the current position, or stops with the reason why it cannot. Does nothing while paused. */
  async function renderAudio(): Promise<void> {
    if (!getState().isPlaying) {
      return;
    }
    await audioSession.activateSession().catch(handleOutputFailure);
    if (!getState().isPlaying) {
      return;
    }
    if (isAtBookEnd()) {
      stopPlayback("finished");
    } else if (
      findChapterAt(getChapters(), transport.getPositionSec()).isAvailable
    ) {
      await transport.startRendering();
    } else {
      stopPlayback("waitingForDownload");
    }
  }

  function applySmartRewind(): void {
    if (pausedAtMs === null || !store.get(userSettingsAtom).smartRewind) {
      return;
    }
    const positionSec = transport.getPositionSec();
    const targetSec = getSmartRewindPositionSec(
      getChapters(),
      positionSec,
      clock.getTimeMs() - pausedAtMs,
    );
    if (targetSec < positionSec) {
      transport.moveToPosition(targetSec);
    }
  }

  async function startPlayback(origin: CommandOrigin | null): Promise<void> {
    const { isPlaying, stopReason } = getState();
    if (isPlaying || stopReason === "finished" || getChapters().length === 0) {
      return;
    }
    applySmartRewind();
    store.set(playbackStateAtom, { isPlaying: true, stopReason: null });
    emitEvent("started", { origin });
    await renderAudio();
  }

  /** Moves onto the stop position if playback has reached it, or nearly. */
  function snapToStopPosition(): void {
    if (
      stopPositionSec !== null &&
      stopPositionSec - transport.getPositionSec() <=
        STOP_POSITION_TOLERANCE_SEC
    ) {
      transport.moveToPosition(stopPositionSec);
      stopPositionSec = null;
    }
  }

  function stopPlayback(requestedReason: StopReason): void {
    if (requestedReason === "timer") {
      snapToStopPosition();
    }
    const reason =
      requestedReason === "timer" && isAtBookEnd()
        ? "finished"
        : requestedReason;
    const { isPlaying, stopReason } = getState();
    if (isPlaying) {
      transport.stopRendering();
      pausedAtMs =
        reason === "user" || reason === "interruption"
          ? clock.getTimeMs()
          : null;
    } else if (!isTemporaryStop(stopReason) || stopReason === reason) {
      return;
    }
    setStopReason(reason);
    emitEvent("stopped", { reason });
  }

  async function seekToPosition(positionSec: number): Promise<void> {
    const fromPositionSec = transport.getPositionSec();
    const toPositionSec = clampNumber(
      positionSec,
      0,
      getBookEndSec(getChapters()),
    );
    const { isPlaying, stopReason } = getState();
    transport.moveToPosition(toPositionSec);
    pausedAtMs = null;
    stopPositionSec = null;
    if (!isPlaying && isAtBookEnd()) {
      // Cancels a pending resume.
      stopPlayback("finished");
      setStopReason("finished");
    } else if (stopReason === "finished" || stopReason === "fileError") {
      setStopReason(null);
    }
    emitEvent("seeked", { fromPositionSec, toPositionSec });
    await renderAudio();
  }

  return {
    transport,
    getState,
    startPlayback,
    stopPlayback,
    seekToPosition,
    resetPlayback(positionSec, isFinished) {
      transport.closeFile();
      transport.moveToPosition(positionSec);
      pausedAtMs = null;
      stopPositionSec = null;
      setStopReason(isFinished ? "finished" : null);
    },
    setStopPosition(positionSec) {
      stopPositionSec = positionSec;
    },
  };
}
