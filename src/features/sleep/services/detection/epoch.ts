import { MS_PER_MINUTE } from "../../../../core/time/constants";
import type { SampleSeries } from "./sampleSeries";

export const EPOCH_DURATION_MS = 30_000;

const MOVEMENT_THRESHOLD_G = 0.02;

/** The input of a rule: one 30 s step of a listening session. A rule reads no sample from `endMs` on. */
export interface Epoch {
  endMs: number;
  sessionStartMs: number;
  /** The listener's last command, or the start of the session. No onset is earlier. */
  lastCommandMs: number;
  /** Null until the night has a baseline. */
  baselineBpm: number | null;
  /** In bpm. */
  heartRate: SampleSeries;
  /** In g. */
  motion: SampleSeries;
}

/** Whether the wrist moved in the `durationMs` before the epoch's end. */
export function hasMovement(
  { motion, endMs }: Epoch,
  durationMs: number,
): boolean {
  return motion
    .listValues(endMs - durationMs, endMs)
    .some((deviationG) => deviationG >= MOVEMENT_THRESHOLD_G);
}

/** Whether the epoch completes a minute of its session. */
export function isMinuteEnd({ endMs, sessionStartMs }: Epoch): boolean {
  return (endMs - sessionStartMs) % MS_PER_MINUTE === 0;
}
