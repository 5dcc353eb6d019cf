import {
  expirePremium,
  expireTokens,
  reportPurchase,
} from "../../../../dev/developmentApi";
import {
  isPremium,
  launchSignedInApp,
  launchSubscribedApp,
  skipDays,
} from "../../../support/accountScenarios";
import {
  advanceMinutes,
  advanceSeconds,
  performAction,
} from "../../../support/testApp";

test("a purchase on another device turns Premium on at once", async () => {
  const app = await launchSignedInApp();
  await performAction(() => reportPurchase(app.auth.apiClient, "monthly"));
  expect(isPremium(app)).toBe(true);
});

test("a revocation on the server turns Premium off at once", async () => {
  const app = await launchSubscribedApp();
  await performAction(() => expirePremium(app.auth.apiClient));
  expect(isPremium(app)).toBe(false);
});

test.each([
  [
    "in the background",
    (app) => app.platform.appLifecycle.setForeground(false),
  ],
  ["offline", (app) => app.platform.networkMonitor.setOnline(false)],
  ["signed out", (app) => app.auth.signOut()],
])(
  "the socket stays closed while the app is %s",
  async (_name, changeState) => {
    const app = await launchSignedInApp();
    await changeState(app);
    await advanceSeconds(app, 5);
    expect(app.platform.server.getSocketCount()).toBe(0);
  },
);

test("a change that was missed while disconnected arrives on reconnection", async () => {
  const app = await launchSignedInApp();
  app.platform.server.dropSockets();
  await reportPurchase(app.auth.apiClient, "annual");
  await advanceSeconds(app, 2);
  expect(isPremium(app)).toBe(true);
});

test("reconnection backs off while the server is down", async () => {
  const app = await launchSignedInApp();
  const openSocket = jest.spyOn(app.platform.server, "openSocket");
  app.platform.server.setRunning(false);
  app.platform.server.dropSockets();
  await advanceSeconds(app, 30);
  // Delays of at most 2, 4, 8 and 16 s fit; a fifth attempt is at least 31 s after the drop.
  expect(openSocket).toHaveBeenCalledTimes(4);
});

test("a refused token is not used to reconnect", async () => {
  const app = await launchSignedInApp();
  const openSocket = jest.spyOn(app.platform.server, "openSocket");
  await expireTokens(app.auth.apiClient);
  await advanceMinutes(app, 2);
  expect(openSocket).not.toHaveBeenCalled();
});

test("the socket reconnects when the clock is set back during its backoff", async () => {
  const app = await launchSignedInApp();
  app.platform.server.dropSockets();
  await skipDays(app, -1);
  expect(app.platform.server.getSocketCount()).toBe(1);
});
