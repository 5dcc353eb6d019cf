import { findChapterAt } from "../../../../core/chapters";
import type { EventSource } from "../../../../core/eventEmitter";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { getElapsedMs } from "../../../../core/time/elapsedTime";
import { loadedBookAtom } from "../../atoms/playerAtoms";
import type { PlayerEvents } from "../PlayerService";
import type { PlaybackController } from "./playbackController";

/** After a longer silence the listener may be asleep, so playback no longer resumes by itself. */
const DOWNLOAD_WAIT_TIMEOUT_MS = 5 * MS_PER_MINUTE;

interface DownloadWaiting {
  /** Ends a wait for a download if the current chapter is available. Call it after a reload or a seek. */
  resumeIfAvailable(): Promise<void>;
}

export function startDownloadWaiting(
  { platform: { clock }, store }: ServiceContext,
  controller: PlaybackController,
  { addListener }: EventSource<PlayerEvents>,
): DownloadWaiting {
  let stoppedAtMs = 0;

  addListener("stopped", () => {
    stoppedAtMs = clock.getTimeMs();
  });

  return {
    async resumeIfAvailable() {
      const chapters = store.get(loadedBookAtom)?.chapters;
      const positionSec = controller.transport.getPositionSec();
      if (
        controller.getState().stopReason !== "waitingForDownload" ||
        !chapters ||
        !findChapterAt(chapters, positionSec).isAvailable
      ) {
        return;
      }
      if (
        getElapsedMs(stoppedAtMs, clock.getTimeMs()) > DOWNLOAD_WAIT_TIMEOUT_MS
      ) {
        controller.stopPlayback("user");
      } else {
        await controller.startPlayback(null);
      }
    },
  };
}
