import type { ServiceContext } from "../core/ServiceContext";
import type { AuthService } from "../features/auth/services/AuthService";
import { startAuthService } from "../features/auth/services/startAuthService";
import type { DownloadService } from "../features/downloads/services/DownloadService";
import { startDownloadService } from "../features/downloads/services/startDownloadService";
import type { ImportService } from "../features/import/services/ImportService";
import { startImportService } from "../features/import/services/startImportService";
import type { LibraryService } from "../features/library/services/LibraryService";
import { startLibraryService } from "../features/library/services/startLibraryService";
import type { PlayerService } from "../features/player/services/PlayerService";
import { startPlayerService } from "../features/player/services/startPlayerService";
import type { NightService } from "../features/sleep/services/NightService";
import { startNightService } from "../features/sleep/services/startNightService";
import { startSubscriptionService } from "../features/subscription/services/startSubscriptionService";
import type { SubscriptionService } from "../features/subscription/services/SubscriptionService";
import { startTimerService } from "../features/timer/services/startTimerService";
import type { TimerService } from "../features/timer/services/TimerService";
import { startWatchService } from "../features/watch/services/startWatchService";

export interface Services {
  player: PlayerService;
  timer: TimerService;
  auth: AuthService;
  subscription: SubscriptionService;
  downloads: DownloadService;
  importer: ImportService;
  night: NightService;
  library: LibraryService;
}

/** Starts each service after those that it depends on. */
export async function startServices(
  context: ServiceContext,
): Promise<Services> {
  const player = await startPlayerService(context);
  const timer = startTimerService(context, player);
  const auth = await startAuthService(context);
  const subscription = await startSubscriptionService(context, auth);
  const night = await startNightService(context, player, timer);
  // Before downloads, because it lists the book directories to find orphaned ones.
  const importer = startImportService(context);
  const downloads = await startDownloadService(context, player);
  const library = startLibraryService(context, player, downloads);
  startWatchService(context, { player, timer, night });

  downloads.addListener("timelineChanged", night.remapPositions);
  library.addListener("bookChanged", () =>
    context.logger.logRejection(
      "night.reloadFailed",
      night.reloadLatestNight(),
    ),
  );

  return {
    player,
    timer,
    auth,
    subscription,
    downloads,
    importer,
    night,
    library,
  };
}
