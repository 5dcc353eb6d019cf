import {
  updateSettings,
  userSettingsAtom,
} from "../../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { audioRouteAtom } from "../../atoms/playerAtoms";
import type { PlayerService } from "../PlayerService";

/** Publishes the current route, and calls `onRouteLoss` before audio can move to the phone's speaker. */
export function startRouteMonitoring(
  context: ServiceContext,
  player: PlayerService,
  onRouteLoss: () => void,
): void {
  const { store, logger } = context;
  const { audioSession } = context.platform;

  function reportRouteLoss(): void {
    // A call moves the audio by itself; the route is checked when the call ends.
    if (player.getPlaybackState().stopReason !== "interruption") {
      onRouteLoss();
    }
  }

  store.set(audioRouteAtom, audioSession.getCurrentRoute());
  audioSession.addListener("routeLost", reportRouteLoss);
  audioSession.addListener("routeChanged", (route) => {
    if (route.type === "phone" && store.get(audioRouteAtom).type !== "phone") {
      reportRouteLoss();
    }
    store.set(audioRouteAtom, route);
    logger.logEvent("route.changed", route.type);
  });

  player.addListener("started", () => {
    const route = audioSession.getCurrentRoute();
    store.set(audioRouteAtom, route);
    if (
      route.type !== "phone" &&
      route.name !== store.get(userSettingsAtom).outputRouteName
    ) {
      logger.logRejection(
        "route.saveFailed",
        updateSettings(context, { outputRouteName: route.name }),
      );
    }
  });
}
