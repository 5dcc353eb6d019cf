import type { Night } from "../../../models/Night";
import type { SqlExecutor } from "../../platform/Database";
import { insertRows, selectFirstRow, updateRow } from "../statements";

export type NightChanges = Partial<Omit<Night, "id">>;

/** The condition of the partial index openNights. SQLite uses the index only if a query repeats it. */
const IS_OPEN = "(state <> 'ended' OR rewindOfferState = 'offered')";

export function insertNights(
  executor: SqlExecutor,
  nights: Night[],
): Promise<void> {
  return insertRows(executor, "nights", nights);
}

export function updateNight(
  executor: SqlExecutor,
  nightId: string,
  changes: NightChanges,
): Promise<void> {
  return updateRow(executor, "nights", nightId, changes);
}

export function findNight(
  executor: SqlExecutor,
  nightId: string,
): Promise<Night | null> {
  return selectFirstRow(executor, "SELECT * FROM nights WHERE id = ?", [
    nightId,
  ]);
}

/** Ignores naps. */
export function findNightByDate(
  executor: SqlExecutor,
  nightDate: string,
): Promise<Night | null> {
  return selectFirstRow(
    executor,
    "SELECT * FROM nights WHERE kind = 'night' AND nightDate = ?",
    [nightDate],
  );
}

/** Prefers a night that is active or has an open offer, which after a clock change may not be the newest. */
export async function findLatestNight(
  executor: SqlExecutor,
): Promise<Night | null> {
  const openNight = await selectFirstRow<Night>(
    executor,
    `SELECT * FROM nights WHERE ${IS_OPEN} ORDER BY startedAt DESC LIMIT 1`,
  );
  return (
    openNight ??
    selectFirstRow(
      executor,
      "SELECT * FROM nights ORDER BY startedAt DESC LIMIT 1",
    )
  );
}

export async function dismissOtherOffers(
  executor: SqlExecutor,
  nightId: string,
): Promise<void> {
  await executor.executeSql(
    `UPDATE nights SET rewindOfferState = 'dismissed'
     WHERE rewindOfferState = 'offered' AND id <> ?`,
    [nightId],
  );
}

/** Cascades to the night's samples, segments and pauses. */
export async function deleteNight(
  executor: SqlExecutor,
  nightId: string,
): Promise<void> {
  await executor.executeSql("DELETE FROM nights WHERE id = ?", [nightId]);
}

export async function deleteAllNights(executor: SqlExecutor): Promise<void> {
  await executor.executeSql("DELETE FROM nights");
}
