import { Platform } from "react-native";
import { AudioManager } from "react-native-audio-api";

import { createEventEmitter } from "../../../eventEmitter";
import { createTaskQueue } from "../../../taskQueue";
import type { AudioEngine, AudioEngineEvents } from "../../AudioEngine";
import type { Clock } from "../../Clock";
import { getAbsolutePath } from "../files/appStorage";
import { type AudioOutput, createAudioOutput } from "./audioOutput";
import { createFilePlayer, type FilePlayer } from "./filePlayer";

/**
 * Every route change stops the output. It restarts only after this many ticks, by which time
 * AudioSession has reported a lost speaker and the player has paused.
 */
const RESTART_DELAY_TICK_COUNT = 2;

/** Leaves the session, audio focus and interruptions to AudioSession. */
function disableLibrarySessionHandling(): void {
  AudioManager.disableSessionManagement();
  if (Platform.OS === "ios") {
    // Stops the library from resuming after a call. On Android it would request audio focus.
    AudioManager.observeAudioInterruptions(true);
  }
}

export function createNativeAudioEngine(clock: Clock): AudioEngine {
  const { addListener, emitEvent } = createEventEmitter<AudioEngineEvents>();
  // The library runs resume() and suspend() on a thread pool, in any order.
  const { enqueueTask } = createTaskQueue();
  let output: AudioOutput | null = null;
  let filePlayer: FilePlayer | null = null;
  let speed = 1;
  let shouldPlay = false;
  let stoppedTickCount = 0;

  /** Opens the output on first use, which keeps it out of the app's start-up. */
  function getOutput(): AudioOutput {
    output ??= createAudioOutput();
    return output;
  }

  function closeFile(): void {
    shouldPlay = false;
    filePlayer?.closeFile();
    filePlayer = null;
  }

  function reportFailure(error: Error): void {
    closeFile();
    emitEvent("failed", error);
  }

  async function startPlayback(): Promise<void> {
    shouldPlay = true;
    await enqueueTask(() => getOutput().context.resume());
    if (shouldPlay) {
      filePlayer?.startRendering();
    }
  }

  function restartStoppedOutput(): void {
    const isStopped = shouldPlay && output?.context.state === "suspended";
    stoppedTickCount = isStopped ? stoppedTickCount + 1 : 0;
    if (stoppedTickCount === RESTART_DELAY_TICK_COUNT) {
      stoppedTickCount = 0;
      startPlayback().catch(reportFailure);
    }
  }

  disableLibrarySessionHandling();
  clock.addListener("tick", restartStoppedOutput);

  return {
    addListener,
    closeFile,
    startPlayback,
    async openFile(filePath) {
      closeFile();
      filePlayer = createFilePlayer(getOutput(), getAbsolutePath(filePath), {
        onPositionChanged: (event) => emitEvent("positionChanged", event),
        onFailed: reportFailure,
        onEnded(event) {
          closeFile();
          emitEvent("ended", event);
        },
      });
      filePlayer.setSpeed(speed);
    },
    pausePlayback() {
      shouldPlay = false;
      filePlayer?.pauseRendering();
    },
    suspendOutput: () => enqueueTask(async () => output?.context.suspend()),
    seekToPosition: (positionSec) => filePlayer?.seekToPosition(positionSec),
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      filePlayer?.setSpeed(speed);
    },
    setGain: (gain) => getOutput().setGain(gain),
    rampGain: (gain, durationSec) => getOutput().rampGain(gain, durationSec),
  };
}
