import {
  launchNightApp,
  readLatestNightDetail,
} from "../../../../support/nightScenarios";
import { advanceMinutes, performAction } from "../../../../support/testApp";

/** Makes each transaction fail after its statements have run, as a full disk does. */
function failCommits({ context: { database } }) {
  const { runTransaction } = database;
  return jest.spyOn(database, "runTransaction").mockImplementation((task) =>
    runTransaction(async (transaction) => {
      await task(transaction);
      throw new Error("SQLITE_FULL");
    }),
  );
}

test("playing with a night active makes at most 15 commits a minute", async () => {
  const app = await launchNightApp();
  app.platform.onCommit.mockClear();
  await advanceMinutes(app, 10);
  expect(app.platform.onCommit.mock.calls.length).toBeLessThanOrEqual(150);
});

test("a failing database does not prevent the auto-pause", async () => {
  const app = await launchNightApp();
  failCommits(app);
  await advanceMinutes(app, 21);
  expect(app.player.getPlaybackState().stopReason).toBe("autoSleep");
});

test("writes that failed are stored once the database works again", async () => {
  const app = await launchNightApp();
  const commitSpy = failCommits(app);
  await advanceMinutes(app, 21);
  commitSpy.mockRestore();
  await advanceMinutes(app, 1);

  const { night, pauses, heartRateMeans } = await readLatestNightDetail(app);
  expect(night).toMatchObject({
    state: "paused",
    sleepOnsetPositionSec: 600,
    listenedSec: 1220,
  });
  expect(pauses).toHaveLength(1);
  expect(heartRateMeans[0].at).toBe(night.startedAt);
});

test("the pause is committed before the output is suspended", async () => {
  const app = await launchNightApp();
  const { audioEngine, database } = app.platform;
  const committedStates = [];
  jest.spyOn(audioEngine, "suspendOutput").mockImplementation(async () => {
    if (!database.isInTransaction()) {
      committedStates.push(...database.selectRows("SELECT state FROM nights"));
    }
  });
  await performAction(() => app.player.pausePlayback());
  expect(committedStates).toEqual([{ state: "paused" }]);
});
