import path from "node:path";

import { expect, type Page } from "@playwright/test";

import { test as baseTest } from "../../e2e/support/fixtures";
import { findAccessibilityViolations } from "./accessibilityAudit";

const {
  SCREENSHOT_DIRECTORY = "test-results/screenshots",
  SCREENSHOT_SIZE = "390x844",
  SCREENSHOT_TEXT_SCALE = "1",
} = process.env;

const [width, height] = SCREENSHOT_SIZE.split("x").map(Number);
const SAFE_AREA_INSETS =
  height > 700 ? { top: 47, bottom: 20 } : { top: 20, bottom: 0 };
const TRANSITION_DURATION_MS = 350;

export const COLOR_SCHEMES = ["light", "dark"] as const;

/** A title of the maximum length, 200 characters. */
export const LONG_TITLE =
  "The Life and Strange Surprising Adventures of Robinson Crusoe of York, Mariner, Who Lived Eight and Twenty Years All Alone in an Uninhabited Island on the Coast of America, Near the River of Oroonoque";

/** Imitates the system's text size, with the limit that the app's Text component sets. */
function scaleText(page: Page) {
  return page.evaluate((requestedScale) => {
    const MAX_SCALED_FONT_SIZE = 40;
    for (const element of document.querySelectorAll<HTMLElement>(
      "main :is([dir=auto], input, textarea):not([data-scaled])",
    )) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const isCoverText =
        element.parentElement?.firstElementChild?.tagName === "svg" &&
        element.closest("[aria-hidden]");
      const isTabLabel = element.closest("[role=tab]");
      if (
        !isCoverText &&
        !isTabLabel &&
        !fontFamily.includes("MaterialDesignIcons")
      ) {
        const scale = Math.max(
          1,
          Math.min(requestedScale, MAX_SCALED_FONT_SIZE / parseFloat(fontSize)),
        );
        element.dataset.scaled = "true";
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      }
    }
  }, Number(SCREENSHOT_TEXT_SCALE));
}

/** Writes `<fileStem>.png`. An accessibility violation fails the test, which still takes its other captures. */
export async function saveCapture(page: Page, fileStem: string) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  if (SCREENSHOT_TEXT_SCALE !== "1") {
    await scaleText(page);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${fileStem}.png`),
    style: ".panel-toggle { display: none }",
  });
  expect.soft(await findAccessibilityViolations(page), fileStem).toEqual([]);
}

export const test = baseTest.extend<{
  captureScreen: (name: string) => Promise<void>;
}>({
  viewport: { width, height },

  page: async ({ page }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", {
      insets: SAFE_AREA_INSETS,
    });
    await provideFixture(page);
  },

  /** Audits the screen and writes `<name>-light.png` and `<name>-dark.png`, where `name` is `<screen>-<state>`. */
  captureScreen: async ({ app: { page } }, provideFixture) => {
    await provideFixture(async (name) => {
      // Holds the clock, so that a toast does not expire between the two captures.
      await page.evaluate(() => window.preview.platform.clock.freezeTime());
      for (const colorScheme of COLOR_SCHEMES) {
        await page.evaluate(
          (appearance) => window.preview.updateSettings({ appearance }),
          colorScheme,
        );
        await saveCapture(page, `${name}-${colorScheme}`);
      }
      await page.evaluate(() => window.preview.platform.clock.unfreezeTime());
    });
  },
});
