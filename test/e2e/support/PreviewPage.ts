import { expect, type Locator, type Page } from "@playwright/test";

import type { WatchStatus } from "../../../src/core/platform/WatchConnection";

const FAST_FORWARD_TIMEOUT_MS = 90_000;

/** The browser preview: the app in `phone`, and its control panel. */
export class PreviewPage {
  readonly phone: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByRole("main");
  }

  /** Opens or relaunches the app, with the data that it has stored. */
  async launchApp() {
    await this.page.goto("/");
    await this.phone.waitFor();
  }

  getControl(
    name: string | RegExp,
    role: Parameters<Page["getByRole"]>[0] = "button",
  ) {
    return this.phone.getByRole(role, { name, exact: true });
  }

  /** The topmost visible occurrence of `text`. */
  getText(text: string | RegExp) {
    return this.phone.getByText(text).filter({ visible: true }).last();
  }

  pressControl(...locator: Parameters<PreviewPage["getControl"]>) {
    return this.getControl(...locator).click();
  }

  openTab(name: string) {
    return this.pressControl(name, "tab");
  }

  async operatePanel(operation: (panel: Locator) => Promise<unknown>) {
    const toggle = this.page.getByTitle("Preview controls");
    await toggle.dispatchEvent("click");
    await operation(this.page.getByRole("complementary"));
    await toggle.dispatchEvent("click");
  }

  /** Presses a panel button and waits until its action has finished. */
  pressPanelButton(name: string) {
    return this.operatePanel(async (panel) => {
      const button = panel.getByRole("button", { name, exact: true });
      await button.click();
      await expect(button).toBeEnabled({ timeout: FAST_FORWARD_TIMEOUT_MS });
    });
  }

  enablePremium() {
    return this.operatePanel(async (panel) => {
      const checkbox = panel.getByRole("checkbox", {
        name: "Premium",
        exact: true,
      });
      await checkbox.click();
      await expect(checkbox).toBeChecked();
    });
  }

  loadSamples() {
    return this.pressPanelButton("Load sample books and nights");
  }

  setTime(timestamp: string) {
    return this.page.evaluate(
      (timeMs) => window.preview.platform.clock.setTime(timeMs),
      Date.parse(timestamp),
    );
  }

  advanceSeconds(seconds: number) {
    return this.page.evaluate(
      (durationMs) => window.preview.platform.clock.advanceTime(durationMs),
      seconds * 1000,
    );
  }

  setWatchStatus(status: WatchStatus) {
    return this.page.evaluate(
      (newStatus) =>
        window.preview.platform.watchConnection.setStatus(newStatus),
      status,
    );
  }

  /** Blocks the requests that match `url` until the returned function is called. */
  async blockRequests(url: RegExp) {
    let releaseBarrier = () => {};
    const barrier = new Promise<void>((resolve) => {
      releaseBarrier = resolve;
    });
    await this.page.route(url, async (route) => {
      await barrier;
      await route.fallback();
    });
    return releaseBarrier;
  }

  getAudioState() {
    return this.page
      .locator("audio")
      .evaluate(({ paused, currentTime, volume }: HTMLAudioElement) => ({
        paused,
        currentTime,
        volume,
      }));
  }
}
