import { expireTokens } from "../../../../dev/developmentApi";
import { signInTestAccount } from "../../../../dev/samples/testLogin";
import {
  isPremium,
  isSignedIn,
  launchSignedInApp,
  launchSubscribedApp,
  relaunchOffline,
} from "../../../support/accountScenarios";
import {
  advanceSeconds,
  launchApp,
  launchPlayingApp,
  performAction,
  relaunchApp,
} from "../../../support/testApp";
import { createTestPlatform } from "../../../support/testPlatform";

const SESSION_ENDINGS = [
  ["a 401", (app) => expireTokens(app.auth.apiClient)],
  ["sign-out", (app) => app.auth.signOut()],
  ["account deletion", (app) => app.auth.deleteAccount()],
];

function countServerTokens(app) {
  return app.platform.captureDeviceState().serverState.emailsByToken.size;
}

test("a signed-out app sends no request", async () => {
  const app = await launchPlayingApp();
  expect(app.platform.server.requests).toEqual([]);
});

test("the session is restored from the keychain without a connection", async () => {
  const app = await relaunchOffline(await launchSignedInApp());
  expect(isSignedIn(app)).toBe(true);
});

test("the token is not stored in the database", async () => {
  const app = await launchSignedInApp();
  const content = Buffer.from(app.platform.database.exportContent());
  expect(content.includes(app.auth.getToken())).toBe(false);
});

test("an unreadable keychain starts the app signed out", async () => {
  const platform = createTestPlatform();
  jest
    .spyOn(platform.secureStorage, "getSecret")
    .mockRejectedValue(new Error("Locked"));
  expect(isSignedIn(await launchApp(platform))).toBe(false);
});

test("a session that the keychain cannot store fails the sign-in", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.platform.secureStorage, "setSecret")
    .mockRejectedValue(new Error("Locked"));
  await expect(signInTestAccount(app)).rejects.toThrow("Locked");
  expect(isSignedIn(app)).toBe(false);
});

describe.each(SESSION_ENDINGS)("%s", (_name, endSession) => {
  async function endSessionWhilePlaying() {
    const app = await launchPlayingApp();
    await performAction(() => signInTestAccount(app));
    await performAction(() => endSession(app));
    return app;
  }

  test("clears the token, also for the next launch", async () => {
    const app = await endSessionWhilePlaying();
    expect(isSignedIn(app)).toBe(false);
    expect(isSignedIn(await relaunchOffline(app))).toBe(false);
  });

  test("does not stop playback", async () => {
    const app = await endSessionWhilePlaying();
    expect(app.platform.audioEngine.isPlaying()).toBe(true);
  });

  test("keeps the books and their files", async () => {
    const { platform, book, chapters } = await endSessionWhilePlaying();
    expect(platform.database.selectRows("SELECT id FROM books")).toEqual([
      { id: book.id },
    ]);
    expect(platform.fileSystem.listAllPaths()).toContain(chapters[0].filePath);
  });
});

test("sign-out revokes the token on the server", async () => {
  const app = await launchSignedInApp();
  await performAction(() => app.auth.signOut());
  expect(countServerTokens(app)).toBe(0);
});

test("sign-out works offline", async () => {
  const app = await launchSignedInApp();
  app.platform.networkMonitor.setOnline(false);
  await app.auth.signOut();
  expect(isSignedIn(await relaunchApp(app))).toBe(false);
});

test("account deletion leaves nothing in the keychain", async () => {
  const app = await launchSignedInApp();
  await performAction(() => app.auth.deleteAccount());
  expect(app.platform.captureDeviceState().secrets.size).toBe(0);
});

test("a failed account deletion keeps the session", async () => {
  const app = await launchSignedInApp();
  app.platform.server.setRunning(false);
  await expect(app.auth.deleteAccount()).rejects.toMatchObject({
    code: "unreachable",
  });
  expect(isSignedIn(app)).toBe(true);
});

test("a late 401 for an earlier token keeps the new session", async () => {
  const app = await launchSignedInApp();
  const earlierToken = app.auth.getToken();
  await signInTestAccount(app);
  app.auth.invalidateToken(earlierToken);
  expect(isSignedIn(app)).toBe(true);
});

test("a 401 during sign-out does not write the address back to the keychain", async () => {
  const app = await launchSignedInApp();
  const token = app.auth.getToken();
  await performAction(() =>
    Promise.all([app.auth.signOut(), app.auth.invalidateToken(token)]),
  );
  expect(app.platform.captureDeviceState().secrets.size).toBe(0);
});

test("a slow account deletion does not sign out the next account", async () => {
  const app = await launchSignedInApp();
  app.platform.server.setLatency(10_000);
  const deletion = app.auth.deleteAccount();
  await performAction(() => app.auth.signOut());
  app.platform.server.setLatency(0);
  await signInTestAccount(app, "other@example.com");

  await advanceSeconds(app, 10);
  await deletion;

  expect(isSignedIn(app)).toBe(true);
});

describe("a keychain that was unreadable at launch", () => {
  async function returnToForeground() {
    const { platform: previousPlatform } = await launchSubscribedApp();
    const platform = createTestPlatform(previousPlatform.captureDeviceState());
    platform.networkMonitor.setOnline(false);
    platform.appLifecycle.setForeground(false);
    jest
      .spyOn(platform.secureStorage, "getSecret")
      .mockRejectedValueOnce(new Error("Locked"));
    const app = await launchApp(platform);
    await performAction(() => platform.appLifecycle.setForeground(true));
    return app;
  }

  test("gives its session on the return to the foreground", async () => {
    expect(isSignedIn(await returnToForeground())).toBe(true);
  });

  test("does not erase the cached entitlement", async () => {
    expect(isPremium(await returnToForeground())).toBe(true);
  });
});
