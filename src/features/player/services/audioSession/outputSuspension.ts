import type { ServiceContext } from "../../../../core/ServiceContext";
import type { PlayerService } from "../PlayerService";

/** Stops the output only once each service has saved the stop, because iOS suspends a silent process. */
export function startOutputSuspension(
  { database, logger, platform }: ServiceContext,
  player: PlayerService,
): void {
  async function suspendAfterWrites(): Promise<void> {
    // Lets the other listeners queue their writes. Statements run in order, so the SELECT follows them.
    await Promise.resolve();
    await database.executeSql("SELECT 1");
    if (!player.getPlaybackState().isPlaying) {
      await platform.audioEngine.suspendOutput();
    }
  }

  player.addListener("stopped", () =>
    logger.logRejection(
      "playback.suspendFailed",
      platform.audioSession.runBackgroundTask(suspendAfterWrites),
    ),
  );
}
