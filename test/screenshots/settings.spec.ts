import { signInDirectly } from "../e2e/support/signInActions";
import { test } from "./support/fixtures";

test("playback and sleep settings", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await signInDirectly(app);
  await app.page.evaluate(() =>
    window.preview.subscription.purchasePlan("annual"),
  );
  await app.openTab("Settings");
  await captureScreen("settings-root");
  await app.getControl("About").scrollIntoViewIfNeeded();
  await captureScreen("settings-root-scrolled");

  await app.pressControl(/^Appearance/);
  await captureScreen("settings-appearance");
  await app.pressControl("Dark", "radio");

  await app.pressControl("All sleep settings");
  await captureScreen("settings-sleep");
  await app.pressControl("Back");

  await app.pressControl("All playback settings");
  await captureScreen("settings-playback");
  await app.pressControl("Speaker setup guide");
  await captureScreen("settings-speaker-guide");
});

test("subscription and account settings", async ({ app, captureScreen }) => {
  await app.openTab("Settings");
  await app.pressControl(/^Account/);
  await captureScreen("settings-account-signed-out");
  await signInDirectly(app);
  await captureScreen("settings-account");
  await app.pressControl("Delete account");
  await captureScreen("settings-account-delete");
  await app.pressControl("Cancel");
  await app.pressControl("Back");

  await app.pressControl(/^Dozemark Premium/);
  await captureScreen("settings-subscription-free");
  await app.page.evaluate(() =>
    window.preview.subscription.purchasePlan("annual"),
  );
  await captureScreen("settings-subscription-premium");

  await app.pressPanelButton("Expire the token");
  await app.getText("Your sign-in has expired").waitFor();
  await captureScreen("sign-in-session-expired");
  await app.pressControl("Back");
  await captureScreen("settings-subscription-session-expired");
});

test("diagnostics and legal documents", async ({ app, captureScreen }) => {
  await app.loadSamples();
  await app.pressControl(/^Open player/);
  await app.pressControl("Play");
  await app.advanceSeconds(40);
  await app.pressControl("Pause");
  await app.launchApp();
  await app.openTab("Settings");
  await app.pressControl(/^Diagnostics/);
  await captureScreen("settings-diagnostics");
  await app.pressControl("Keep a log", "switch");
  await captureScreen("settings-diagnostics-off");
  await app.pressControl("Back");

  await app.pressControl("About");
  await captureScreen("settings-about");
  await app.pressControl("Privacy policy");
  await captureScreen("settings-privacy");
  await app.pressControl("Back");
  await app.pressControl("Terms of use");
  await captureScreen("settings-terms");
  await app.pressControl("Back");
  await app.pressControl("Open-source licenses");
  await captureScreen("settings-licenses");
  await app.pressControl(/^FFmpeg/);
  await captureScreen("settings-license-text");
});
