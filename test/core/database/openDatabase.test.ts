import { createFakeDatabase } from "../../../dev/fakes/fakeDatabase";
import { createDatabaseClient } from "../../../src/core/database/databaseClient";
import { applyMigrations } from "../../../src/core/database/openDatabase";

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
