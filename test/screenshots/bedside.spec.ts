import { expect } from "@playwright/test";

import type { WatchStatus } from "../../src/core/platform/WatchConnection";
import { openPlayingPlayer, startNight } from "../e2e/support/playerActions";
import { test } from "./support/fixtures";

const WATCH_STATES: [WatchStatus, string][] = [
  ["notPaired", "no-watch"],
  ["appNotInstalled", "no-watch-app"],
  ["permissionDenied", "permission-denied"],
  ["unreachable", "watch-disconnected"],
];

test.beforeEach(async ({ app }) => {
  await openPlayingPlayer(app);
  await app.pressControl("Bedside Mode");
});

test("before a night", async ({ app, captureScreen }) => {
  await captureScreen("bedside-locked");
  await app.enablePremium();
  await expect(app.getText("Pauses when you fall asleep")).toBeVisible();
  await captureScreen("bedside-no-timer");
  for (const [status, stateName] of WATCH_STATES) {
    await app.setWatchStatus(status);
    await captureScreen(`bedside-${stateName}`);
  }
});

test("during a night", async ({ app, captureScreen }) => {
  await app.enablePremium();
  await app.pressPanelButton("Weak signal");
  await startNight(app);
  await captureScreen("bedside-night-active");
  await app.pressControl("Set timer for 30 min");
  await expect(app.getControl("+ 10 min")).toBeVisible();
  await app.advanceSeconds(60);
  await captureScreen("bedside-timer");
  await app.advanceSeconds(11 * 60);
  await expect(app.getText("Watch signal weak.")).toBeVisible();
  await captureScreen("bedside-weak-signal");

  await app.page.evaluate(() => {
    window.preview.player.pausePlayback = () =>
      Promise.reject(new Error("Injected failure"));
  });
  await app.pressControl("Pause");
  await app.getText("That didn’t work").waitFor();
  await captureScreen("bedside-toast");
});
