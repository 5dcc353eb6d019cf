import { disk } from "./fileSystem";

const RENDER_QUANTUM_FRAME_COUNT = 128;
const SEEK_QUEUE_CAPACITY = 16;
const FFMPEG_EXTENSION_PATTERN = /\.(aac|m4a|m4b|mp3)$/;

const DEFAULT_DECODER = {
  /** What the header of every file states. */
  durationSec: 600,
  /** Where decoding stops, if that is before `durationSec`. */
  truncatedAtSec: Infinity,
  seekResult: "success" as "success" | "pending" | "failure",
};

export const decoder = { ...DEFAULT_DECODER };

beforeEach(() => {
  Object.assign(decoder, DEFAULT_DECODER);
});

function canOpenSource(source: string | { uri: string }) {
  const usesFfmpeg = typeof source !== "string";
  const path = usesFfmpeg ? source.uri : source;
  return (
    disk.files.has(path) && FFMPEG_EXTENSION_PATTERN.test(path) === usesFfmpeg
  );
}

export type FileNodeMock = ReturnType<typeof createFileNode>;

export function createFileNode(
  source: string | { uri: string },
  emitEvent: (subscriptionId: string, event?: object) => void,
) {
  let isPlaying = false;
  let hasEnded = false;
  let seekQueue: number[] = [];

  function processSeeks() {
    // After an overflow, the count of pending seeks never returns to zero.
    const isBlocked =
      decoder.seekResult === "pending" ||
      seekQueue.length > SEEK_QUEUE_CAPACITY;
    if (seekQueue.length > 0 && !isBlocked) {
      if (decoder.seekResult === "success") {
        node.currentTime = seekQueue[seekQueue.length - 1];
        node.audiblePositionSec = node.currentTime;
      }
      seekQueue = [];
    }
  }

  function advancePosition(stepSec: number) {
    const reportedRate =
      Math.ceil(node.playbackRate * RENDER_QUANTUM_FRAME_COUNT) /
      RENDER_QUANTUM_FRAME_COUNT;
    node.audiblePositionSec += stepSec * node.playbackRate;
    node.currentTime += stepSec * reportedRate;
    hasEnded =
      node.currentTime >= Math.min(node.duration, decoder.truncatedAtSec);
    node.emitPosition(hasEnded ? node.duration : node.currentTime);
    if (hasEnded) {
      emitEvent(node.onEnded);
    }
  }

  const node = {
    duration: canOpenSource(source) ? decoder.durationSec : 0,
    currentTime: 0,
    audiblePositionSec: 0,
    playbackRate: 1,
    routedThroughMediaElement: false,
    onEnded: "0",
    onPositionChanged: "0",
    start() {
      isPlaying = true;
    },
    pause() {
      isPlaying = false;
    },
    seekToTime: (positionSec: number) => seekQueue.push(positionSec),
    isAudible: () => isPlaying && !hasEnded && seekQueue.length === 0,
    emitPosition: (value: number) =>
      emitEvent(node.onPositionChanged, { value }),
    renderStep(stepSec: number) {
      if (isPlaying) {
        processSeeks();
      }
      if (node.isAudible()) {
        advancePosition(stepSec);
      }
    },
  };
  return node;
}
