import { setPremium } from "../../../../../dev/samples/premium";
import { dueSummaryNightIdAtom } from "../../../../../src/features/sleep/atoms/rewindAtoms";
import {
  getLatestNight,
  jumpToTime,
  launchAutoPausedApp,
} from "../../../../support/nightScenarios";
import { performAction, relaunchApp } from "../../../../support/testApp";

let app;
let nightId;

beforeEach(async () => {
  app = await launchAutoPausedApp();
  nightId = app.nightId;
});

const getDueNightId = () => app.context.store.get(dueSummaryNightIdAtom);
const showSummary = () =>
  performAction(() => app.night.markSummaryShown(nightId));

async function returnToForeground(localTime) {
  app.platform.appLifecycle.setForeground(false);
  await jumpToTime(app, localTime);
  app.platform.appLifecycle.setForeground(true);
}

test("is due on the first cold launch after an auto-pause", async () => {
  app = await relaunchApp(app);
  expect(getDueNightId()).toBe(nightId);
});

test("is not due on the second cold launch", async () => {
  app = await relaunchApp(app);
  await showSummary();
  app = await relaunchApp(app);
  expect(getDueNightId()).toBeNull();
});

test("is not due on a return to the foreground during the night", async () => {
  await returnToForeground("2027-01-08T03:00");
  expect(getDueNightId()).toBeNull();
});

test("does not interrupt a listener who is in the app when the night ends", async () => {
  await jumpToTime(app, "2027-01-08T07:10");
  expect(getDueNightId()).toBeNull();
});

test("is due again once the night has ended with its offer open", async () => {
  app = await relaunchApp(app);
  await showSummary();
  await returnToForeground("2027-01-08T07:10");
  expect(getDueNightId()).toBe(nightId);
});

test("opens only once after the night has ended", async () => {
  await returnToForeground("2027-01-08T07:10");
  await showSummary();
  await returnToForeground("2027-01-08T08:00");
  expect(getDueNightId()).toBeNull();
});

test("showing it leaves the offer open", async () => {
  await returnToForeground("2027-01-08T07:10");
  await showSummary();
  expect(getLatestNight(app).rewindOfferState).toBe("offered");
});

test("is withdrawn when a headset resumes the night before it is shown", async () => {
  app = await relaunchApp(app);
  await app.player.startPlayback("remote");
  expect(getDueNightId()).toBeNull();
});

test.each([
  ["after a rewind", () => app.night.rewindToOnset(nightId)],
  ["after the offer was dismissed", () => app.night.dismissOffer(nightId)],
  ["without Premium", () => setPremium(app, false)],
])("is not due %s", async (_condition, applyCondition) => {
  await applyCondition();
  await returnToForeground("2027-01-08T07:10");
  expect(getDueNightId()).toBeNull();
});
