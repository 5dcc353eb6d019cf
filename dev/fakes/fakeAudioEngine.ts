import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  AudioEngine,
  AudioEngineEvents,
} from "../../src/core/platform/AudioEngine";
import { MS_PER_SECOND } from "../../src/core/time/constants";
import type { FakeClock } from "./fakeClock";
import { createGainControl, type GainControl } from "./gainControl";

interface OpenFile {
  path: string;
  durationSec: number;
  positionSec: number;
}

export interface FakeAudioEngine extends AudioEngine, GainControl {
  isPlaying(): boolean;
  getOpenFile(): OpenFile | null;
  failDecoding(): void;
}

/** A silent engine that advances with `clock`. `getFileDurationSec` rejects for an unreadable file. */
export function createFakeAudioEngine(
  clock: FakeClock,
  getFileDurationSec: (filePath: string) => Promise<number>,
): FakeAudioEngine {
  const { addListener, emitEvent } = createEventEmitter<AudioEngineEvents>();
  let file: OpenFile | null = null;
  let isPlaying = false;
  let currentSpeed = 1;

  function pausePlayback(): void {
    isPlaying = false;
  }

  function closeFile(): void {
    pausePlayback();
    file = null;
  }

  function requireOpenFile(): OpenFile {
    if (!file) {
      throw new Error("No audio file is open");
    }
    return file;
  }

  clock.simulation.addListener("advanced", ({ elapsedMs }) => {
    if (!file || !isPlaying) {
      return;
    }
    file.positionSec += (elapsedMs / MS_PER_SECOND) * currentSpeed;
    const { positionSec, durationSec } = file;
    if (positionSec < durationSec) {
      emitEvent("positionChanged", { filePositionSec: positionSec });
    } else {
      closeFile();
      emitEvent("ended", { filePositionSec: durationSec });
    }
  });

  return {
    ...createGainControl(clock),
    addListener,
    closeFile,
    pausePlayback,
    async openFile(path) {
      closeFile();
      file = {
        path,
        durationSec: await getFileDurationSec(path),
        positionSec: 0,
      };
    },
    async startPlayback() {
      requireOpenFile();
      isPlaying = true;
    },
    suspendOutput: async () => pausePlayback(),
    seekToPosition(filePositionSec) {
      requireOpenFile().positionSec = filePositionSec;
    },
    setSpeed(speed) {
      currentSpeed = speed;
    },
    isPlaying: () => isPlaying,
    getOpenFile: () => file,
    failDecoding() {
      closeFile();
      emitEvent("failed", new Error("Simulated decode error"));
    },
  };
}
