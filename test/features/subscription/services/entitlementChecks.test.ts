import { reportPurchase } from "../../../../dev/developmentApi";
import { setPremium } from "../../../../dev/samples/premium";
import { signInTestAccount } from "../../../../dev/samples/testLogin";
import {
  isPremium,
  launchSignedInApp,
  launchSubscribedApp,
  relaunchOffline,
  skipDays,
} from "../../../support/accountScenarios";
import { setOnline } from "../../../support/deviceEvents";
import {
  advanceSeconds,
  launchApp,
  performAction,
} from "../../../support/testApp";

/** Starts a check whose response arrives 5 s later. */
async function startSlowCheck(app) {
  app.platform.server.setLatency(5000);
  await performAction(() => void app.subscription.refreshEntitlement());
  app.platform.server.setLatency(0);
}

test("signing in restores the account's Premium", async () => {
  const app = await launchSubscribedApp();
  await app.auth.signOut();
  await performAction(() => signInTestAccount(app));
  expect(isPremium(app)).toBe(true);
});

test("Premium returns with the connection after more than 7 days offline", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, 8);
  await setOnline(app, true);
  expect(isPremium(app)).toBe(true);
});

test("the cache is renewed while the app stays in the background", async () => {
  const app = await launchSubscribedApp();
  app.platform.appLifecycle.setForeground(false);
  await skipDays(app, 6);
  app.platform.networkMonitor.setOnline(false);
  await skipDays(app, 6);
  expect(isPremium(app)).toBe(true);
});

test("a purchase made while in the background applies on return", async () => {
  const app = await launchSignedInApp();
  app.platform.appLifecycle.setForeground(false);
  await reportPurchase(app.auth.apiClient, "annual");
  await performAction(() => app.platform.appLifecycle.setForeground(true));
  expect(isPremium(app)).toBe(true);
});

test("a renewal since the last check is found when the cached entitlement expires", async () => {
  const app = await launchSubscribedApp("monthly");
  app.platform.appLifecycle.setForeground(false);
  await skipDays(app, 30.875);
  await reportPurchase(app.auth.apiClient, "monthly");
  await skipDays(app, 0.125);
  expect(isPremium(app)).toBe(true);
});

test("an invalid response keeps the cached entitlement", async () => {
  const app = await launchSubscribedApp();
  app.platform.server.overrideResponse("GET /entitlement", {
    status: 200,
    data: "<html>",
  });
  await skipDays(app, 1);
  expect(isPremium(app)).toBe(true);
});

test("a slow check does not undo a later purchase", async () => {
  const app = await launchSignedInApp();
  await startSlowCheck(app);
  await app.subscription.purchasePlan("annual");
  await advanceSeconds(app, 5);
  expect(isPremium(app)).toBe(true);
});

test("a slow check does not restore Premium after sign-out", async () => {
  const app = await launchSubscribedApp();
  await startSlowCheck(app);
  await app.auth.signOut();
  await advanceSeconds(app, 5);
  expect(isPremium(app)).toBe(false);
});

test("the development switch for Premium needs no account or server, and survives a relaunch", async () => {
  const app = await launchApp();
  app.platform.server.setRunning(false);
  await setPremium(app, true);
  expect(isPremium(await relaunchOffline(app))).toBe(true);
});
