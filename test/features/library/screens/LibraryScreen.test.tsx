import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import {
  importFiles,
  selectFixture,
  selectTextFile,
  startBlockedImport,
} from "../../../support/importFiles";
import { enterText, pressControl, renderApp } from "../../../support/renderApp";
import {
  addBook,
  advanceMinutes,
  launchApp,
  launchPlayingApp,
  performAction,
} from "../../../support/testApp";

async function renderLibrary() {
  const app = await launchApp();
  await addBook(app, { title: "Emma" });
  await addBook(app, { title: "Café", finishedAt: "2027-01-02T00:00:00Z" });
  await renderApp(app);
  return app;
}

function queryBook(title: string) {
  return screen.queryByRole("button", { name: title });
}

function selectBookAction(title: string, actionName: string) {
  return performAction(() =>
    fireEvent(
      screen.getByRole("button", { name: title }),
      "accessibilityAction",
      {
        nativeEvent: { actionName },
      },
    ),
  );
}

async function searchLibrary(query: string) {
  await pressControl("Search your library");
  await enterText("Search by title or author", query);
}

test("shows only the books of the chosen filter", async () => {
  await renderLibrary();

  await pressControl("Not started");

  expect(queryBook("Emma")).toBeOnTheScreen();
  expect(queryBook("Café")).toBeNull();
});

test("shows only the books that match a search", async () => {
  await renderLibrary();

  await searchLibrary("CAFE");

  expect(queryBook("Café")).toBeOnTheScreen();
  expect(queryBook("Emma")).toBeNull();
});

test("says when a search matches nothing", async () => {
  await renderLibrary();

  await searchLibrary("dracula");

  expect(screen.getByText("No matching books")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const app = await launchApp();
  for (let index = 0; index < 40; index++) {
    await addBook(app);
  }
  await renderApp(app);
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(30);

  await performAction(() => fireEvent(getList(), "endReached"));

  expect(getList().props.data).toHaveLength(40);
});

test("shows the books after a failed read is retried", async () => {
  const app = await launchApp();
  await addBook(app, { title: "Emma" });
  const executeSql = jest
    .spyOn(app.context.database, "executeSql")
    .mockRejectedValue(new Error("disk I/O error"));
  await renderApp(app);
  executeSql.mockRestore();

  await pressControl("Retry");

  expect(queryBook("Emma")).toBeOnTheScreen();
});

test("shows the new title after a rename", async () => {
  await renderLibrary();
  await selectBookAction("Emma", "rename");

  await enterText("Title", "Emma, unabridged");
  await pressControl("Save");

  expect(queryBook("Emma, unabridged")).toBeOnTheScreen();
});

test("does not save an empty title", async () => {
  await renderLibrary();
  await selectBookAction("Emma", "rename");

  await enterText("Title", "  ");

  expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test.each([
  ["Cancel", 1],
  ["Delete book", 0],
])("asks before deleting, and %s leaves %i rows", async (answer, rowCount) => {
  await renderLibrary();
  await selectBookAction("Emma", "delete");

  await pressControl(answer);

  expect(screen.queryAllByRole("button", { name: "Emma" })).toHaveLength(
    rowCount,
  );
});

describe("Continue card", () => {
  test("follows the position while the book plays", async () => {
    const app = await launchPlayingApp({ positionSec: 3540 });
    await renderApp(app);

    await advanceMinutes(app, 2);

    expect(screen.getByText("Chapter 2 of 3")).toBeOnTheScreen();
    expect(screen.getByText("33% · 1 h 59 min left")).toBeOnTheScreen();
  });

  test("resumes the book", async () => {
    const app = await launchPlayingApp({ title: "Emma" });
    await app.player.pausePlayback();
    await renderApp(app);

    await pressControl("Continue Emma");

    expect(app.player.getPlaybackState().isPlaying).toBe(true);
  });
});

describe("import", () => {
  test("can be canceled from its progress card", async () => {
    const app = await renderLibrary();
    const finishImport = await startBlockedImport(app, [
      selectFixture("album-track-1.mp3"),
    ]);

    await pressControl("Cancel import");
    await finishImport();

    expect(screen.queryByText("Canceling")).toBeNull();
    expect(queryBook("River Tales")).toBeNull();
  });

  test("lists every skipped file", async () => {
    const app = await renderLibrary();
    const fileNames = ["a.mp3", "b.mp3", "c.mp3", "d.mp3", "e.mp3"];
    await performAction(() => importFiles(app, fileNames.map(selectTextFile)));

    await pressControl("Show all 5");

    expect(screen.getAllByText(/^[a-e]\.mp3$/)).toHaveLength(5);
  });
});
