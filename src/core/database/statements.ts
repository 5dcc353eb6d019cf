import type { SqlExecutor, SqlValue } from "../platform/Database";

/** SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32. */
const MAX_PARAMETER_COUNT = 999;

type ColumnValue = SqlValue | boolean;

/** An object whose keys are column names. Table and column names must never come from user input. */
type ColumnValues<Row> = { [Column in keyof Row]: ColumnValue };

function encodeValue(value: ColumnValue): SqlValue {
  return typeof value === "boolean" ? Number(value) : value;
}

/** Inserts `rows` with as few statements as the parameter limit allows. */
export async function insertRows<Row extends ColumnValues<Row>>(
  executor: SqlExecutor,
  table: string,
  rows: readonly Row[],
  onConflict: "ABORT" | "IGNORE" | "REPLACE" = "ABORT",
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  const columnList = columns.map((column) => `"${column}"`).join(", ");
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await executor.executeSql(
      `INSERT OR ${onConflict} INTO ${table} (${columnList})
       VALUES ${batch.map(() => placeholders).join(", ")}`,
      batch.flatMap((row) => columns.map((column) => encodeValue(row[column]))),
    );
  }
}

/** Sets the columns in `changes` on the row whose primary key is `id`. */
export async function updateRow(
  executor: SqlExecutor,
  table: string,
  id: string,
  changes: Record<string, ColumnValue>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `"${column}" = ?`);
  await executor.executeSql(
    `UPDATE ${table} SET ${assignments.join(", ")} WHERE id = ?`,
    [...Object.values(changes).map(encodeValue), id],
  );
}

export async function selectFirstRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const rows = await executor.executeSql<Row>(sql, parameters);
  return rows.at(0) ?? null;
}
