import { expect } from "@playwright/test";

import { buildStepFeed } from "../../dev/samples/heartRateFeeds";
import { test } from "./support/fixtures";
import {
  getBookControl,
  importFixtures,
  importLongBook,
} from "./support/libraryActions";
import { startNight } from "./support/playerActions";
import type { PreviewPage } from "./support/PreviewPage";

const ONSET_MIN = 21;

const HEART_RATE_FILE = {
  name: "night.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    [
      "elapsed_sec,bpm",
      ...buildStepFeed(ONSET_MIN).map(
        ({ elapsedSec, bpm }) => `${elapsedSec},${bpm}`,
      ),
    ].join("\n"),
  ),
};

function getPositionSec({ page }: PreviewPage) {
  return page.evaluate(() => window.preview.player.getPositionSec());
}

async function startBook(app: PreviewPage, title: string) {
  await getBookControl(app, title).click();
  await app.pressControl("Start listening");
}

test("an imported M4B plays, and resumes within 5 s after a relaunch", async ({
  app,
}) => {
  await importFixtures(app, "twelve-chapters.m4b");
  await startBook(app, "The Lighthouse Year");
  await expect
    .poll(async () => (await app.getAudioState()).currentTime)
    .toBeGreaterThan(7);
  const positionSec = await getPositionSec(app);

  await app.launchApp();

  expect(
    Math.abs((await getPositionSec(app)) - positionSec),
  ).toBeLessThanOrEqual(5);
});

test("the book pauses on sleep, and the Morning Summary rewinds with Undo", async ({
  app,
}) => {
  await app.enablePremium();
  await importLongBook(app, "The River");
  await startBook(app, "The River");
  await app.operatePanel((panel) =>
    panel.getByLabel("Heart-rate CSV file").setInputFiles(HEART_RATE_FILE),
  );
  await app.pressControl("Bedside Mode");
  await startNight(app);

  await app.advanceSeconds((ONSET_MIN + 11) * 60);
  expect((await app.getAudioState()).paused).toBe(true);
  const pausedPositionSec = await getPositionSec(app);

  await app.pressPanelButton("Next 07:00");
  await app.launchApp();
  await expect(
    app.getText(`after ${ONSET_MIN} min of listening`),
  ).toBeVisible();

  await app.pressControl("Rewind to when I fell asleep");
  await expect
    .poll(async () => Math.round((await getPositionSec(app)) / 60))
    .toBe(ONSET_MIN);

  await app.pressControl("Undo");
  await expect.poll(() => getPositionSec(app)).toBe(pausedPositionSec);
});
