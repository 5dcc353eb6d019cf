import "../mocks/installMocks";

import { buildBook } from "../../../dev/samples/bookBuilder";
import { MIGRATIONS } from "../../../src/core/database/migrations";
import { openDatabase } from "../../../src/core/database/openDatabase";
import {
  findBookWithChapters,
  insertBook,
} from "../../../src/core/database/repositories/bookRepository";
import { createNativeDatabase } from "../../../src/core/platform/native/nativeDatabase";
import {
  OPERATING_SYSTEMS,
  setOperatingSystem,
} from "../mocks/operatingSystem";
import { sqliteModule } from "../mocks/sqlite";

const TIME_MS = 1_799_359_200_123;

async function openDatabaseWithSamples(...samples: [number, number][]) {
  const database = await openDatabase(createNativeDatabase());
  await database.executeSql(
    "CREATE TABLE samples (timeMs INTEGER, value REAL)",
  );
  for (const sample of samples) {
    await database.executeSql("INSERT INTO samples VALUES (?, ?)", sample);
  }
  return database;
}

describe.each(OPERATING_SYSTEMS)("on %s", (system) => {
  beforeEach(() => setOperatingSystem(system));

  test("stores the number of applied migrations in user_version", async () => {
    const database = await openDatabase(createNativeDatabase());

    expect(await database.executeSql("PRAGMA user_version")).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  test("commits a transaction that awaits between its statements", async () => {
    const database = await openDatabase(createNativeDatabase());
    const expected = buildBook();
    await database.runTransaction((transaction) =>
      insertBook(transaction, expected),
    );

    expect(await findBookWithChapters(database, expected.book.id)).toEqual(
      expected,
    );
  });

  test("rolls back a transaction whose last statement fails", async () => {
    const database = await openDatabase(createNativeDatabase());
    const result = database.runTransaction(async (transaction) => {
      await insertBook(transaction, buildBook());
      await transaction.executeSql("DELETE FROM missingTable");
    });

    await expect(result).rejects.toThrow("no such table");
    expect(await database.executeSql("SELECT * FROM books")).toEqual([]);
  });

  test("cascades a delete through foreign keys", async () => {
    const database = await openDatabase(createNativeDatabase());
    await insertBook(database, buildBook());
    await database.executeSql("DELETE FROM books");

    expect(await database.executeSql("SELECT * FROM chapters")).toEqual([]);
  });

  test("finds a 41-bit integer and a double by equality", async () => {
    const value = 71_999.123456789;
    const database = await openDatabaseWithSamples([TIME_MS, value]);

    expect(
      await database.executeSql(
        "SELECT * FROM samples WHERE timeMs = ? AND value = ?",
        [TIME_MS, value],
      ),
    ).toEqual([{ timeMs: TIME_MS, value }]);
  });

  test("treats comparison, LIMIT and OFFSET parameters as numbers", async () => {
    const database = await openDatabaseWithSamples(
      [9, 0],
      [10, 0],
      [100, 0],
      [1000, 0],
    );

    expect(
      await database.executeSql(
        "SELECT timeMs FROM samples WHERE timeMs > ? ORDER BY timeMs LIMIT ? OFFSET ?",
        [9, 1, 1],
      ),
    ).toEqual([{ timeMs: 100 }]);
  });

  test("rejects a failed open and succeeds on the next attempt", async () => {
    const database = createNativeDatabase();
    sqliteModule.open.mockImplementationOnce((_options, _onSuccess, onError) =>
      onError("Unable to open DB"),
    );

    await expect(database.openConnection()).rejects.toThrow("Could not open");
    const connection = await database.openConnection();

    expect(await connection.executeSql("SELECT 1 AS value")).toEqual([
      { value: 1 },
    ]);
  });
});

test("opens the file in the directory that iOS excludes from backups", async () => {
  await createNativeDatabase().openConnection();

  expect(sqliteModule.open.mock.calls[0][0].dblocation).toBe("nosync");
});
