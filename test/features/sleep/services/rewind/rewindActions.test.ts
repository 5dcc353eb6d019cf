import { listPositionHistory } from "../../../../../src/core/database/repositories/positionHistoryRepository";
import { shiftClock } from "../../../../support/deviceEvents";
import { launchDownloadingApp } from "../../../../support/downloads";
import {
  FAULT_MODES,
  injectFaultAtEachWrite,
} from "../../../../support/faultInjection";
import { blockDatabase } from "../../../../support/latency";
import {
  addPastNight,
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchFadingApp,
  launchNightApp,
} from "../../../../support/nightScenarios";
import { addNight } from "../../../../support/storedNights";
import {
  addBook,
  advanceSeconds,
  getToast,
  launchApp,
  relaunchApp,
} from "../../../../support/testApp";

const OFFERED = { positionSec: 5400, offerState: "offered" };
const APPLIED = { positionSec: 3600, offerState: "applied" };
const UNDONE = { positionSec: 5400, offerState: "undone" };

function getRewindState(app) {
  return {
    positionSec: app.player.getPositionSec(),
    offerState: getLatestNight(app).rewindOfferState,
  };
}

const pressUndo = (app) => getToast(app).action.onPress();

describe("with an onset at 3600 s and a pause at 5400 s", () => {
  let app;
  let night;

  beforeEach(async () => {
    app = await launchApp();
    night = await addPastNight(app);
  });

  test("Rewind moves the book to the onset", async () => {
    await app.night.rewindToOnset(night.id);
    expect(getRewindState(app)).toEqual(APPLIED);
  });

  test("Rewind stores the previous position", async () => {
    await app.night.rewindToOnset(night.id);
    expect(getLatestNight(await relaunchApp(app)).rewindPrevPositionSec).toBe(
      5400,
    );
  });

  test("Rewind adds its origin to the position history", async () => {
    await app.night.rewindToOnset(night.id);
    expect(
      await listPositionHistory(app.context.database, night.bookId),
    ).toMatchObject([{ kind: "jumpOrigin", positionSec: 5400 }]);
  });

  test("Rewind does not start playback", async () => {
    await app.night.rewindToOnset(night.id);
    expect(app.player.getPlaybackState().isPlaying).toBe(false);
  });

  test("Undo restores the previous position", async () => {
    await app.night.rewindToOnset(night.id);
    await advanceSeconds(app, 9);
    await pressUndo(app);
    expect(getRewindState(app)).toEqual(UNDONE);
  });

  test("Undo is gone after 10 s", async () => {
    await app.night.rewindToOnset(night.id);
    await advanceSeconds(app, 10);
    expect(getToast(app)).toBeNull();
  });

  test("Undo after a double tap restores the position before the first", async () => {
    await Promise.all([
      app.night.rewindToOnset(night.id),
      app.night.rewindToOnset(night.id),
    ]);
    await pressUndo(app);
    expect(getRewindState(app)).toEqual(UNDONE);
  });

  test("Undo after a second tap during playback restores the position before the first", async () => {
    await app.player.startPlayback();
    await app.night.rewindToOnset(night.id);
    await advanceSeconds(app, 8);
    await app.night.rewindToOnset(night.id);
    await pressUndo(app);
    expect(getRewindState(app)).toEqual(UNDONE);
  });

  test("Undo marks a book that was finished as finished again", async () => {
    await app.player.playBook(night.bookId, 10_799);
    await advanceSeconds(app, 2);
    await app.night.rewindToOnset(night.id);
    await pressUndo(app);
    expect(app.player.getPlaybackState().stopReason).toBe("finished");
  });

  test("Undo does nothing once the book was deleted", async () => {
    await app.night.rewindToOnset(night.id);
    await app.library.deleteBook(night.bookId);
    await pressUndo(app);
    expect(getLatestNight(app).rewindOfferState).toBe("applied");
  });

  test("smart rewind does not apply after Rewind", async () => {
    await app.player.startPlayback();
    await app.player.pausePlayback();
    await shiftClock(app, 2);
    await app.night.rewindToOnset(night.id);
    await app.player.startPlayback();
    expect(getRewindState(app)).toEqual(APPLIED);
  });

  test("Play from here in another book of the night leaves the offer open", async () => {
    const { book } = await addBook(app);
    await app.night.playFromPosition(night.id, {
      bookId: book.id,
      positionSec: 100,
    });
    expect(getRewindState(app)).toEqual({
      positionSec: 100,
      offerState: "offered",
    });
  });

  test("Rewind loads the night's book in place of another", async () => {
    await app.player.playBook((await addBook(app)).book.id);
    await app.night.rewindToOnset(night.id);
    expect(app.player.getLoadedBook().book.id).toBe(night.bookId);
    expect(getLatestNight(app).rewindPrevPositionSec).toBe(5400);
  });

  test("Rewind is refused when the book was deleted", async () => {
    await app.library.deleteBook(night.bookId);
    await expect(app.night.rewindToOnset(night.id)).rejects.toThrow(
      night.bookId,
    );
    expect(getLatestNight(app).rewindOfferState).toBe("offered");
  });

  test("dismissing the offer keeps the position", async () => {
    await app.night.dismissOffer(night.id);
    expect(getRewindState(app)).toEqual({
      positionSec: 5400,
      offerState: "dismissed",
    });
  });

  test("a used offer cannot be dismissed", async () => {
    await app.night.rewindToOnset(night.id);
    await app.night.dismissOffer(night.id);
    expect(getRewindState(app)).toEqual(APPLIED);
  });

  test("Play from here uses the offer and plays from the chosen position", async () => {
    await app.night.playFromPosition(night.id, {
      bookId: night.bookId,
      positionSec: 4000,
    });
    await advanceSeconds(app, 5);
    expect(getRewindState(app)).toEqual({
      positionSec: 4005,
      offerState: "applied",
    });
  });
});

