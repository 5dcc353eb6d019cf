import type { ListeningSegment } from "../../../models/ListeningSegment";
import type { NightPause } from "../../../models/NightPause";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows } from "../statements";

export function saveListeningSegments(
  executor: SqlExecutor,
  segments: ListeningSegment[],
): Promise<void> {
  return insertRows(executor, "listeningSegments", segments, "REPLACE");
}

export function listListeningSegments(
  executor: SqlExecutor,
  nightId: string,
): Promise<ListeningSegment[]> {
  return executor.executeSql(
    'SELECT * FROM listeningSegments WHERE nightId = ? ORDER BY "index"',
    [nightId],
  );
}

/** Of two pauses with the same timestamp, the first is kept. */
export function insertNightPauses(
  executor: SqlExecutor,
  pauses: NightPause[],
): Promise<void> {
  return insertRows(executor, "nightPauses", pauses, "IGNORE");
}

export function listNightPauses(
  executor: SqlExecutor,
  nightId: string,
): Promise<NightPause[]> {
  return executor.executeSql(
    "SELECT * FROM nightPauses WHERE nightId = ? ORDER BY at",
    [nightId],
  );
}
