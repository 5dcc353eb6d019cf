import type { FeedSample } from "../../dev/fakes/fakeHeartRateSource";
import { buildStepFeed } from "../../dev/samples/heartRateFeeds";
import { setPremium } from "../../dev/samples/premium";
import { listNightHistory } from "../../src/core/database/repositories/nightHistoryRepository";
import { insertNights } from "../../src/core/database/repositories/nightRepository";
import { latestNightAtom } from "../../src/features/sleep/atoms/nightAtoms";
import { createNight } from "../../src/features/sleep/services/lifecycle/nightOpening";
import { findNightDetail } from "../../src/features/sleep/services/nightDetail";
import { getNightPeriod } from "../../src/features/sleep/services/nightSchedule";
import {
  addBook,
  advanceMinutes,
  advanceSeconds,
  launchPlayingApp,
  performAction,
  type TestApp,
} from "./testApp";

interface NightOptions {
  feed?: FeedSample[];
  positionSec?: number;
  /** A local time, such as "2027-01-08T14:00". The default is 22:00 on 7 January. */
  startTime?: string;
}

/** Jumps to a local time, such as "2027-01-08T07:00", as a suspended app sees it. */
export function jumpToTime(app: TestApp, localTime: string) {
  return performAction(() =>
    app.platform.clock.setTime(Date.parse(`${localTime}Z`)),
  );
}

/** Launches the app with Premium and a paused book, ready for Start night. */
export async function launchBedtimeApp({
  feed = buildStepFeed(),
  positionSec,
  startTime,
}: NightOptions = {}) {
  const app = await launchPlayingApp({ positionSec });
  await app.player.pausePlayback();
  if (startTime) {
    await jumpToTime(app, startTime);
  }
  await setPremium(app, true);
  app.platform.heartRateSource.replayFeed(feed);
  return app;
}

/** Starts a night. With the default feed, the onset is at 10:00, the fade at 20:00 and the pause at 20:20. */
export async function launchNightApp(options?: NightOptions) {
  const app = await launchBedtimeApp(options);
  await performAction(() => app.night.startNight());
  return { ...app, nightId: getLatestNight(app).id };
}

/** A night 5 s into its auto-pause fade. */
export async function launchFadingApp(options?: Omit<NightOptions, "feed">) {
  const app = await launchNightApp(options);
  await advanceMinutes(app, 20);
  await advanceSeconds(app, 5);
  return app;
}

/** A night whose onset is 600 s and whose pause is 1220 s after `positionSec`. */
export async function launchAutoPausedApp(
  options?: Omit<NightOptions, "feed">,
) {
  const app = await launchFadingApp(options);
  await advanceSeconds(app, 15);
  return app;
}

/** Stores last night, ended with an open offer at 3600 s, and loads its book at the pause at 5400 s. */
export async function addPastNight(app: TestApp) {
  const { book } = await addBook(app);
  const startMs = Date.parse("2027-01-06T22:00Z");
  await insertNights(app.context.database, [
    {
      ...createNight(
        getNightPeriod(app.platform.clock, startMs),
        startMs,
        book.id,
      ),
      state: "ended",
      endedAt: "2027-01-07T07:00:00.000Z",
      sleepOnsetAt: "2027-01-06T22:20:00.000Z",
      sleepOnsetPositionSec: 3600,
      pausedAt: "2027-01-06T22:50:00.000Z",
      pausedPositionSec: 5400,
      pauseReason: "autoSleep",
      rewindOfferState: "offered",
    },
  ]);
  await app.player.restorePosition(book.id, 5400);
  await app.night.reloadLatestNight();
  return getLatestNight(app);
}

export function getLatestNight({ context }: TestApp) {
  return context.store.get(latestNightAtom);
}

export function listStoredNights({ context }: TestApp) {
  return listNightHistory(context.database, 100);
}

export function readLatestNightDetail(app: TestApp) {
  return findNightDetail(app.context.database, getLatestNight(app).id);
}
