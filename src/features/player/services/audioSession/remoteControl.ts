import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import { findChapterAt } from "../../../../core/chapters";
import type { RemoteCommand } from "../../../../core/platform/AudioSession";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { getElapsedMs } from "../../../../core/time/elapsedTime";
import { audioRouteAtom } from "../../atoms/playerAtoms";
import type { PlayerService } from "../PlayerService";

/** Some speakers and cars send Play as they connect. */
const PLAY_SUPPRESSION_MS = 3000;

/** Executes commands from the lock screen, the media notification and headsets. */
export function startRemoteControl(
  { platform, store, logger }: ServiceContext,
  player: PlayerService,
): void {
  const { audioSession, clock } = platform;
  let connectedAtMs = -Infinity;

  function isConnectionRecent(): boolean {
    // A Play that wakes the process can arrive before `routeChanged`.
    const isUnreported =
      audioSession.getCurrentRoute().type !== "phone" &&
      store.get(audioRouteAtom).type === "phone";
    return (
      isUnreported ||
      getElapsedMs(connectedAtMs, clock.getTimeMs()) < PLAY_SUPPRESSION_MS
    );
  }

  async function startRemotePlayback(): Promise<void> {
    if (!isConnectionRecent()) {
      await player.startPlayback("remote");
    }
  }

  async function seekInChapter(chapterPositionSec: number): Promise<void> {
    const chapters = player.getLoadedBook()?.chapters;
    if (chapters) {
      const { startSec } = findChapterAt(chapters, player.getPositionSec());
      await player.seekToPosition(startSec + chapterPositionSec, "remote");
    }
  }

  function executeCommand(command: RemoteCommand): Promise<void> {
    const { skipSec } = store.get(userSettingsAtom);
    switch (command.type) {
      case "play":
        return startRemotePlayback();
      case "pause":
        return player.pausePlayback("remote");
      case "togglePlayPause":
        return player.getPlaybackState().isPlaying
          ? player.pausePlayback("remote")
          : startRemotePlayback();
      case "skipForward":
      case "nextTrack":
        return player.skipBySeconds(skipSec, "remote");
      case "skipBackward":
      case "previousTrack":
        return player.skipBySeconds(-skipSec, "remote");
      case "seek":
        return seekInChapter(command.chapterPositionSec);
    }
  }

  audioSession.addListener("routeChanged", (route) => {
    if (route.type !== "phone") {
      connectedAtMs = clock.getTimeMs();
    }
  });
  audioSession.addListener("remoteCommand", (command) =>
    logger.logRejection("remoteCommand.failed", executeCommand(command)),
  );
}
