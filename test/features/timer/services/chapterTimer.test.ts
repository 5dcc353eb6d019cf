import { findProgress } from "../../../../src/core/database/repositories/progressRepository";
import {
  advanceMinutes,
  advanceSeconds,
  launchPlayingApp,
} from "../../../support/testApp";
import { getStopReason } from "./timerScenarios";

async function launchWithChapterTimer(options = {}) {
  const app = await launchPlayingApp({
    chapterDurationsSec: [60, 60, 3600],
    ...options,
  });
  await app.timer.startTimer({ mode: "endOfChapter" });
  return app;
}

test.each([0.5, 1, 3])(
  "fades over the chapter's last 10 s at speed %p",
  async (speed) => {
    const app = await launchWithChapterTimer();
    await app.player.setSpeed(speed);
    await advanceSeconds(app, 60 / speed - 10);
    expect(app.platform.audioEngine.getGain()).toBe(1);
    await advanceSeconds(app, 5);
    expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.5);
    await advanceSeconds(app, 5);
    expect(getStopReason(app)).toBe("timer");
  },
);

test.each([true, false])(
  "saves the next chapter's start when isSingleFile is %p",
  async (isSingleFile) => {
    const app = await launchWithChapterTimer({
      isSingleFile,
      chapterDurationsSec: [60.37, 600],
    });
    await app.player.setSpeed(1.7);
    await advanceMinutes(app, 2);
    expect(await findProgress(app.context.database, app.book.id)).toMatchObject(
      {
        chapterId: app.chapters[1].id,
        positionSec: app.chapters[1].startSec,
      },
    );
  },
);

test("stops at the boundary when the fade ends just before the audio reaches it", async () => {
  const app = await launchWithChapterTimer();
  const { clock } = app.platform;
  await advanceSeconds(app, 59);
  clock.setTime(clock.getTimeMs() + 1000);
  expect(app.player.getPositionSec()).toBe(60);
});

test("follows a seek to another chapter", async () => {
  const app = await launchWithChapterTimer();
  await app.player.seekToPosition(70);
  await advanceMinutes(app, 2);
  expect(app.player.getPositionSec()).toBe(120);
});

test("a seek out of the fade restores the volume", async () => {
  const app = await launchWithChapterTimer();
  await advanceSeconds(app, 55);
  await app.player.seekToPosition(0);
  await advanceSeconds(app, 20);
  expect(app.platform.audioEngine.getGain()).toBe(1);
});

test("stops at the boundary after a pause during the fade", async () => {
  const app = await launchWithChapterTimer();
  await advanceSeconds(app, 55);
  await app.player.pausePlayback();
  await app.player.startPlayback();
  await advanceSeconds(app, 30);
  expect(app.player.getPositionSec()).toBe(60);
});

test("a skip during the fade plays on past the boundary for 10 minutes", async () => {
  const app = await launchWithChapterTimer();
  await advanceSeconds(app, 55);
  await app.player.skipBySeconds(-30);
  await advanceMinutes(app, 10);
  expect(getStopReason(app)).toBeNull();
  await advanceSeconds(app, 15);
  expect(getStopReason(app)).toBe("timer");
});

test("canceling plays on into the next chapter", async () => {
  const app = await launchWithChapterTimer();
  app.timer.cancelTimer();
  await advanceSeconds(app, 70);
  expect(getStopReason(app)).toBeNull();
});

test("in the last chapter it ends with the book", async () => {
  const app = await launchWithChapterTimer({ chapterDurationsSec: [60] });
  await advanceSeconds(app, 70);
  expect(getStopReason(app)).toBe("finished");
  expect(app.timer.getTimer()).toBeNull();
});

test("a reload of the book during the fade does not raise the volume", async () => {
  const app = await launchPlayingApp({ positionSec: 3580 });
  await app.timer.startTimer({ mode: "endOfChapter" });
  await advanceSeconds(app, 15);
  await app.player.reloadBook(app.book.id);
  expect(app.platform.audioEngine.getGain()).toBeCloseTo(0.5);
});
