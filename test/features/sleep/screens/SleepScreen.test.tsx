import { screen } from "@testing-library/react-native";

import { buildWeakSignalFeed } from "../../../../dev/samples/heartRateFeeds";
import {
  jumpToTime,
  launchAutoPausedApp,
  launchBedtimeApp,
  launchNightApp,
} from "../../../support/nightScenarios";
import { openTab, pressControl, renderApp } from "../../../support/renderApp";
import { advanceMinutes, performAction } from "../../../support/testApp";

async function openSleepTab(app) {
  await renderApp(app);
  await openTab("Sleep");
  return app;
}

test("shows the last heart rate of a running night", async () => {
  await advanceMinutes(await openSleepTab(await launchNightApp()), 1);
  expect(screen.getByText("70 bpm")).toBeOnTheScreen();
});

test("reports a weak signal", async () => {
  const app = await launchNightApp({ feed: buildWeakSignalFeed() });
  await advanceMinutes(app, 11);
  await openSleepTab(app);
  expect(screen.getByText("Watch signal weak.")).toBeOnTheScreen();
});

test("asks for a watch when none is paired", async () => {
  const app = await launchBedtimeApp();
  app.platform.watchConnection.setStatus("notPaired");
  await openSleepTab(app);
  expect(screen.getByText("Pair a watch to use auto-pause.")).toBeOnTheScreen();
});

test("rewinds an open offer with one tap", async () => {
  const { player } = await openSleepTab(await launchAutoPausedApp());
  await pressControl("Rewind");
  expect(player.getPositionSec()).toBe(600);
});

test("pressing the reminder opens the Player with the rewind card", async () => {
  const app = await launchAutoPausedApp();
  const { notificationScheduler } = app.platform;
  const [reminder] = notificationScheduler.listNotifications();
  await jumpToTime(app, "2027-01-08T20:00");
  await renderApp(app);

  await performAction(() =>
    notificationScheduler.pressNotification(reminder.id),
  );

  expect(
    await screen.findByText(
      "You fell asleep at 00:10:00 in Chapter 1 — rewind?",
    ),
  ).toBeOnTheScreen();
});
