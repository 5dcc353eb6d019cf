import type { Clock } from "../../../../core/platform/Clock";
import { MS_PER_MINUTE } from "../../../../core/time/constants";
import type { PlayerService } from "../../../player/services/PlayerService";

/** A missed call or a notification sound is shorter, and says nothing about the listener. */
const MIN_ANSWERED_CALL_MS = 2 * MS_PER_MINUTE;

/** Calls `onActivity` whenever the listener is known to be awake: at a command, and after an answered call. */
export function addActivityListener(
  clock: Clock,
  player: PlayerService,
  onActivity: (timeMs: number) => void,
): void {
  let interruptedAtMs: number | null = null;

  player.addListener("command", () => onActivity(clock.getTimeMs()));
  player.addListener("stopped", ({ reason }) => {
    interruptedAtMs = reason === "interruption" ? clock.getTimeMs() : null;
  });
  player.addListener("started", () => {
    const timeMs = clock.getTimeMs();
    if (
      interruptedAtMs !== null &&
      timeMs - interruptedAtMs >= MIN_ANSWERED_CALL_MS
    ) {
      onActivity(timeMs);
    }
  });
}
