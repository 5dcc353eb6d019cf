import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import { createFakeDatabase } from "../../../dev/fakes/fakeDatabase";
import { MIGRATIONS } from "../../../src/core/database/migrations";
import { openDatabase } from "../../../src/core/database/openDatabase";
import { launchApp } from "../../support/testApp";
import { createTestPlatform } from "../../support/testPlatform";

const FIXTURE_DIRECTORY = path.join(__dirname, "../../fixtures/database");
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);
const SELECT_SCHEMA = "SELECT name, sql FROM sqlite_master ORDER BY name";

async function loadFixture(fixtureName) {
  const sqlite = new (await initSqlJs()).Database();
  sqlite.exec(readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName), "utf8"));
  return sqlite.export();
}

async function readTables(executor) {
  const rowsByTable = {};
  for (const { name } of await executor.executeSql(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    rowsByTable[name] = await executor.executeSql(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

test("the current format has a fixture with every table populated", async () => {
  const content = await loadFixture(`version-${MIGRATIONS.length}.sql`);
  const tables = await readTables(
    await createFakeDatabase(content).openConnection(),
  );
  expect(
    Object.keys(tables).filter((name) => tables[name].length === 0),
  ).toEqual([]);
});

describe.each(FIXTURE_NAMES)("%s", (fixtureName) => {
  test("keeps every row through the migrations", async () => {
    const database = createFakeDatabase(await loadFixture(fixtureName));
    const expectedTables = await readTables(await database.openConnection());
    expect(await readTables(await openDatabase(database))).toMatchObject(
      expectedTables,
    );
  });

  test("migrates to the schema of a fresh install", async () => {
    const migrated = await openDatabase(
      createFakeDatabase(await loadFixture(fixtureName)),
    );
    const fresh = await openDatabase(createFakeDatabase());
    expect(await migrated.executeSql(SELECT_SCHEMA)).toEqual(
      await fresh.executeSql(SELECT_SCHEMA),
    );
  });

  test("launches at the saved position", async () => {
    const { player } = await launchApp(
      createTestPlatform({ databaseContent: await loadFixture(fixtureName) }),
    );
    expect(player.getPositionSec()).toBe(1220);
  });
});
