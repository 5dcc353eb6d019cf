import { createFakeDatabase } from "../../../dev/fakes/fakeDatabase";
import { createDatabaseClient } from "../../../src/core/database/databaseClient";
import { insertRows } from "../../../src/core/database/statements";

let client;

beforeEach(async () => {
  client = createDatabaseClient(await createFakeDatabase().openConnection());
  await client.executeSql("CREATE TABLE items (name TEXT)");
});

test("a rollback does not undo a concurrent statement", async () => {
  await Promise.allSettled([
    client.runTransaction(async (transaction) => {
      await insertRows(transaction, "items", [{ name: "rolled back" }]);
      throw new Error("Injected failure");
    }),
    insertRows(client, "items", [{ name: "concurrent" }]),
  ]);
  expect(await client.executeSql("SELECT name FROM items")).toEqual([
    { name: "concurrent" },
  ]);
});

test("a large insert stays within the 999 parameters of old SQLite versions", async () => {
  const executeSql = jest.spyOn(client, "executeSql");
  await insertRows(client, "items", Array(1500).fill({ name: "item" }));
  expect(
    executeSql.mock.calls.map(([, parameters]) => parameters.length),
  ).toEqual([999, 501]);
});
