import { expireTokens } from "../../../../dev/developmentApi";
import { signInTestAccount } from "../../../../dev/samples/testLogin";
import { findValue } from "../../../../src/core/database/repositories/keyValueRepository";
import {
  isPremium,
  launchSignedInApp,
  launchSubscribedApp,
  relaunchOffline,
  skipDays,
} from "../../../support/accountScenarios";
import { performAction, relaunchApp } from "../../../support/testApp";

test("the cached entitlement is trusted offline until 7 days after its check", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, 6.999);
  expect(isPremium(app)).toBe(true);
});

test("the cached entitlement ends 7 days after its check", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, 7);
  expect(isPremium(app)).toBe(false);
});

test("the cached entitlement ends at expiresAt when that comes first", async () => {
  const app = await launchSubscribedApp("monthly");
  await skipDays(app, 30);
  app.platform.networkMonitor.setOnline(false);
  expect(isPremium(app)).toBe(true);

  await skipDays(app, 1);
  expect(isPremium(app)).toBe(false);
});

test("a phone clock far ahead of the server's does not end Premium", async () => {
  const app = await launchSignedInApp();
  app.platform.server.overrideResponse("GET /entitlement", {
    status: 200,
    data: {
      premium: true,
      plan: "annual",
      expiresAt: "2027-12-01T00:00:00Z",
      checkedAt: "2026-12-01T00:00:00.123456Z",
    },
  });
  await app.subscription.refreshEntitlement();
  expect(isPremium(app)).toBe(true);
});

test("sign-out clears the cached entitlement", async () => {
  const app = await launchSubscribedApp();
  await performAction(() => app.auth.signOut());
  expect(isPremium(app)).toBe(false);
  expect(await findValue(app.context.database, "entitlement")).toBeNull();
});

test("a 401 keeps the cached entitlement", async () => {
  const app = await launchSubscribedApp();
  await performAction(() => expireTokens(app.auth.apiClient));
  expect(isPremium(await relaunchApp(app))).toBe(true);
});

test("another account does not inherit the entitlement of an expired session", async () => {
  const app = await launchSubscribedApp();
  await performAction(() => expireTokens(app.auth.apiClient));
  app.platform.server.overrideResponse("GET /entitlement", {
    status: 502,
    data: "",
  });
  await performAction(() => signInTestAccount(app, "other@example.com"));
  expect(isPremium(app)).toBe(false);
});

test("a database restored without its keychain grants no Premium", async () => {
  const app = await relaunchApp(await launchSubscribedApp(), {
    secrets: new Map(),
  });
  expect(isPremium(app)).toBe(false);
});

test("a purchase succeeds when the cache cannot be written", async () => {
  const app = await launchSignedInApp();
  jest
    .spyOn(app.context.database, "executeSql")
    .mockRejectedValue(new Error("Disk full"));
  await app.subscription.purchasePlan("annual");
  expect(isPremium(app)).toBe(true);
});

test("setting the clock back by weeks does not extend the cached entitlement", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, -30);
  expect(isPremium(app)).toBe(false);
});

test("correcting the clock by some hours keeps the cached entitlement", async () => {
  const app = await relaunchOffline(await launchSubscribedApp());
  await skipDays(app, -0.5);
  expect(isPremium(app)).toBe(true);
});

test("an online phone keeps Premium when its clock is set back", async () => {
  const app = await launchSubscribedApp();
  await skipDays(app, -30);
  expect(isPremium(app)).toBe(true);
});
