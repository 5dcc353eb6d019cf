import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

const STATES = [
  ["connected", "Connected", "Your watch is ready"],
  ["not-paired", "Not paired", "No watch paired"],
  ["app-not-installed", "App not installed", "Add Dozemark to your watch"],
  ["unreachable", "Signal lost", "Can’t reach your watch"],
  ["permission-denied", "Permission denied", "Heart-rate access is off"],
];

test("watch settings", async ({ app, captureScreen }) => {
  await app.openTab("Settings");
  await app.pressControl(/^Watch/);

  for (const [name, label, headline] of STATES) {
    await app.operatePanel((panel) =>
      panel.getByLabel("Watch status").selectOption({ label }),
    );
    await expect(app.getText(headline)).toBeVisible();
    await captureScreen(`settings-watch-${name}`);
  }

  await app.getText(/nowhere else/).scrollIntoViewIfNeeded();
  await captureScreen("settings-watch-notes");
});
