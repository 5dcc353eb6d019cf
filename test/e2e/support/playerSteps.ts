import { expect } from "@playwright/test";

import type { PreviewPage } from "./PreviewPage";

/** Opens the Player with a sample book playing on a Bluetooth speaker. */
export async function openPlayingPlayer(app: PreviewPage) {
  await app.loadSamples();
  await app.pressPanelButton("Connect speaker");
  await app.pressControl(/^Open player/);
  await app.pressControl("Play");
  await expect(app.getControl("Pause")).toBeVisible();
}
