import {
  updateSettings,
  userSettingsAtom,
} from "../../../../src/atoms/settingsAtoms";
import type { WatchCommand } from "../../../../src/core/watch/messages";
import {
  getLatestNight,
  launchAutoPausedApp,
  launchBedtimeApp,
  launchFadingApp,
  launchNightApp,
} from "../../../support/nightScenarios";
import {
  advanceMinutes,
  advanceSeconds,
  launchApp,
  launchPlayingApp,
  performAction,
  type TestApp,
} from "../../../support/testApp";

function sendCommands({ platform }: TestApp, ...commands: WatchCommand[]) {
  return performAction(() =>
    commands.forEach(platform.watchConnection.sendCommand),
  );
}

function getDisplay({ platform }: TestApp) {
  return platform.watchConnection.getDisplay();
}

describe("display", () => {
  test("a fresh install has no book, no timer and a locked night", async () => {
    expect(getDisplay(await launchApp())).toEqual({
      playback: null,
      night: "locked",
      timerRemainingMin: null,
    });
  });

  test("follows the chapter in the background", async () => {
    const app = await launchPlayingApp();
    await app.player.seekToPosition(app.chapters[1].startSec - 2);
    app.platform.appLifecycle.setForeground(false);

    await advanceSeconds(app, 5);

    expect(getDisplay(app)?.playback).toMatchObject({
      bookTitle: app.book.title,
      chapterTitle: app.chapters[1].title,
      isPlaying: true,
    });
  });

  test("asks for attention when the book has finished", async () => {
    const app = await launchPlayingApp();
    await app.player.seekToPosition(app.book.durationSec - 2);

    await advanceSeconds(app, 5);

    expect(getDisplay(app)?.playback?.needsAttention).toBe(true);
  });
});

describe("a free user's controls", () => {
  test.each([
    [{ type: "play" }, "play"],
    [{ type: "pause" }, "pause"],
    [{ type: "skipBackward" }, "skip"],
    [{ type: "skipForward" }, "skip"],
    [{ type: "changeVolume", stepCount: 1 }, "volume"],
  ] as const)("%j has the origin watch", async (command, type) => {
    const app = await launchPlayingApp();
    const onCommand = jest.fn();
    app.player.addListener("command", onCommand);

    await sendCommands(app, command);

    expect(onCommand.mock.calls).toEqual([[{ type, origin: "watch" }]]);
  });

  test("a second Pause does not resume", async () => {
    const app = await launchPlayingApp();

    await sendCommands(app, { type: "pause" }, { type: "pause" });

    expect(getDisplay(app)?.playback?.isPlaying).toBe(false);
  });

  test.each([
    ["skipBackward", 85],
    ["skipForward", 115],
  ] as const)("%s uses the skip length", async (type, expectedSec) => {
    const app = await launchPlayingApp({ positionSec: 100 });
    await updateSettings(app.context, { skipSec: 15 });

    await sendCommands(app, { type });

    expect(app.player.getPositionSec()).toBe(expectedSec);
  });

  test("volume steps in quick succession all count", async () => {
    const app = await launchPlayingApp();
    const step = { type: "changeVolume", stepCount: -1 } as const;

    await sendCommands(app, step, step, step);

    expect(app.context.store.get(userSettingsAtom).volumeDb).toBe(-6);
    expect(getDisplay(app)?.playback?.volumePercent).toBe(70);
  });

  test("a timer counts down on the display", async () => {
    const app = await launchPlayingApp();

    await sendCommands(app, { type: "startTimer", minutes: 15 });
    await advanceMinutes(app, 2);

    expect(getDisplay(app)?.timerRemainingMin).toBe(13);
  });

  test("a chapter timer can be started", async () => {
    const app = await launchPlayingApp();

    await sendCommands(app, { type: "startChapterTimer" });
    expect(app.timer.getTimer()?.selection.mode).toBe("endOfChapter");
  });

  test("a timer can be canceled", async () => {
    const app = await launchPlayingApp();
    await app.timer.startTimer({ mode: "endOfChapter" });

    await sendCommands(app, { type: "cancelTimer" });

    expect(app.timer.getTimer()).toBeNull();
  });

  test("Start night is refused", async () => {
    const app = await launchPlayingApp();

    await sendCommands(app, { type: "startNight" });

    expect(getDisplay(app)?.night).toBe("locked");
  });
});

describe("nights", () => {
  test("Start night starts the night and the book", async () => {
    const app = await launchBedtimeApp();

    await sendCommands(app, { type: "startNight" });

    expect(getDisplay(app)).toMatchObject({
      night: "on",
      playback: { isPlaying: true },
    });
  });

  test("End night stops the measurement", async () => {
    const app = await launchNightApp();

    await sendCommands(app, { type: "endNight" });

    expect(getDisplay(app)?.night).toBe("off");
    expect(app.platform.heartRateSource.isMeasuring()).toBe(false);
  });

  test("turning the crown during the fade cancels the detection", async () => {
    const app = await launchFadingApp();

    await sendCommands(app, { type: "changeVolume", stepCount: 1 });

    expect(getLatestNight(app)?.sleepOnsetAt).toBeNull();
  });

  test("Play resumes an auto-paused night", async () => {
    const app = await launchAutoPausedApp();
    expect(getDisplay(app)?.night).toBe("paused");

    await sendCommands(app, { type: "play" });

    expect(getDisplay(app)?.night).toBe("on");
  });
});
