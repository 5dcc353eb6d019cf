import type { PreviewPage } from "../e2e/support/PreviewPage";
import { test } from "./support/fixtures";

async function openSampleHistory(app: PreviewPage) {
  await app.enablePremium();
  await app.loadSamples();
  await app.openTab("Sleep");
}

test("before the first night", async ({ app, captureScreen }) => {
  await app.openTab("Sleep");
  await captureScreen("sleep-teaser");
  await app.enablePremium();
  await captureScreen("sleep-no-nights");
  await app.setWatchStatus("notPaired");
  await captureScreen("sleep-no-watch");
});

test("the states of a night", async ({ app, page, captureScreen }) => {
  await openSampleHistory(app);
  await captureScreen("sleep-history");

  await page.evaluate(() => window.preview.night.startNight());
  await app.advanceSeconds(12 * 60);
  await captureScreen("sleep-listening");
  while (!(await app.getText("Fading out").isVisible())) {
    await app.advanceSeconds(15);
  }
  await captureScreen("sleep-asleep-detected");
  await app.advanceSeconds(60);
  await captureScreen("sleep-paused");
  await app.setTime("2027-01-09T07:05:00Z");
  await captureScreen("sleep-ended");
});

test("a night without a signal", async ({ app, page, captureScreen }) => {
  await openSampleHistory(app);
  await app.pressPanelButton("Weak signal");
  await page.evaluate(() => window.preview.night.startNight());
  await app.advanceSeconds(12 * 60);
  await captureScreen("sleep-weak-signal");
  await app.setWatchStatus("unreachable");
  await captureScreen("sleep-watch-disconnected");
});

test("night detail", async ({ app, captureScreen }) => {
  await openSampleHistory(app);
  const rowsByState = {
    "several-sessions": /After 17 min/,
    "no-onset": /Timer ended/,
    "deleted-book": /Deleted book/,
    nap: /Nap/,
    "signal-gaps": /After 22 min/,
  };
  for (const [state, rowName] of Object.entries(rowsByState)) {
    await app.pressControl(rowName);
    await captureScreen(`night-detail-${state}`);
    await app.pressControl("Back");
  }

  await app.pressControl(/After 24 min/);
  await captureScreen("night-detail-one-session");
  await app
    .getControl(/Heart-rate chart/, "slider")
    .click({ position: { x: 80, y: 80 } });
  await captureScreen("night-detail-selection");
  await app.pressControl("Cancel");
  await app.pressControl("Rewind to when I fell asleep");
  await captureScreen("night-detail-rewound");
  await app.pressControl("Delete night");
  await captureScreen("night-detail-delete-confirmation");
});

test("Morning Summary", async ({ app, page, captureScreen }) => {
  await app.setTime("2027-01-09T07:10:00Z");
  await openSampleHistory(app);
  await app.launchApp();
  await app.getText("Good morning").waitFor();
  await captureScreen("morning-summary-offered");
  await app.pressControl("Rewind to when I fell asleep");
  await captureScreen("morning-summary-rewound");
  await app.pressControl("Undo");
  await app.setTime("2027-01-10T02:10:00Z");
  await page.evaluate(() =>
    window.preview.library.deleteBook("sample-willows"),
  );
  await captureScreen("morning-summary-deleted-book");
});
