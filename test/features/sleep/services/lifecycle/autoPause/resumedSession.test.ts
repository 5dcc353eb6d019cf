import { buildFeed } from "../../../../../../dev/samples/heartRateFeeds";
import {
  getLatestNight,
  launchAutoPausedApp,
  listStoredNights,
  readLatestNightDetail,
} from "../../../../../support/nightScenarios";
import { advanceMinutes } from "../../../../../support/testApp";

describe("a second detection", () => {
  /** Plays from 22:20:20, with an onset at 22:25:20 and a pause at 22:35:40. */
  async function replaySecondSession(app) {
    await app.player.startPlayback();
    app.platform.heartRateSource.replayFeed(
      buildFeed([
        { durationMin: 5, bpm: 70 },
        { durationMin: 30, bpm: 60 },
      ]),
    );
    await advanceMinutes(app, 16);
  }

  test("keeps one night with the first onset and the latest pause", async () => {
    const app = await launchAutoPausedApp();
    await replaySecondSession(app);
    expect(await listStoredNights(app)).toMatchObject([
      {
        sleepOnsetPositionSec: 600,
        pausedAt: "2027-01-07T22:35:40.000Z",
        pauseReason: "autoSleep",
      },
    ]);
  });

  test("stores each session's own onset with its pause", async () => {
    const app = await launchAutoPausedApp();
    await replaySecondSession(app);
    expect((await readLatestNightDetail(app)).pauses).toMatchObject([
      {
        sleepOnsetAt: "2027-01-07T22:10:00.000Z",
        at: "2027-01-07T22:20:20.000Z",
      },
      {
        sleepOnsetAt: "2027-01-07T22:25:20.000Z",
        at: "2027-01-07T22:35:40.000Z",
      },
    ]);
  });

  test("replaces the onset after a rewind, and opens a new offer", async () => {
    const app = await launchAutoPausedApp();
    await app.night.rewindToOnset(app.nightId);
    await replaySecondSession(app);
    expect(getLatestNight(app)).toMatchObject({
      sleepOnsetPositionSec: 900,
      rewindOfferState: "offered",
    });
  });

  test("does not reopen a dismissed offer", async () => {
    const app = await launchAutoPausedApp();
    await app.night.dismissOffer(app.nightId);
    await replaySecondSession(app);
    expect(getLatestNight(app)).toMatchObject({
      sleepOnsetPositionSec: 600,
      rewindOfferState: "dismissed",
    });
  });
});
