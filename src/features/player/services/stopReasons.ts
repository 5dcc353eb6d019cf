import type { StopReason } from "./PlayerService";

export type TemporaryStopReason = "interruption" | "waitingForDownload";

/** Whether playback may resume by itself after `reason`. */
export function isTemporaryStop(
  reason: StopReason | null,
): reason is TemporaryStopReason {
  return reason === "interruption" || reason === "waitingForDownload";
}
