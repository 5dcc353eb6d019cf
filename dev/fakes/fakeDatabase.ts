import type { Database as SqlJsDatabase } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { Database, SqlValue } from "../../src/core/platform/Database";

export interface FakeDatabase extends Database {
  /** Runs a statement on the open connection, outside the app's queue. */
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Returns the committed content and rolls back an open transaction, as a killed process does. */
  exportContent(): Uint8Array;
  isInTransaction(): boolean;
  /** Frees the WebAssembly memory, which the garbage collector does not. */
  closeConnection(): void;
}

/** Real SQLite in memory. `onCommit` is called after each committed write. */
export function createFakeDatabase(
  initialContent?: Uint8Array,
  onCommit?: () => void,
): FakeDatabase {
  let sqlite: SqlJsDatabase | null = null;
  let isInTransaction = false;

  function requireSqlite(): SqlJsDatabase {
    if (!sqlite) {
      throw new Error("openConnection has not been called");
    }
    return sqlite;
  }

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = requireSqlite().prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function executeSql<Row>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    const rows = selectRows<Row>(sql, parameters);
    if (/^(BEGIN|COMMIT|ROLLBACK)$/.test(sql)) {
      isInTransaction = sql === "BEGIN";
    }
    if (!isInTransaction && /^\s*(COMMIT|INSERT|UPDATE|DELETE)/.test(sql)) {
      onCommit?.();
    }
    return rows;
  }

  return {
    async openConnection() {
      sqlite ??= new (await initSqlJs()).Database(initialContent?.slice());
      return { executeSql };
    },
    selectRows,
    exportContent() {
      if (isInTransaction) {
        selectRows("ROLLBACK");
      }
      const [pragma] = selectRows<{ foreign_keys: number }>(
        "PRAGMA foreign_keys",
      );
      // export() reopens the connection, which resets its pragmas.
      const content = requireSqlite().export();
      selectRows(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
      isInTransaction = false;
      return content;
    },
    closeConnection: () => requireSqlite().close(),
    isInTransaction: () => isInTransaction,
  };
}
