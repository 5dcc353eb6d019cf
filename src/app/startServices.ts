import type { ServiceContext } from "../core/ServiceContext";
import type { AuthService } from "../features/auth/services/AuthService";
import { startAuthService } from "../features/auth/services/startAuthService";
import type { DownloadService } from "../features/downloads/services/DownloadService";
import { startDownloadService } from "../features/downloads/services/startDownloadService";
import type { PlayerService } from "../features/player/services/PlayerService";
import { startPlayerService } from "../features/player/services/startPlayerService";
import { startSubscriptionService } from "../features/subscription/services/startSubscriptionService";
import type { SubscriptionService } from "../features/subscription/services/SubscriptionService";
import { startTimerService } from "../features/timer/services/startTimerService";
import type { TimerService } from "../features/timer/services/TimerService";

export interface Services {
  player: PlayerService;
  timer: TimerService;
  auth: AuthService;
  subscription: SubscriptionService;
  downloads: DownloadService;
}

/** Starts each service after those that it depends on. */
export async function startServices(
  context: ServiceContext,
): Promise<Services> {
  const player = await startPlayerService(context);
  const timer = startTimerService(context, player);
  const auth = await startAuthService(context);
  const subscription = await startSubscriptionService(context, auth);
  const downloads = await startDownloadService(context, player);
  return { player, timer, auth, subscription, downloads };
}
