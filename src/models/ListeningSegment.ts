/** A span of a night in which one book played without a jump, at one speed. */
export interface ListeningSegment {
  nightId: string;
  /** Zero-based, in playback order. */
  index: number;
  bookId: string;
  startedAt: string;
  endedAt: string;
  startPositionSec: number;
  speed: number;
}
