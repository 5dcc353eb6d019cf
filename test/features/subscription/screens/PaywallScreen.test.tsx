import { screen } from "@testing-library/react-native";

import { expirePremium, reportPurchase } from "../../../../dev/developmentApi";
import { signInTestAccount } from "../../../../dev/samples/testLogin";
import { createNativeBilling } from "../../../../src/core/platform/native/nativeBilling";
import {
  isPremium,
  launchSignedInApp,
  launchSubscribedApp,
} from "../../../support/accountScenarios";
import { pressControl } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import { launchApp, performAction } from "../../../support/testApp";
import {
  createTestPlatform,
  flushPromises,
} from "../../../support/testPlatform";

async function openPaywall(app) {
  await openSettings(app, /^Dozemark Premium/, "See plans");
  return app;
}

test("shows both prices, with the annual plan selected", async () => {
  await openPaywall(await launchApp());
  expect(
    screen.getByRole("radio", { name: /\$19.99 a year · \$1.67 a month/ }),
  ).toBeChecked();
  expect(
    screen.getByRole("radio", { name: /\$2.99 a month/ }),
  ).not.toBeChecked();
});

test("offers a new customer the trial", async () => {
  await openPaywall(await launchSignedInApp());
  expect(screen.getByText("7 days free")).toBeOnTheScreen();
});

test("offers a former subscriber no trial", async () => {
  const app = await launchSubscribedApp();
  await performAction(() => expirePremium(app.auth.apiClient));
  await openPaywall(app);
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();
  expect(screen.queryByText("7 days free")).toBeNull();
});

test("buying the selected plan turns Premium on", async () => {
  const app = await openPaywall(await launchSignedInApp());
  await pressControl(/^Monthly/, "radio");
  await pressControl("Subscribe");
  expect(screen.getByText("Monthly · until 7 February 2027")).toBeOnTheScreen();
  expect(isPremium(app)).toBe(true);
});

test("a purchase cannot be started twice", async () => {
  const app = await openPaywall(await launchSignedInApp());
  app.platform.server.setLatency(5000);
  await pressControl("Start free trial");
  expect(
    screen.getByRole("button", { name: "Waiting for the store" }),
  ).toBeDisabled();
});

test("subscribing asks for sign-in, then returns to the selected plan", async () => {
  const app = await openPaywall(await launchApp());
  await pressControl(/^Monthly/, "radio");
  await pressControl("Subscribe");
  expect(screen.getByLabelText("Email")).toBeOnTheScreen();

  await performAction(() => signInTestAccount(app));
  await performAction(flushPromises);
  expect(screen.getByRole("radio", { name: /^Monthly/ })).toBeChecked();
});

test("a refusal by the store is explained", async () => {
  const app = await openPaywall(await launchSignedInApp());
  app.platform.setPurchaseError("refused");
  await pressControl("Start free trial");
  expect(screen.getByRole("alert")).toHaveTextContent(/The store declined/);
  expect(isPremium(app)).toBe(false);
});

test("a canceled purchase shows no error", async () => {
  const app = await openPaywall(await launchSignedInApp());
  app.platform.setPurchaseError("canceled");
  await pressControl("Start free trial");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("the phone's Billing says that it cannot sell a subscription", async () => {
  const app = await launchApp({
    ...createTestPlatform(),
    createBilling: createNativeBilling,
  });
  await signInTestAccount(app);
  await openPaywall(app);
  await pressControl("Start free trial");
  expect(screen.getByRole("alert")).toHaveTextContent(
    /can’t be bought in this version/,
  );
});

test("Restore says when there is nothing to restore", async () => {
  await openPaywall(await launchSignedInApp());
  await pressControl("Restore");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "This account has no subscription to restore.",
  );
});

test("Restore finds a subscription that the app has not heard of", async () => {
  const app = await openPaywall(await launchSignedInApp());
  app.platform.server.dropSockets();
  await reportPurchase(app.auth.apiClient, "annual");
  await pressControl("Restore");
  expect(screen.getByText("You have Premium")).toBeOnTheScreen();
});

test("Retry loads the plans once the server is back", async () => {
  const app = await launchApp();
  app.platform.server.setRunning(false);
  await openPaywall(app);
  app.platform.server.setRunning(true);
  await pressControl("Retry");
  expect(screen.getAllByRole("radio")).toHaveLength(2);
});
