import { findPositionAt } from "../../../../../src/features/sleep/services/listeningSegments";
import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchBedtimeApp,
  launchNightApp,
  readLatestNightDetail,
} from "../../../../support/nightScenarios";
import {
  addBook,
  advanceMinutes,
  advanceSeconds,
} from "../../../../support/testApp";

async function findStoredPositionSec(app, time) {
  const { segments } = await readLatestNightDetail(app);
  return findPositionAt(segments, Date.parse(`2027-01-07T${time}Z`))
    .positionSec;
}

test("the onset position is exact across a seek, a speed change and a call", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 2);
  await app.player.seekToPosition(3000);
  await advanceMinutes(app, 2);
  await app.player.setSpeed(2);
  await advanceMinutes(app, 8);
  app.platform.audioSession.beginCall();
  await advanceSeconds(app, 30);
  app.platform.audioSession.endCall();
  await advanceMinutes(app, 9);
  expect(getLatestNight(app).sleepOnsetPositionSec).toBe(3000 + 120 + 2 * 360);
});

test("records from Start night when the book is already playing", async () => {
  const app = await launchBedtimeApp();
  await app.player.startPlayback();
  await advanceMinutes(app, 1);
  await app.night.startNight();
  await advanceMinutes(app, 21);
  expect(getLatestNight(app).sleepOnsetPositionSec).toBe(660);
});

test("the night's book is the one that played at the onset", async () => {
  const app = await launchNightApp();
  const { book } = await addBook(app);
  await advanceMinutes(app, 3);
  await app.player.playBook(book.id);
  await advanceMinutes(app, 18);
  await app.player.playBook(app.book.id);
  await app.player.pausePlayback();
  expect(getLatestNight(app)).toMatchObject({
    bookId: book.id,
    sleepOnsetPositionSec: 420,
    pausedPositionSec: 1040,
  });
});

test("playback across a change of file is one segment", async () => {
  const app = await launchNightApp({ positionSec: 3570 });
  await advanceMinutes(app, 2);
  expect((await readLatestNightDetail(app)).segments).toHaveLength(1);
});

test("a stall of the audio does not shift later positions", async () => {
  const app = await launchNightApp();
  await advanceMinutes(app, 1);
  await jumpToTime(app, "2027-01-07T22:03");
  await advanceMinutes(app, 2);
  expect(await findStoredPositionSec(app, "22:04")).toBe(120);
});

test.each([
  ["21:00", 0],
  ["22:05", 300],
  ["23:00", 1220],
])(
  "the position at %s of a session from 22:00 to 22:20:20 is %d s",
  async (time, expectedSec) => {
    expect(await findStoredPositionSec(await launchAutoPausedApp(), time)).toBe(
      expectedSec,
    );
  },
);

test("positions follow a change of the book's timeline", async () => {
  const app = await launchAutoPausedApp();
  app.night.remapPositions({
    bookId: app.book.id,
    mapPosition: (positionSec) => positionSec + 7,
  });
  expect(await readLatestNightDetail(app)).toMatchObject({
    night: {
      sleepOnsetPositionSec: 607,
      pausedPositionSec: 1227,
      rewindPrevPositionSec: null,
    },
    segments: [{ startPositionSec: 7 }],
  });
});
