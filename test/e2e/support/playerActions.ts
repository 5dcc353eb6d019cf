import { expect } from "@playwright/test";

import type { PreviewPage } from "./PreviewPage";

/** Opens the Player with a sample book playing on a Bluetooth speaker, and no rewind offer. */
export async function openPlayingPlayer(app: PreviewPage) {
  await app.loadSamples();
  await app.page.evaluate(() => window.preview.night.deleteAllNights());
  await app.pressPanelButton("Connect speaker");
  await app.pressControl(/^Open player/);
  await app.pressControl("Play");
  await expect(app.getControl("Pause")).toBeVisible();
}

/** Switches on Start night in Bedside Mode, which first waits for a possible second tap. */
export async function startNight(app: PreviewPage) {
  await app.pressControl(/^Start night/, "switch");
  await app.getText("Sleep well").waitFor();
}
