import { createFakeDatabase } from "../../../dev/fakes/fakeDatabase";
import { createDatabaseClient } from "../../../src/core/database/databaseClient";
import {
  applyMigrations,
  openDatabase,
} from "../../../src/core/database/openDatabase";

const FIRST_MIGRATION = [
  "CREATE TABLE items (name TEXT)",
  "INSERT INTO items VALUES ('first')",
];

let client;

beforeEach(async () => {
  client = createDatabaseClient(await createFakeDatabase().openConnection());
  await applyMigrations(client, [FIRST_MIGRATION]);
});

test("applies only the pending migrations", async () => {
  await applyMigrations(client, [
    FIRST_MIGRATION,
    ["INSERT INTO items VALUES ('second')"],
  ]);
  expect(await client.executeSql("SELECT name FROM items")).toEqual([
    { name: "first" },
    { name: "second" },
  ]);
});

test("a failed migration leaves the data unchanged", async () => {
  await expect(
    applyMigrations(client, [
      FIRST_MIGRATION,
      ["DELETE FROM items", "INVALID"],
    ]),
  ).rejects.toThrow("syntax error");
  expect(await client.executeSql("SELECT name FROM items")).toEqual([
    { name: "first" },
  ]);
});

test("refuses a database from a newer release", async () => {
  await expect(applyMigrations(client, [])).rejects.toThrow(
    "user_version 1 is newer",
  );
});

test("a process that ends at any statement of the migrations completes them at the next launch", async () => {
  const selectSchema = "SELECT sql FROM sqlite_master ORDER BY name";
  const connection = await createFakeDatabase().openConnection();
  const executeSql = jest.fn(connection.executeSql);
  await openDatabase({ openConnection: async () => ({ executeSql }) });
  const statements = executeSql.mock.calls.map(([sql]) => sql);

  for (let count = 0; count < statements.length; count++) {
    const database = createFakeDatabase();
    const interrupted = await database.openConnection();
    for (const sql of statements.slice(0, count)) {
      await interrupted.executeSql(sql);
    }

    const relaunched = await openDatabase(
      createFakeDatabase(database.exportContent()),
    );

    expect(await relaunched.executeSql(selectSchema)).toEqual(
      await connection.executeSql(selectSchema),
    );
  }
});
