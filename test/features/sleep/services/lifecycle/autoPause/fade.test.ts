import { BLUETOOTH_ROUTE } from "../../../../../../dev/fakes/fakeAudioSession";
import { addBookmark } from "../../../../../../src/features/player/services/bookmarking";
import { suspendProcess } from "../../../../../support/deviceEvents";
import {
  getLatestNight,
  jumpToTime,
  launchFadingApp,
  listStoredNights,
} from "../../../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../../../support/testApp";

test("fades over 20 s", async () => {
  const app = await launchFadingApp();
  expect(getLatestNight(app).state).toBe("asleepDetected");
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.75);
});

test.each([
  ["Play", (app) => app.player.startPlayback("remote")],
  ["a skip", (app) => app.player.skipBySeconds(-30, "watch")],
  ["a seek", (app) => app.player.seekToPosition(100)],
  ["a speed change", (app) => app.player.setSpeed(1.5)],
  ["a volume change", (app) => app.player.setVolume(0)],
  ["setting a timer", (app) => app.timer.startTimer({ mode: "endOfChapter" })],
  ["a bookmark", (app) => addBookmark(app.context, app.book.id, 1205)],
  ["ending the night", (app) => app.night.endNight()],
])(
  "%s during the fade cancels the detection and restores the volume",
  async (_command, sendCommand) => {
    const app = await launchFadingApp();
    await sendCommand(app);
    await advanceMinutes(app, 2);

    expect(app.platform.audioEngine.isPlaying()).toBe(true);
    expect(app.platform.audioEngine.getGain()).toBe(1);
    expect(await listStoredNights(app)).toMatchObject([
      { sleepOnsetAt: null, rewindOfferState: "none" },
    ]);
  },
);

test.each([
  ["user", (app) => app.player.pausePlayback()],
  ["speakerLost", (app) => app.platform.audioSession.disconnectRoute()],
])(
  "a %s pause during the fade keeps the onset and its offer",
  async (pauseReason, stopPlayback) => {
    const app = await launchFadingApp();
    app.platform.audioSession.selectRoute(BLUETOOTH_ROUTE);
    await stopPlayback(app);
    await app.player.startPlayback();
    expect(getLatestNight(app)).toMatchObject({
      pauseReason,
      sleepOnsetPositionSec: 600,
      rewindOfferState: "offered",
    });
  },
);

test("a fade that a call interrupted starts again after it", async () => {
  const app = await launchFadingApp();
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 30);
  app.platform.audioSession.endCall();
  await advanceSeconds(app, 20);
  expect(getLatestNight(app)).toMatchObject({
    pauseReason: "autoSleep",
    sleepOnsetPositionSec: 600,
  });
});

describe("after an interruption of the fade that never ends", () => {
  const OPEN_OFFER = {
    sleepOnsetPositionSec: 600,
    rewindOfferState: "offered",
  };
  let app;

  beforeEach(async () => {
    app = await launchFadingApp();
    app.platform.audioSession.emitEvent("interruptionBegan");
  });

  test("the end of the night keeps the offer", async () => {
    await jumpToTime(app, "2027-01-08T08:00");
    expect(getLatestNight(app)).toMatchObject({
      ...OPEN_OFFER,
      state: "ended",
    });
  });

  test("a Play that wakes the process hours later keeps the offer", async () => {
    suspendProcess(app, 4);
    await app.player.startPlayback("remote");
    expect(getLatestNight(app)).toMatchObject({
      ...OPEN_OFFER,
      state: "listening",
    });
  });
});

test.each([
  ["is renamed", 0, (app) => app.library.renameBook(app.book.id, "Renamed")],
  ["ends", 9590, () => undefined],
])(
  "a book that %s during the fade keeps its offer",
  async (_event, positionSec, changeBook) => {
    const app = await launchFadingApp({ positionSec });
    await changeBook(app);
    await advanceSeconds(app, 15);
    expect(getLatestNight(app)).toMatchObject({
      state: "paused",
      sleepOnsetPositionSec: positionSec + 600,
      rewindOfferState: "offered",
    });
  },
);
