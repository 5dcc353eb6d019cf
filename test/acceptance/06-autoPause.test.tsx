import { getLatestNight, launchBedtimeApp } from "../support/nightScenarios";
import {
  openTab,
  pressControl,
  renderApp,
  runPendingTimers,
} from "../support/renderApp";
import { advanceMinutes } from "../support/testApp";

test("10 minutes at 60 bpm after a baseline of 70 pause the book, with the onset at their start", async () => {
  const app = await launchBedtimeApp();
  await renderApp(app);
  await openTab("Sleep");
  await pressControl("Open Bedside Mode");

  await pressControl(/Start night/, "switch");
  await runPendingTimers();
  await advanceMinutes(app, 21);

  expect(getLatestNight(app)).toMatchObject({
    sleepOnsetAt: "2027-01-07T22:10:00.000Z",
    pauseReason: "autoSleep",
  });
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});
