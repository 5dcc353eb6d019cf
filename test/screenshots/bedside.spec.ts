import { expect } from "@playwright/test";

import type { WatchStatus } from "../../src/core/platform/WatchConnection";
import { openPlayingPlayer } from "../e2e/support/playerSteps";
import type { PreviewPage } from "../e2e/support/PreviewPage";
import { test } from "./support/fixtures";

const WATCH_STATES: [WatchStatus, string][] = [
  ["notPaired", "no-watch"],
  ["appNotInstalled", "no-watch-app"],
  ["permissionDenied", "permission-denied"],
  ["unreachable", "watch-disconnected"],
];

function enablePremium(app: PreviewPage) {
  return app.operatePanel((panel) =>
    panel.getByRole("checkbox", { name: "Premium" }).click(),
  );
}

test.beforeEach(async ({ app }) => {
  await openPlayingPlayer(app);
  await app.pressControl("Bedside Mode");
});

test("before a night", async ({ app, captureScreen }) => {
  await captureScreen("bedside-locked");
  await enablePremium(app);
  await expect(app.getText("Pauses when you fall asleep")).toBeVisible();
  await captureScreen("bedside-no-timer");
  for (const [status, stateName] of WATCH_STATES) {
    await app.page.evaluate(
      (newStatus) =>
        window.preview.platform.watchConnection.setStatus(newStatus),
      status,
    );
    await captureScreen(`bedside-${stateName}`);
  }
});

test("during a night", async ({ app, captureScreen }) => {
  await enablePremium(app);
  await app.pressPanelButton("Weak signal");
  await app.pressControl(/^Start night/, "switch");
  await expect(app.getText("Sleep well")).toBeVisible();
  await captureScreen("bedside-night-active");
  await app.pressControl("Set timer for 30 min");
  await expect(app.getControl("+ 10 min")).toBeVisible();
  await app.advanceSeconds(60);
  await captureScreen("bedside-timer");
  await app.advanceSeconds(11 * 60);
  await expect(app.getText("Watch signal weak.")).toBeVisible();
  await captureScreen("bedside-weak-signal");
});
