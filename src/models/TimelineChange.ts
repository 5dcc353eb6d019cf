/** A change of chapter durations, which moves the later positions of a book. */
export interface TimelineChange {
  bookId: string;
  /** Converts a position from before the change to the position of the same audio. */
  mapPosition(positionSec: number): number;
}
