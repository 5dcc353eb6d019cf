import { expect, type Page } from "@playwright/test";
import { PNG } from "pngjs";

import { test } from "./support/fixtures";
import { openPlayingPlayer } from "./support/playerActions";

const RGBA_LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722, 0];

function convertSrgbToLinear(channelByte: number) {
  const value = channelByte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** WCAG's relative luminance, averaged over the screen. */
async function measureMeanLuminance(page: Page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const totalLuminance = data.reduce(
    (sum, channelByte, index) =>
      sum +
      RGBA_LUMINANCE_WEIGHTS[index % 4] * convertSrgbToLinear(channelByte),
    0,
  );
  return totalLuminance / (width * height);
}

test.beforeEach(({ app }) => openPlayingPlayer(app));

test("the scrubber previews a drag and seeks on release", async ({ app }) => {
  const getPositionSec = () =>
    app.page.evaluate(() => window.preview.player.getPositionSec());
  await app.pressControl("Pause");
  const initialPositionSec = await getPositionSec();
  const scrubber = app.getControl("Position in chapter", "slider");
  const { x, y, height } = await scrubber.boundingBox();

  await scrubber.hover();
  await app.page.mouse.down();
  await app.page.mouse.move(x, y + height / 2, { steps: 10 });
  await expect(scrubber).toHaveAttribute("aria-valuetext", "0:00 of 32:00");
  expect(await getPositionSec()).toBe(initialPositionSec);

  await app.page.mouse.up();
  await expect(app.getText(/^Jumped back/)).toBeVisible();
  await expect(scrubber).toHaveAttribute("aria-valuetext", "0:00 of 32:00");
});

test("a sleep timer fades the audio and pauses it", async ({ app }) => {
  await app.pressControl("Sleep timer");
  await app.page.evaluate(() => window.preview.platform.clock.freezeTime());
  await app.pressControl("5 min", "radio");

  await app.advanceSeconds(305);
  expect((await app.getAudioState()).volume).toBeCloseTo(0.5, 1);

  await app.advanceSeconds(5);
  await expect(app.getControl("Play")).toBeVisible();
  expect((await app.getAudioState()).paused).toBe(true);
});

for (const label of ["Pause", "Exit Bedside Mode"]) {
  test(`a double tap on ${label} leaves Bedside Mode with the book playing`, async ({
    app,
  }) => {
    await app.pressControl("Bedside Mode");
    await app.getText("Tap twice to exit").waitFor();
    await app.getControl(label).dblclick();
    await expect(app.getControl("Close player")).toBeVisible();
    expect((await app.getAudioState()).paused).toBe(false);
  });
}

test("the dark Player's mean luminance is under 6%", async ({ app }) => {
  expect(await measureMeanLuminance(app.page)).toBeLessThan(0.06);
});

test("Bedside Mode's mean luminance is under 1%", async ({ app }) => {
  await app.pressControl("Bedside Mode");
  await app.pressControl("Set timer for 30 min");
  await app.getControl("+ 10 min").waitFor();
  expect(await measureMeanLuminance(app.page)).toBeLessThan(0.01);
});

test.describe("with motion", () => {
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test("a sheet's field takes the focus while the sheet fades in", async ({
    app,
  }) => {
    await app.pressControl("Add bookmark");
    await app.pressControl("Add note");

    await expect(app.getControl("Note", "textbox")).toBeFocused();
  });
});
