import { createEventEmitter } from "../../src/core/eventEmitter";
import type {
  AudioEngine,
  AudioEngineEvents,
} from "../../src/core/platform/AudioEngine";
import { MS_PER_SECOND } from "../../src/core/time/constants";
import { createGainControl } from "../fakes/gainControl";
import type { PreviewClock } from "./previewClock";

const VOLUME_UPDATE_INTERVAL_MS = 50;

/** Audible playback through an audio element, which skips ahead when `clock` is fast-forwarded. */
export function createHtmlAudioEngine(
  clock: PreviewClock,
  getFileUri: (path: string) => string,
): AudioEngine {
  const { addListener, emitEvent } = createEventEmitter<AudioEngineEvents>();
  const { getGain, setGain, rampGain } = createGainControl(clock);
  const audio = document.body.appendChild(new Audio());
  let isOpen = false;

  function closeFile(): void {
    isOpen = false;
    audio.removeAttribute("src");
    audio.load();
  }

  function reportPosition(): void {
    if (!isOpen) {
      return;
    }
    const filePositionSec = audio.currentTime;
    if (audio.ended || filePositionSec >= audio.duration) {
      closeFile();
      emitEvent("ended", { filePositionSec });
    } else if (!audio.paused) {
      emitEvent("positionChanged", { filePositionSec });
    }
  }

  audio.addEventListener("timeupdate", reportPosition);
  audio.addEventListener("ended", reportPosition);
  audio.addEventListener("error", () => {
    if (isOpen) {
      const error = new Error(audio.error?.message);
      closeFile();
      emitEvent("failed", error);
    }
  });
  clock.simulation.addListener("advanced", ({ elapsedMs }) => {
    if (!audio.paused) {
      audio.currentTime += (elapsedMs / MS_PER_SECOND) * audio.playbackRate;
      reportPosition();
    }
  });
  setInterval(() => {
    audio.volume = getGain();
  }, VOLUME_UPDATE_INTERVAL_MS);

  return {
    addListener,
    setGain,
    rampGain,
    closeFile,
    async openFile(filePath) {
      closeFile();
      await clock.trackTask(
        new Promise((resolve, reject) => {
          audio.onloadedmetadata = resolve;
          audio.onerror = () =>
            reject(new Error(`The browser cannot decode ${filePath}`));
          audio.src = getFileUri(filePath);
        }),
      );
      isOpen = true;
    },
    startPlayback: () =>
      clock.trackTask(audio.play()).catch((error: DOMException) => {
        // A pause before the first sample aborts play().
        if (error.name !== "AbortError") {
          throw error;
        }
      }),
    pausePlayback: () => audio.pause(),
    suspendOutput: async () => audio.pause(),
    seekToPosition(filePositionSec) {
      audio.currentTime = filePositionSec;
    },
    setSpeed(speed) {
      audio.defaultPlaybackRate = speed;
      audio.playbackRate = speed;
    },
  };
}
