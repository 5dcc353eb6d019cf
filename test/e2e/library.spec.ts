import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import {
  getBookControl,
  importFixtures,
  swipeBook,
} from "./support/libraryActions";

test("an imported book plays after a relaunch", async ({ app }) => {
  await importFixtures(app, "album-track-2.mp3", "album-track-1.mp3");
  await getBookControl(app, "River Tales").waitFor();
  await app.launchApp();

  await getBookControl(app, "River Tales").click();
  await app.pressControl("Start listening");

  await expect
    .poll(() =>
      app.page.evaluate(
        () => window.preview.player.getPlaybackState().stopReason,
      ),
    )
    .toBe("finished");
});

test("a swipe renames and deletes a book", async ({ app }) => {
  await importFixtures(app, "twelve-chapters.m4b");

  await swipeBook(app, "The Lighthouse Year");
  await app.pressControl("Rename");
  await app.getControl("Title", "textbox").fill("Lighthouse");
  await app.pressControl("Save");
  await swipeBook(app, "Lighthouse");
  await app.pressControl("Delete");
  await app.pressControl("Delete book");

  await expect(app.getText("No books yet")).toBeVisible();
});
