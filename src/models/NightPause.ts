import type { PauseReason } from "./PauseReason";

/** The end of one listening session of a night. */
export interface NightPause {
  nightId: string;
  at: string;
  reason: PauseReason | null;
  /** The onset detected in this session, which may be later than the night's. */
  sleepOnsetAt: string | null;
}
