import { settingsAtom } from "../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../core/ServiceContext";
import { MS_PER_MINUTE } from "../../../core/time/constants";
import { TIMER_FADE_SEC } from "../../../models/SleepTimer";
import type { PlayerService } from "../../player/services/PlayerService";
import { activeNightAtom } from "../atoms/nightAtoms";

/** Stops a night like a timer when nothing was detected `nightTimeoutMin` after the last command. */
export function startNightTimeout(
  { platform: { clock }, store }: ServiceContext,
  player: PlayerService,
): void {
  let lastCommandMs = clock.getTimeMs();
  let isFading = false;

  clock.addListener("tick", () => {
    const { nightTimeoutMin } = store.get(settingsAtom);
    if (
      nightTimeoutMin !== null &&
      store.get(activeNightAtom)?.state === "listening" &&
      clock.getTimeMs() - lastCommandMs >= nightTimeoutMin * MS_PER_MINUTE
    ) {
      isFading = true;
      player.startFade("timer", TIMER_FADE_SEC);
    }
  });

  player.addListener("command", ({ type }) => {
    lastCommandMs = clock.getTimeMs();
    if (isFading && type !== "pause") {
      player.cancelFade("timer");
    }
    isFading = false;
  });
}
