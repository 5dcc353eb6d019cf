import type { AudioEngineEvents } from "../../AudioEngine";
import type { AudioOutput } from "./audioOutput";
import { addFileNodeListener, openFileNode, wrapFileNode } from "./fileNode";

/** The position drifts from the audio unless speed × this count is a whole number. */
const RENDER_QUANTUM_FRAME_COUNT = 128;

/** The node reports its position every 0.25 s of audio. */
const SEEK_TOLERANCE_SEC = 1;

interface FilePlayerCallbacks {
  onPositionChanged(event: AudioEngineEvents["positionChanged"]): void;
  onEnded(event: AudioEngineEvents["ended"]): void;
  onFailed(error: Error): void;
}

/** Plays one file. It cannot be used after `onEnded`. */
export interface FilePlayer {
  startRendering(): void;
  pauseRendering(): void;
  seekToPosition(filePositionSec: number): void;
  setSpeed(speed: number): void;
  closeFile(): void;
}

export function createFilePlayer(
  { context, inputNode }: AudioOutput,
  absolutePath: string,
  callbacks: FilePlayerCallbacks,
): FilePlayer {
  const node = openFileNode(context, absolutePath);
  const wrapperNode = wrapFileNode(context, node);
  /** The node's own position follows a seek only once audio renders. */
  let filePositionSec = 0;
  let isRendering = false;
  let hasUnsentSeek = false;
  let sentSeek: { originSec: number; targetSec: number } | null = null;

  /** Sends one seek at a time, because an overflow of the node's seek queue mutes it permanently. */
  function sendSeek(): void {
    if (hasUnsentSeek && isRendering && !sentSeek) {
      hasUnsentSeek = false;
      sentSeek = { originSec: node.currentTime, targetSec: filePositionSec };
      node.seekToTime(filePositionSec);
    }
  }

  function handlePosition(reportedSec: number): void {
    // The node jumps to its duration whenever decoding stops, also in a truncated file.
    if (reportedSec === node.duration) {
      return;
    }
    if (sentSeek) {
      if (Math.abs(reportedSec - sentSeek.targetSec) <= SEEK_TOLERANCE_SEC) {
        sentSeek = null;
        sendSeek();
      } else if (reportedSec > sentSeek.originSec + SEEK_TOLERANCE_SEC) {
        // The node reports no failed seek; it plays on from the origin.
        callbacks.onFailed(
          new Error(`The seek to ${sentSeek.targetSec} s failed`),
        );
      }
    }
    if (!sentSeek && !hasUnsentSeek) {
      filePositionSec = reportedSec;
      callbacks.onPositionChanged({ filePositionSec });
    }
  }

  const subscriptions = [
    addFileNodeListener(node, "positionChanged", ({ value }) =>
      handlePosition(value),
    ),
    addFileNodeListener(node, "ended", () =>
      callbacks.onEnded({ filePositionSec }),
    ),
  ];
  wrapperNode.connect(inputNode);

  return {
    startRendering() {
      isRendering = true;
      sendSeek();
      node.start(context.currentTime);
    },
    pauseRendering() {
      isRendering = false;
      node.pause();
    },
    seekToPosition(targetSec) {
      filePositionSec = targetSec;
      hasUnsentSeek = true;
      sendSeek();
    },
    setSpeed(speed) {
      node.playbackRate =
        Math.round(speed * RENDER_QUANTUM_FRAME_COUNT) /
        RENDER_QUANTUM_FRAME_COUNT;
    },
    closeFile() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // Paused first, because a playing node that loses its wrapper bypasses the gain.
      node.pause();
      wrapperNode.disconnect();
    },
  };
}
