import type { SqlExecutor } from "../platform/Database";
import { createTaskQueue } from "../taskQueue";

export interface DatabaseClient extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use its
   * `transaction` argument: a statement sent to the client waits for the transaction to end.
   */
  runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

/** Serializes access to `connection`, so no statement joins another caller's transaction. */
export function createDatabaseClient(connection: SqlExecutor): DatabaseClient {
  const { enqueueTask } = createTaskQueue();

  return {
    executeSql: (sql, parameters) =>
      enqueueTask(() => connection.executeSql(sql, parameters)),

    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeSql("BEGIN");
        try {
          const result = await task(connection);
          await connection.executeSql("COMMIT");
          return result;
        } catch (error) {
          // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
          await connection.executeSql("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
