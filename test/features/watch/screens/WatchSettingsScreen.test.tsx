import { screen } from "@testing-library/react-native";

import { openTab, pressControl, renderApp } from "../../../support/renderApp";
import { launchApp, performAction } from "../../../support/testApp";

async function openWatchSettings() {
  const app = await launchApp();
  await renderApp(app);
  await openTab("Settings");
  await pressControl(/Watch/);
  return app;
}

test.each([
  ["notPaired", "No watch paired", /^Pair your Apple Watch/],
  ["appNotInstalled", "Add Dozemark to your watch", /tap Install/],
  ["unreachable", "Can’t reach your watch", /Turn on Bluetooth/],
  ["permissionDenied", "Heart-rate access is off", /Allow Heart Rate/],
  ["connected", "Your watch is ready", /Turn on Start night/],
] as const)("%s shows its next step", async (status, headline, step) => {
  const { platform } = await openWatchSettings();

  await performAction(() => platform.watchConnection.setStatus(status));

  expect(screen.getByText(headline)).toBeVisible();
  expect(screen.getByText(step)).toBeVisible();
});

test("says that a night can add to the Activity rings", async () => {
  await openWatchSettings();

  expect(screen.getByText(/can add to your Activity rings/)).toBeVisible();
});
