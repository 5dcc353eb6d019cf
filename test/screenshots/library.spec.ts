import {
  getBookControl,
  importFixtures,
  swipeBook,
} from "../e2e/support/libraryActions";
import type { PreviewPage } from "../e2e/support/PreviewPage";
import { LONG_TITLE, test } from "./support/fixtures";

async function renameBook(app: PreviewPage, title: string) {
  await app.pressControl("More options");
  await app.pressControl("Rename");
  await app.getControl("Title", "textbox").fill(title);
  await app.pressControl("Save");
}

test("empty and loading", async ({ app, captureScreen }) => {
  await app.getText("No books yet").waitFor();
  await captureScreen("library-empty");

  await app.page.evaluate(() => {
    const { database, queryClient } = window.preview.context;
    database.executeSql = () => new Promise(() => undefined);
    void queryClient.resetQueries({ queryKey: ["books"] });
  });
  await captureScreen("library-loading");
});

test("list and search", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await captureScreen("library-list");
  await app.pressControl("Finished");
  await captureScreen("library-filtered");
  await app.pressControl("All");

  await app.pressControl("Search your library");
  await app.phone.getByRole("searchbox").fill("the");
  await captureScreen("library-search");
  await app.phone.getByRole("searchbox").fill("dracula");
  await captureScreen("library-no-match");
});

test("rename and delete", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await swipeBook(app, "Persuasion");
  await captureScreen("library-swipe-actions");
  await app.pressControl("Delete");
  await captureScreen("library-delete-confirmation");
  await app.pressControl("Cancel");

  await getBookControl(app, "The Secret Garden").click({ delay: 1000 });
  await captureScreen("library-menu");
  await app.pressControl("Rename");
  await captureScreen("library-rename");
  await app.getControl("Title", "textbox").fill("");
  await captureScreen("library-rename-invalid");
});

test("import", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await importFixtures(
    app,
    "album-track-1.mp3",
    "encrypted.m4b",
    "untagged.wma",
  );
  await app.getText("2 files were skipped").waitFor();
  await captureScreen("library-import-error");
  await app.advanceSeconds(6);

  await app.page.evaluate(() =>
    window.preview.platform.fileSystem.setFreeBytes(0),
  );
  await importFixtures(app, "twelve-chapters.m4b");
  await captureScreen("library-disk-full");

  await app.page.evaluate(() => {
    const { fileSystem } = window.preview.platform;
    const { copyPickedFile } = fileSystem;
    let copyCount = 0;
    fileSystem.setFreeBytes(1e9);
    fileSystem.copyPickedFile = (...parameters) =>
      copyCount++ === 0
        ? copyPickedFile(...parameters)
        : new Promise(() => undefined);
  });
  await importFixtures(app, "album-track-1.mp3", "album-track-2.mp3");
  await app.getText("Importing 2 of 2").waitFor();
  await captureScreen("library-importing");
});

test("downloads", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await app.pressPanelButton("Add a failed download");
  await captureScreen("library-download-failed");
  await app.pressPanelButton("Add a slow download");
  await captureScreen("library-downloading");
  await getBookControl(app, "Middlemarch").click();
  await captureScreen("book-detail-partly-downloaded");
});

test("book detail", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await app.page.evaluate(async () => {
    const { context, player } = window.preview;
    const positionSec = player.getPositionSec();
    await context.database.executeSql(
      `INSERT INTO bookmarks VALUES
         ('first', 'sample-willows', 215, 'Messing about in boats', '2027-01-05T22:31:00Z'),
         ('second', 'sample-willows', 2480, '', '2027-01-07T23:02:00Z')`,
    );
    await player.startPlayback();
    await player.pausePlayback();
    await player.seekToPosition(600);
    await player.seekToPosition(positionSec);
  });
  await app.advanceSeconds(11);
  await getBookControl(app, "The Wind in the Willows").click();
  for (const section of ["Chapters", "Bookmarks", "History"]) {
    await app.pressControl(section);
    await captureScreen(`book-detail-${section.toLowerCase()}`);
  }

  await renameBook(app, LONG_TITLE);
  await captureScreen("book-detail-long-title");
  await app.pressControl("Back");
  await app.pressControl("Started");
  await captureScreen("library-long-title");
});

test("book detail without entries", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await getBookControl(app, "Walden").click();
  await captureScreen("book-detail-finished");
  await app.pressControl("Back");

  await importFixtures(app, "album-track-1.mp3");
  await getBookControl(app, "River Tales").click();
  await app.advanceSeconds(6);
  for (const section of ["Chapters", "Bookmarks", "History"]) {
    await app.pressControl(section);
    await captureScreen(`book-detail-${section.toLowerCase()}-empty`);
  }
});
