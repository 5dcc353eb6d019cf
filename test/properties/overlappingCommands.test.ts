import assert from "node:assert";

import fc from "fast-check";

import { BLUETOOTH_ROUTE } from "../../dev/fakes/fakeAudioSession";
import { setPremium } from "../../dev/samples/premium";
import { findChapterAt } from "../../src/core/chapters";
import { findNight } from "../../src/core/database/repositories/nightRepository";
import { findProgress } from "../../src/core/database/repositories/progressRepository";
import { isTemporaryStop } from "../../src/features/player/services/stopReasons";
import { deferPlatformCalls } from "../support/latency";
import { addPastNight, getLatestNight } from "../support/nightScenarios";
import { addBook, getToast, launchApp } from "../support/testApp";
import { createTestPlatform, flushPromises } from "../support/testPlatform";
import {
  expectNoLoggedFailure,
  RUN_PARAMETERS,
  TIMEOUT_MS,
} from "./sequenceChecks";

const PLAYING_ACTIONS = {
  startPlayback: ({ player }) => player.startPlayback(),
  playOtherBook: ({ player, otherBookId }) => player.playBook(otherBookId),
  startNight: ({ night }) => night.startNight(),
  playFromPosition: ({ night, pastNight: { id, bookId } }) =>
    night.playFromPosition(id, { bookId, positionSec: 7199 }),
};

const STOPPING_ACTIONS = {
  pausePlayback: ({ player }) => player.pausePlayback(),
  loseRoute({ platform: { audioSession } }) {
    audioSession.selectRoute(BLUETOOTH_ROUTE);
    audioSession.endCall(false);
    audioSession.disconnectRoute();
  },
};

const ACTIONS = {
  ...PLAYING_ACTIONS,
  ...STOPPING_ACTIONS,
  seekToFileEnd: ({ player }) => player.seekToPosition(3599),
  seekToBookEnd: ({ player }) => player.seekToPosition(10_799),
  skipForward: ({ player }) => player.skipBySeconds(30),
  setSpeed: ({ player }) => player.setSpeed(2),
  startChapterTimer: ({ timer }) => timer.startTimer({ mode: "endOfChapter" }),
  beginCall: ({ platform }) => platform.audioSession.beginCall(),
  endCall: ({ platform }) => platform.audioSession.endCall(),
  endNight: ({ night }) => night.endNight(),
  rewindToOnset: ({ night, pastNight }) => night.rewindToOnset(pastNight.id),
  pressUndo: (app) => getToast(app)?.action?.onPress(),
  deleteLatestNight: (app) =>
    app.night.deleteNight(getLatestNight(app)?.id ?? ""),
  renameBook: ({ library, pastNight }) =>
    library.renameBook(pastNight.bookId, "Renamed"),
  finishOtherBook: ({ library, otherBookId }) =>
    library.setBookFinished(otherBookId, true),
  deleteOtherBook: ({ library, otherBookId }) =>
    library.deleteBook(otherBookId),
};

/** No step waits for its action. It then completes `callIndexes` of the pending platform calls. */
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  callIndexes: fc.array(fc.nat(3), { maxLength: 40, size: "max" }),
  elapsedMs: fc.constantFrom(0, 1000),
});

async function verifySettledPlayer({ context, platform, player }) {
  const loadedBook = player.getLoadedBook();
  const positionSec = player.getPositionSec();
  const { isPlaying } = player.getPlaybackState();

  expect(platform.audioEngine.isPlaying()).toBe(isPlaying);
  if (isPlaying) {
    const { filePath, startSec } = findChapterAt(
      loadedBook.chapters,
      positionSec,
    );
    expect(platform.audioEngine.getOpenFile()).toMatchObject({
      path: filePath,
      positionSec: positionSec - startSec,
    });
  } else if (loadedBook) {
    const progress = await findProgress(context.database, loadedBook.book.id);
    expect(progress?.positionSec ?? 0).toBe(positionSec);
  }
}

async function verifySettledNight(app) {
  const night = getLatestNight(app);
  const { isPlaying, stopReason } = app.player.getPlaybackState();
  if (!night) {
    return;
  }
  expect(await findNight(app.context.database, night.id)).toEqual(night);
  if (night.state !== "ended" && !isTemporaryStop(stopReason)) {
    expect(night.state).toBe(isPlaying ? "listening" : "paused");
  }
}

async function runSequence(steps) {
  let hasLatency = false;
  let isPlayRequested = false;
  const platform = createTestPlatform();
  const pendingCalls = deferPlatformCalls(platform, () => hasLatency);
  const app = await launchApp(platform);
  await setPremium(app, true);
  const otherBookId = (await addBook(app)).book.id;
  const pastNight = await addPastNight(app);

  async function completeCall(index) {
    pendingCalls.splice(index % pendingCalls.length, 1)[0]?.();
    await flushPromises();
    assert(
      isPlayRequested || !platform.audioEngine.isPlaying(),
      "Audio started without a Play",
    );
  }

  hasLatency = true;
  for (const { actionName, callIndexes, elapsedMs } of steps) {
    isPlayRequested ||= actionName in PLAYING_ACTIONS;
    isPlayRequested &&= !(actionName in STOPPING_ACTIONS);
    // An action may be refused, as for a book that an earlier one deleted.
    Promise.resolve(
      ACTIONS[actionName]({ ...app, otherBookId, pastNight }),
    ).catch(() => undefined);
    for (const index of callIndexes) {
      await completeCall(index);
    }
    await platform.clock.advanceTime(elapsedMs);
  }
  hasLatency = false;
  while (pendingCalls.length > 0) {
    await completeCall(0);
  }

  await verifySettledPlayer(app);
  await verifySettledNight(app);
  expectNoLoggedFailure(app);
  platform.database.closeConnection();
}

test(
  "commands that overlap on a slow phone leave the audio, the state and the database in agreement",
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 20, size: "max" }),
        runSequence,
      ),
      RUN_PARAMETERS,
    ),
  TIMEOUT_MS,
);
