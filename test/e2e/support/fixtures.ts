import { expect, test as baseTest } from "@playwright/test";

import { PreviewPage } from "./PreviewPage";

const FOREIGN_MESSAGES = [
  // The browser logs each HTTP error, also those that the app handles.
  /^(Failed to load resource|WebSocket connection)/,
  // Paper asks for the native animation driver, which react-native-web lacks.
  /^Animated: `useNativeDriver`/,
  // Reanimated reports that the tests ask for reduced motion.
  /^\[Reanimated\] Reduced motion/,
];

export const test = baseTest.extend<{ app: PreviewPage }>({
  /** A fresh install on a Friday evening. An uncaught exception or a console error or warning fails the test. */
  app: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (
        ["error", "warning"].includes(message.type()) &&
        !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))
      ) {
        errors.push(message.text());
      }
    });

    // Disconnects Fast Refresh, so that saving a file does not reload the page under test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    const app = new PreviewPage(page);
    await app.launchApp();
    await app.setTime("2027-01-08T22:41:00Z");
    await provideFixture(app);
    expect(errors).toEqual([]);
  },
});
