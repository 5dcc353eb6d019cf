import { expect } from "@playwright/test";

import { test } from "./support/fixtures";

const EXPECTED_DISPLAY_BY_CONTROL = [
  ["Play", /playing/],
  ["Crown down", /volume 90%/],
  ["Crown up", /volume 100%/],
  ["15 min timer", /15 min left/],
  ["Cancel timer", /no timer/],
  ["Chapter timer", /min left/],
  ["Start night", /night on/],
  ["End night", /night off/],
  ["Pause", /paused/],
] as const;

test("the panel's watch controls playback, the timer and the night", async ({
  app,
}) => {
  await app.loadSamples();

  await app.operatePanel(async (panel) => {
    await panel.getByRole("checkbox", { name: "Premium" }).click();
    const watch = panel.getByRole("region", { name: "Watch", exact: true });
    for (const [name, expectedDisplay] of EXPECTED_DISPLAY_BY_CONTROL) {
      await watch.getByRole("button", { name, exact: true }).click();
      await expect(watch.getByRole("status")).toHaveText(expectedDisplay);
    }
  });
});
