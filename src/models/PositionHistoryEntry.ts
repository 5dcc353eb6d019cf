export type PositionHistoryKind =
  "sessionStart" | "timerStart" | "timerStop" | "jumpOrigin";

export interface PositionHistoryEntry {
  id: string;
  bookId: string;
  kind: PositionHistoryKind;
  positionSec: number;
  createdAt: string;
}
