import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
  launchNightApp,
  listStoredNights,
  readLatestNightDetail,
} from "../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../support/testApp";

async function launchSecondNight() {
  const app = await launchAutoPausedApp();
  await jumpToTime(app, "2027-01-08T22:00");
  await app.night.startNight();
  await advanceSeconds(app, 10);
  return app;
}

test("deleting a past night leaves the active one running", async () => {
  const app = await launchSecondNight();
  await app.night.deleteNight(app.nightId);
  await advanceMinutes(app, 21);
  expect(await listStoredNights(app)).toMatchObject([
    { nightDate: "2027-01-08", pauseReason: "autoSleep" },
  ]);
});

test("deleting the active night ends it", async () => {
  const app = await launchNightApp();
  await app.night.deleteNight(app.nightId);
  expect(getLatestNight(app)).toBeNull();
  expect(app.platform.heartRateSource.isMeasuring()).toBe(false);
});

test("deleting all nights leaves no row of theirs", async () => {
  const app = await launchSecondNight();
  await app.night.deleteAllNights();
  await advanceMinutes(app, 1);
  const rows = [
    "nights",
    "heartRateSamples",
    "listeningSegments",
    "nightPauses",
  ].flatMap((table) =>
    app.platform.database.selectRows(`SELECT * FROM ${table}`),
  );
  expect(rows).toEqual([]);
});

test("a night outlives its book", async () => {
  const app = await launchAutoPausedApp();
  await app.library.deleteBook(app.book.id);
  expect(await readLatestNightDetail(app)).toMatchObject({
    night: { bookId: app.book.id, bookTitle: null },
    book: null,
  });
});
