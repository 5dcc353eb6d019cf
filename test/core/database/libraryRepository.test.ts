import { listLibraryBooks } from "../../../src/core/database/repositories/libraryRepository";
import { addBook, launchApp } from "../../support/testApp";

test("lists the last played book first, and a new book by the time it was added", async () => {
  const app = await launchApp();
  await addBook(app, { title: "Old", lastPlayedAt: "2027-01-02T00:00:00Z" });
  await addBook(app, { title: "Latest", lastPlayedAt: "2027-01-06T00:00:00Z" });
  await addBook(app, { title: "New", createdAt: "2027-01-04T00:00:00Z" });

  expect(await listLibraryBooks(app.context.database, "all")).toMatchObject([
    { title: "Latest" },
    { title: "New" },
    { title: "Old" },
  ]);
});

test("reads a page through the index, without sorting every book", async () => {
  const { database } = (await launchApp()).context;

  const queryPlan = await listLibraryBooks(
    {
      executeSql: (sql, parameters) =>
        database.executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    },
    "all",
    { offset: 0, limit: 30 },
  );

  expect(JSON.stringify(queryPlan)).toContain("booksByActivity");
  expect(JSON.stringify(queryPlan)).not.toContain("TEMP B-TREE");
});
