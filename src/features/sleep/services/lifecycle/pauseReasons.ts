import type { PauseReason } from "../../../../models/PauseReason";
import type { StopReason } from "../../../player/services/PlayerService";
import type { TemporaryStopReason } from "../../../player/services/stopReasons";

/** What a night records for each stop of playback. A temporary stop does not pause a night. */
export const PAUSE_REASONS: Record<
  Exclude<StopReason, TemporaryStopReason>,
  PauseReason | null
> = {
  autoSleep: "autoSleep",
  timer: "timer",
  speakerLost: "speakerLost",
  user: "user",
  bookChanged: "user",
  finished: null,
  fileError: null,
  outputUnavailable: null,
};
