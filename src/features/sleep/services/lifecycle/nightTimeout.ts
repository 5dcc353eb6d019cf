import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { addRollbackListener } from "../../../../core/time/clockRollback";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import { TIMER_FADE_SEC } from "../../../../models/SleepTimer";
import type { PlayerService } from "../../../player/services/PlayerService";
import { activeNightAtom } from "../../atoms/nightAtoms";
import { addActivityListener } from "./listenerActivity";

/** Stops a night like a timer when nothing was detected `nightTimeoutMin` after the listener's last activity. */
export function startNightTimeout(
  { platform: { clock }, store }: ServiceContext,
  player: PlayerService,
): void {
  let lastActivityMs = clock.getTimeMs();

  addActivityListener(clock, player, (timeMs) => {
    lastActivityMs = timeMs;
  });
  addRollbackListener(clock, (rollbackMs) => {
    lastActivityMs -= rollbackMs;
  });
  clock.addListener("tick", () => {
    const { nightTimeoutMin } = store.get(userSettingsAtom);
    if (
      nightTimeoutMin !== null &&
      store.get(activeNightAtom)?.state === "listening" &&
      clock.getTimeMs() - lastActivityMs >= nightTimeoutMin * MS_PER_MINUTE
    ) {
      player.startFade("nightTimeout", TIMER_FADE_SEC);
    }
  });

  player.addListener("command", ({ type }) => {
    if (type !== "pause") {
      player.cancelFade("nightTimeout");
    }
  });
  store.sub(activeNightAtom, () => {
    if (!store.get(activeNightAtom)) {
      player.cancelFade("nightTimeout");
    }
  });
}
