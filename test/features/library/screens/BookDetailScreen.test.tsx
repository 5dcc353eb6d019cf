import { fireEvent, screen } from "@testing-library/react-native";

import type { BookOptions } from "../../../../dev/samples/bookBuilder";
import { insertBookmark } from "../../../../src/core/database/repositories/bookmarkRepository";
import { pressControl, renderApp } from "../../../support/renderApp";
import { addBook, launchApp, performAction } from "../../../support/testApp";
import { buildBookmark } from "../buildBookmark";

async function openBookDetail(options?: BookOptions) {
  const app = await launchApp();
  const { book } = await addBook(app, options);
  await insertBookmark(app.context.database, buildBookmark(book.id));
  await renderApp(app);
  await pressControl(book.title);
  return { ...app, book };
}

async function selectBookmarkAction(name: string) {
  await pressControl("Bookmarks");
  await pressControl("Options for the bookmark at 00:10:00");
  await pressControl(name);
}

test("plays a pressed chapter", async () => {
  const { player } = await openBookDetail();

  await pressControl(/^2\. Chapter 2/);

  expect(player.getPlaybackState().isPlaying).toBe(true);
  expect(player.getPositionSec()).toBe(3600);
});

test("plays a finished book again from its start", async () => {
  const { player } = await openBookDetail({
    finishedAt: "2027-01-02T00:00:00Z",
  });

  await pressControl("Listen again");

  expect(player.getPlaybackState().isPlaying).toBe(true);
  expect(player.getPositionSec()).toBe(0);
});

test("seeks to a pressed bookmark without starting playback", async () => {
  const { player } = await openBookDetail();
  await pressControl("Bookmarks");

  await pressControl("The picnic");

  expect(player.getPositionSec()).toBe(600);
  expect(player.getPlaybackState().isPlaying).toBe(false);
});

test("shows a bookmark's edited note", async () => {
  await openBookDetail();
  await selectBookmarkAction("Edit note");

  fireEvent.changeText(screen.getByDisplayValue("The picnic"), "The boat");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: "The boat" })).toBeOnTheScreen();
});

test("deletes a bookmark", async () => {
  await openBookDetail();

  await selectBookmarkAction("Delete bookmark");

  expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();
});

test("restores a deleted bookmark on Undo", async () => {
  await openBookDetail();
  await selectBookmarkAction("Delete bookmark");

  await pressControl("Undo");

  expect(screen.getByRole("button", { name: "The picnic" })).toBeOnTheScreen();
});

test("seeks to a pressed position history entry", async () => {
  const { player, book } = await openBookDetail();
  await performAction(async () => {
    await player.restorePosition(book.id, 1200);
    await player.seekToPosition(5000);
  });
  await pressControl("History");

  await pressControl("Before a jump");

  expect(player.getPositionSec()).toBe(1200);
});

test("returns to the Library after the book is deleted", async () => {
  await openBookDetail();
  await pressControl("More options");
  await pressControl("Delete");

  await pressControl("Delete book");

  expect(screen.getByText("No books yet")).toBeOnTheScreen();
});
