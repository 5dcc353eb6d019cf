import { expect } from "@playwright/test";

import { test } from "./support/fixtures";
import { getBookControl, importLongBook } from "./support/libraryActions";
import { startNight } from "./support/playerActions";
import type { PreviewPage } from "./support/PreviewPage";
import { signInWithEmailedCode } from "./support/signInActions";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

async function listenWithTimer(app: PreviewPage) {
  await app.pressControl("Discover");
  await app.pressControl("Sign in to browse");
  await signInWithEmailedCode(app);
  await app.pressControl(/The Secret Garden/);
  await app.pressControl(/^Download/);
  await app.getControl("In Library").waitFor();
  await app.pressControl("Play now");
  await app.pressControl("Sleep timer");
  await app.pressControl("5 min", "radio");
  await app.getControl(/^Sleep timer: /).waitFor();
  await app.pressPanelButton("+15 min");
  await app.pressPanelButton("Next 07:00");
  await app.launchApp();
}

async function startTrial(app: PreviewPage) {
  await app.openTab("Sleep");
  await app.pressControl("See Premium plans");
  await app.pressControl("Start free trial");
  await app.pressControl("Done");
}

async function simulateNight(app: PreviewPage) {
  await app.pressControl("Bedside Mode");
  await startNight(app);
  await app.pressPanelButton("+60 min");
  await app.pressPanelButton("Next 07:00");
  await app.launchApp();
}

test("a new listener spends a free night and two Premium nights", async ({
  app,
}) => {
  test.slow();

  await listenWithTimer(app);
  // 5 of the book's 12 minutes.
  await expect(getBookControl(app, "The Secret Garden")).toContainText(/4\d%/);

  await app.pressPanelButton("Next 22:00");
  await startTrial(app);
  await app.openTab("Library");
  await importLongBook(app, "The River");
  await getBookControl(app, "The River").click();
  await app.pressControl("Start listening");
  await simulateNight(app);
  await expect(app.getText("Good morning")).toBeVisible();
  await app.pressControl("Close");

  await app.pressPanelButton("Next 22:00");
  await app.pressControl(/^Open player/);
  await app.pressControl("Rewind");
  await simulateNight(app);
  await app.pressControl("Keep my place");

  await app.openTab("Sleep");
  await expect(app.getControl(/Asleep at/)).toHaveCount(2);
  await expect(app.getControl("Rewind")).toBeHidden();
});
