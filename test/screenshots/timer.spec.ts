import { openPlayingPlayer } from "../e2e/support/playerActions";
import { test } from "./support/fixtures";

test("timer sheet", async ({ app, captureScreen }) => {
  await openPlayingPlayer(app);
  await app.pressControl("Sleep timer");
  await captureScreen("timer-off");
  await app.pressControl("Custom", "radio");
  await app.getControl(/^Minutes/, "textbox").fill("25");
  await captureScreen("timer-custom");
  await app.getControl(/^Minutes/, "textbox").fill("250");
  await captureScreen("timer-invalid");
  await app.pressControl("Back");
  await app.pressControl("30 min", "radio");
  await app.advanceSeconds(50);
  await captureScreen("player-timer");
  await app.pressControl(/^Sleep timer/);
  await captureScreen("timer-running");
  await app.pressControl(/^Start every night/, "switch");
  await app.getControl(/^End later/).scrollIntoViewIfNeeded();
  await captureScreen("timer-every-night");
});
