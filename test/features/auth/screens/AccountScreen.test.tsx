import { screen } from "@testing-library/react-native";

import { expireTokens } from "../../../../dev/developmentApi";
import { createErrorResponse } from "../../../../dev/fakes/server/routing";
import {
  isSignedIn,
  launchSignedInApp,
} from "../../../support/accountScenarios";
import { pressControl } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import { getToast, performAction } from "../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchSignedInApp();
  await openSettings(app, /^Account/);
});

async function pressAndConfirm(name: string) {
  await pressControl(name);
  await pressControl(name);
}

test("signing out shows the signed-out state", async () => {
  await pressAndConfirm("Sign out");
  expect(screen.getByText("You’re not signed in")).toBeOnTheScreen();
});

test("deleting the account confirms it and does not open sign-in", async () => {
  await pressAndConfirm("Delete account");
  expect(getToast(app).message).toBe("Your account has been deleted.");
  expect(screen.getByText("You’re not signed in")).toBeOnTheScreen();
});

test("canceling the deletion keeps the account", async () => {
  await pressControl("Delete account");
  await pressControl("Cancel");
  expect(isSignedIn(app)).toBe(true);
});

test("a deletion that cannot reach the server says so", async () => {
  app.platform.server.setRunning(false);
  await pressAndConfirm("Delete account");
  expect(getToast(app).message).toMatch("Couldn’t reach Dozemark");
});

test("a deletion with a refused token opens sign-in", async () => {
  app.platform.server.overrideResponse(
    "DELETE /account",
    createErrorResponse("unauthorized"),
  );
  await pressAndConfirm("Delete account");
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});

test("an expired session can be signed out", async () => {
  await performAction(() => expireTokens(app.auth.apiClient));
  await pressControl("Sign out");
  expect(screen.getByText("You’re not signed in")).toBeOnTheScreen();
});
