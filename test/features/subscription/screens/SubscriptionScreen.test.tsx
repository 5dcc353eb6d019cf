import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { expireTokens } from "../../../../dev/developmentApi";
import {
  launchSubscribedApp,
  relaunchOffline,
  skipDays,
} from "../../../support/accountScenarios";
import { openSettings } from "../../../support/settingsNavigation";
import { launchApp } from "../../../support/testApp";

const SUBSCRIPTION_LINK = /^Dozemark Premium/;

test("shows a subscriber's plan and end date", async () => {
  await openSettings(await launchSubscribedApp(), SUBSCRIPTION_LINK);
  expect(screen.getByText("Annual · until 7 January 2028")).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openSettings(await launchSubscribedApp(), SUBSCRIPTION_LINK, /^Manage/);
  expect(openUrl).toHaveBeenCalledWith(
    "https://apps.apple.com/account/subscriptions",
  );
});

test("Restore purchases asks a signed-out listener to sign in", async () => {
  await openSettings(await launchApp(), SUBSCRIPTION_LINK, "Restore purchases");
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});

test("tells a subscriber who has been offline for 7 days to go online", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, 7);
  await openSettings(app, SUBSCRIPTION_LINK);
  expect(screen.getByRole("alert")).toHaveTextContent(/Go online/);
});

test("tells a subscriber whose session has expired to sign in", async () => {
  const app = await launchSubscribedApp();
  await expireTokens(app.auth.apiClient);
  await openSettings(app, SUBSCRIPTION_LINK, "Back");
  expect(screen.getByRole("alert")).toHaveTextContent(/Sign in again/);
});
