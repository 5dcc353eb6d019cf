import { screen } from "@testing-library/react-native";

import { expireTokens } from "../../../../dev/developmentApi";
import {
  signInTestAccount,
  TEST_EMAIL,
} from "../../../../dev/samples/testLogin";
import { openTab, pressControl, renderApp } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import { launchPlayingApp, performAction } from "../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchPlayingApp();
  await signInTestAccount(app);
});

function expireToken() {
  return performAction(() => expireTokens(app.auth.apiClient));
}

test("a 401 on a screen that needs the account opens sign-in with the address filled in", async () => {
  await openSettings(app, /^Dozemark Premium/);
  await expireToken();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(TEST_EMAIL);
});

test("sign-in does not reopen after the listener has left it", async () => {
  await openSettings(app, /^Dozemark Premium/);
  await expireToken();
  await pressControl("Back");
  expect(
    screen.getByRole("heading", { name: "Subscription" }),
  ).toBeOnTheScreen();
});

test.each([
  ["the Library", []],
  ["the Player", [/^Open player/]],
  ["Bedside Mode", [/^Open player/, /^Bedside/]],
])("a 401 does not cover %s", async (_name, controlNames) => {
  await renderApp(app);
  // Discover stays mounted, and would redirect if it were focused.
  await openTab("Discover");
  await openTab("Library");
  for (const name of controlNames) {
    await pressControl(name);
  }
  await expireToken();
  expect(screen.queryByLabelText("Email")).toBeNull();
});

test("an earlier 401 opens sign-in once a screen needs the account", async () => {
  await renderApp(app);
  await expireToken();
  await openTab("Settings");
  await pressControl(/^Dozemark Premium/);
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});
