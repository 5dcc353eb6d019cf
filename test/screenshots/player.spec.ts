import { expect } from "@playwright/test";

import { openPlayingPlayer } from "../e2e/support/playerActions";
import type { PreviewPage } from "../e2e/support/PreviewPage";
import { LONG_TITLE, test } from "./support/fixtures";

/** Runs `sql`, then has the player read its book again. */
function changeStoredBooks(
  app: PreviewPage,
  sql: string,
  parameters: string[] = [],
) {
  return app.page.evaluate(
    async (statement) => {
      const { context, player } = window.preview;
      await context.database.executeSql(statement.sql, statement.parameters);
      await player.reloadBook(player.getLoadedBook().book.id);
    },
    { sql, parameters },
  );
}

test("playback", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await captureScreen("player-playing");
  await app.pressControl("Pause");
  await captureScreen("player-paused");
  await app.pressControl("Next chapter");
  await expect(app.getControl("Undo")).toBeVisible();
  await captureScreen("player-undo-toast");
  await app.pressControl("Undo");
  await app.pressControl("Close player");
  await captureScreen("mini-player-paused");
});

test("evening reminder", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await app.pressPanelButton("Connect speaker");
  await app.pressControl(/^Open player/);
  await expect(app.getControl("Rewind")).toBeVisible();
  await captureScreen("player-evening-reminder");
});

test("long titles", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await changeStoredBooks(app, "UPDATE books SET title = ?", [LONG_TITLE]);
  await changeStoredBooks(app, "UPDATE chapters SET title = ?", [LONG_TITLE]);
  await captureScreen("player-long-title");
});

test("lost output", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.pressPanelButton("Receive call");
  await captureScreen("player-call");
  await app.pressControl("Play");
  await captureScreen("player-output-unavailable");
  await app.pressPanelButton("End call");
  await app.pressControl("Play");
  await app.pressPanelButton("Disconnect speaker");
  await expect(app.getControl("Reconnect")).toBeVisible();
  await captureScreen("player-speaker-lost");
});

test("unplayable chapters", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.pressControl("Pause");
  await changeStoredBooks(app, "UPDATE chapters SET filePath = 'missing.mp3'");
  await app.pressControl("Play");
  await expect(app.getControl("Skip chapter")).toBeVisible();
  await captureScreen("player-file-error");
  await changeStoredBooks(app, "UPDATE chapters SET isAvailable = 0");
  await app.pressControl("Play");
  await expect(app.getControl("Details")).toBeVisible();
  await captureScreen("player-waiting-for-download");
});

test("finished book", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.page.evaluate(() => window.preview.player.skipBySeconds(Infinity));
  await captureScreen("player-finished");
  await app.pressControl("Play");
  await captureScreen("player-start-again");
  await app.page.evaluate(() => {
    const { player } = window.preview;
    return player.unloadBook(player.getLoadedBook().book.id);
  });
  await captureScreen("player-empty");
});

test("sheets", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.pressControl(/^Chapters/);
  await captureScreen("player-chapters");
  await app.getControl("Close").dispatchEvent("click");
  await app.pressControl(/^Speed/);
  await app.pressControl("1.25×", "radio");
  await captureScreen("player-speed");
  await app.getControl("Close").dispatchEvent("click");
  await app.pressControl("More options");
  await captureScreen("player-menu");
  await app.pressControl("Volume");
  await app.getControl("Volume", "slider").click();
  await expect(app.getText("50%")).toBeVisible();
  await captureScreen("player-volume");
});

test("bookmark", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.pressControl("Add bookmark");
  await captureScreen("player-bookmark-toast");
  await app.pressControl("Add note");
  await app.getControl("Note", "textbox").fill("Mole hears the piping at last");
  await captureScreen("player-bookmark-note");
});
