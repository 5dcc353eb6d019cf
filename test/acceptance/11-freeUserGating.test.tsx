import { screen } from "@testing-library/react-native";

import { getLatestNight } from "../support/nightScenarios";
import {
  openTab,
  pressControl,
  renderApp,
  runPendingTimers,
} from "../support/renderApp";
import { launchPlayingApp } from "../support/testApp";

test("the Sleep tab shows a free user the teaser, which leads to the Paywall", async () => {
  await renderApp(await launchPlayingApp());

  await openTab("Sleep");
  expect(screen.queryByText("Tonight")).not.toBeOnTheScreen();

  await pressControl("See Premium plans");
  expect(await screen.findByText("Annual")).toBeOnTheScreen();
});

test("Start night is locked for a free user", async () => {
  const app = await launchPlayingApp();
  await renderApp(app);
  await pressControl(/Open player/i);
  await pressControl(/Bedside/);
  expect(screen.getByText("Unlock auto-pause with Premium.")).toBeOnTheScreen();

  await pressControl(/Start night/, "switch");
  await runPendingTimers();

  expect(getLatestNight(app)).toBeNull();
});