test("a past night can be rewound after its offer expired", async () => {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T22:00");
  await app.night.startNight();
  await app.night.rewindToOnset(app.nightId);
  expect(getRewindState(app)).toEqual({ positionSec: 600, offerState: "none" });
});

test("Rewind during the fade keeps the onset that it goes to", async () => {
  const app = await launchFadingApp();
  await app.night.rewindToOnset(app.nightId);
  expect(getLatestNight(app)).toMatchObject({
    sleepOnsetPositionSec: 600,
    rewindOfferState: "applied",
  });
});

test("Rewind is refused for a night without an onset", async () => {
  const app = await launchNightApp();
  await expect(app.night.rewindToOnset(app.nightId)).rejects.toThrow(
    "no sleep onset",
  );
});

test("Play from here works for a night without an onset", async () => {
  const app = await launchNightApp({ positionSec: 900 });
  await app.night.playFromPosition(app.nightId, {
    bookId: app.book.id,
    positionSec: 100,
  });
  expect(getRewindState(app)).toEqual({ positionSec: 100, offerState: "none" });
});

test.each(FAULT_MODES)(
  "progress and offer agree after an injected %s at any write of Rewind and Undo",
  async (mode) => {
    const writeCount = await injectFaultAtEachWrite(mode, {
      prepareState: addPastNight,
      async runOperation(app, night) {
        await app.night.rewindToOnset(night.id);
        await pressUndo(app);
      },
      verifyState(app) {
        expect([OFFERED, APPLIED, UNDONE]).toContainEqual(getRewindState(app));
      },
    });
    expect(writeCount).toBeGreaterThan(0);
  },
);

test("Undo returns to the same audio after a download changed the timeline", async () => {
  const app = await launchDownloadingApp(
    { measuredDurationsSec: [110], stallingIndexes: [0] },
    { sectionDurationsSec: [100, 400] },
  );
  await app.player.restorePosition(app.bookId, 300);
  await addNight(app, {
    startPositionSec: 100,
    sessions: [{ startMin: 0, onsetMin: 1, pauseMin: 3 }],
  });
  await app.night.rewindToOnset(getLatestNight(app).id);
  await app.finishSection(0);
  await pressUndo(app);
  expect(app.player.getPositionSec()).toBeCloseTo(310, 0);
});

test("a detection while Rewind waits for the database does not leave the night in its fade", async () => {
  const app = await launchAutoPausedApp();
  await app.player.startPlayback();
  await advanceSeconds(app, 599);
  const unblockDatabase = blockDatabase(app);
  void app.night.rewindToOnset(app.nightId);
  await advanceSeconds(app, 2);
  await unblockDatabase();
  expect(getLatestNight(app)).toMatchObject({
    state: "listening",
    rewindOfferState: "applied",
  });
});
