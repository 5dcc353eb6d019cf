import type { ServiceContext } from "../core/ServiceContext";
import type { PlayerService } from "../features/player/services/PlayerService";
import { startPlayerService } from "../features/player/services/startPlayerService";
import { startTimerService } from "../features/timer/services/startTimerService";
import type { TimerService } from "../features/timer/services/TimerService";

export interface Services {
  player: PlayerService;
  timer: TimerService;
}

/** Starts each service after those that it depends on. */
export async function startServices(
  context: ServiceContext,
): Promise<Services> {
  const player = await startPlayerService(context);
  const timer = startTimerService(context, player);
  return { player, timer };
}
