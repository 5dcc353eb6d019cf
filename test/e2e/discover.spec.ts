import { expect } from "@playwright/test";

import { searchBooks, setNetworkSwitch } from "./support/discoverActions";
import { test } from "./support/fixtures";
import type { PreviewPage } from "./support/PreviewPage";
import { signInDirectly, signInWithEmailedCode } from "./support/signInActions";

function expectAudioToPass(app: PreviewPage, positionSec: number) {
  return expect
    .poll(async () => (await app.getAudioState()).currentTime)
    .toBeGreaterThan(positionSec);
}

test("signs in, searches, plays during a download, subscribes and unlocks Sleep", async ({
  app,
}) => {
  const releaseLastSection = await app.blockRequests(/chapter_05/);
  await app.openTab("Discover");
  await app.pressControl("Sign in to browse");
  await signInWithEmailedCode(app);

  await searchBooks(app, "sherlock");
  await app.pressControl(/The Adventures of Sherlock Holmes/);
  await app.pressControl(/^Download/);
  await app.pressControl("Play now");
  await expectAudioToPass(app, 1);
  await app.pressControl("Close player");
  await expect(app.getText("Downloading 5 of 5")).toBeVisible();
  releaseLastSection();
  await expect(app.getControl("In Library")).toBeVisible();

  await app.pressControl("Back");
  await app.openTab("Sleep");
  await app.pressControl("See Premium plans");
  await app.pressControl("Start free trial");
  await app.pressControl("Done");
  await expect(app.getText("No nights recorded yet")).toBeVisible();
});

test("finishes a download across an outage and a relaunch, and keeps the position", async ({
  app,
}) => {
  const getPositionSec = () =>
    app.page.evaluate(() => window.preview.player.getPositionSec());
  const releaseLastSection = await app.blockRequests(/chapter_05/);
  await signInDirectly(app);
  await app.openTab("Discover");
  await app.pressControl(/The Secret Garden/);
  await app.pressControl(/^Download/);
  await app.pressControl("Play now");
  await expectAudioToPass(app, 1);
  await app.pressControl("Pause");
  await app.pressControl("Close player");
  const pausedPositionSec = await getPositionSec();

  await setNetworkSwitch(app, "Slow downloads", true);
  releaseLastSection();
  await setNetworkSwitch(app, "Offline", true);
  await expect(app.getText("Waiting for a connection")).toBeVisible();
  await setNetworkSwitch(app, "Offline", false);
  await expect(app.getText(/^Downloading/)).toBeVisible();
  await app.launchApp();

  await app.openTab("Discover");
  await expect(app.getControl(/The Secret Garden.*In Library/)).toBeVisible({
    timeout: 30_000,
  });
  const paths = await app.page.evaluate(() =>
    window.preview.platform.fileSystem.listAllPaths(),
  );
  expect(paths.map((path) => path.split("/").at(-1)).sort()).toEqual([
    ...[0, 1, 2, 3, 4].map((index) => `${index}.mp3`),
    "cover.jpg",
  ]);
  expect(await getPositionSec()).toBeCloseTo(pausedPositionSec);
});
