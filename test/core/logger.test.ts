import { signInTestAccount, TEST_EMAIL } from "../../dev/samples/testLogin";
import {
  listLogEntries,
  MAX_LOG_ENTRY_COUNT,
} from "../../src/core/database/repositories/logRepository";
import { setDiagnosticsEnabled } from "../../src/features/settings/services/diagnostics";
import { launchNightApp } from "../support/nightScenarios";
import {
  advanceMinutes,
  launchApp,
  relaunchApp,
  type TestApp,
} from "../support/testApp";

function readLog({ context }: TestApp) {
  return listLogEntries(context.database);
}

async function recordSignedInNight() {
  const app = await launchNightApp();
  await signInTestAccount(app);
  await app.subscription.purchasePlan("annual");
  await advanceMinutes(app, 21);
  return app;
}

test("an event is stored with its time", async () => {
  const app = await launchApp();
  app.context.logger.logEvent("playback.stopped", "timer");
  expect(await readLog(app)).toEqual([
    {
      at: "2027-01-07T22:00:00.000Z",
      event: "playback.stopped",
      detail: "timer",
    },
  ]);
});

test("only the newest entries are kept", async () => {
  const app = await launchApp();
  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) {
    app.context.logger.logEvent(`event.${index}`);
  }
  const entries = await readLog(app);
  expect(entries).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(entries.at(-1).event).toBe("event.1");
});

test.each([
  [
    Object.assign(new Error("No such file: Persuasion.mp3"), {
      code: "ENOENT",
    }),
    "Error ENOENT",
  ],
  [new TypeError("listener@example.com"), "TypeError"],
  ["Persuasion", "string"],
])(
  "the error %s is logged without its message",
  async (error, expectedDetail) => {
    const app = await launchApp();
    app.context.logger.logError("action.failed", error);
    expect(await readLog(app)).toMatchObject([{ detail: expectedDetail }]);
  },
);

test("a night's log holds no title, address or heart rate", async () => {
  const app = await recordSignedInNight();
  const text = (await readLog(app))
    .map(({ event, detail }) => `${event} ${detail}`)
    .join();
  expect(text).toContain("sleep.detected");
  expect(text).not.toMatch(new RegExp(`${app.book.title}|${TEST_EMAIL}|\\d`));
});

test("a night sends neither the log nor heart rate to the server", async () => {
  const { platform } = await recordSignedInNight();
  const sentFields = platform.server.requests.flatMap(({ body, query }) =>
    Object.keys({ ...body, ...query }),
  );
  expect(new Set(sentFields)).toEqual(new Set(["email", "code", "plan"]));
});

test("opting out erases the log, with an entry written at that moment", async () => {
  const app = await launchApp();
  app.context.logger.logEvent("playback.started");
  const optOut = setDiagnosticsEnabled(app.context, false);
  app.context.logger.logEvent("playback.stopped");
  await optOut;
  expect(await readLog(app)).toEqual([]);
});

test("opting out stops the log, also after a relaunch", async () => {
  const firstApp = await launchApp();
  await setDiagnosticsEnabled(firstApp.context, false);
  const app = await relaunchApp(firstApp);
  app.context.logger.logEvent("playback.started");
  expect(await readLog(app)).toEqual([]);
});

test("a failed log write does not affect later ones", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.context.database, "runTransaction")
    .mockRejectedValueOnce(new Error("Disk full"));
  app.context.logger.logEvent("playback.started");
  app.context.logger.logEvent("playback.stopped");
  expect(await readLog(app)).toMatchObject([{ event: "playback.stopped" }]);
});
