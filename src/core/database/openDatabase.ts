import type { Database } from "../platform/Database";
import { createDatabaseClient, type DatabaseClient } from "./databaseClient";
import { MIGRATIONS } from "./migrations";

/** Opens `database` and brings its schema up to date. */
export async function openDatabase(
  database: Database,
): Promise<DatabaseClient> {
  const client = createDatabaseClient(await database.openConnection());
  await applyMigrations(client, MIGRATIONS);
  // Enabled last, so that a migration can rebuild a table without cascading deletes.
  await client.executeSql("PRAGMA foreign_keys = ON");
  return client;
}

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  client: DatabaseClient,
  migrations: string[][],
): Promise<void> {
  const [{ user_version: storedVersion }] = await client.executeSql<{
    user_version: number;
  }>("PRAGMA user_version");
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database user_version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  for (let index = storedVersion; index < migrations.length; index++) {
    await client.runTransaction(async (transaction) => {
      for (const statement of migrations[index]) {
        await transaction.executeSql(statement);
      }
      await transaction.executeSql(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
