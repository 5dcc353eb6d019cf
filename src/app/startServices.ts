import type { ServiceContext } from "../core/ServiceContext";
import type { PlayerService } from "../features/player/services/PlayerService";
import { startPlayerService } from "../features/player/services/startPlayerService";

export interface Services {
  player: PlayerService;
}

/** Starts each service after those that it depends on. */
export async function startServices(
  context: ServiceContext,
): Promise<Services> {
  const player = await startPlayerService(context);
  return { player };
}
