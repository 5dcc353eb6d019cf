import type { SqlExecutor } from "../../platform/Database";
import { insertRows, selectFirstRow } from "../statements";

export async function findValue<Value>(
  executor: SqlExecutor,
  key: string,
): Promise<Value | null> {
  const row = await selectFirstRow<{ json: string }>(
    executor,
    "SELECT json FROM keyValues WHERE key = ?",
    [key],
  );
  return row && (JSON.parse(row.json) as Value);
}

export function saveValue(
  executor: SqlExecutor,
  key: string,
  value: object | null,
): Promise<void> {
  return insertRows(
    executor,
    "keyValues",
    [{ key, json: JSON.stringify(value) }],
    "REPLACE",
  );
}
