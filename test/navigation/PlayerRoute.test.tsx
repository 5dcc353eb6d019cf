import { screen } from "@testing-library/react-native";

import { launchAutoPausedApp } from "../support/nightScenarios";
import { openPlayer } from "../support/playerScenarios";
import { pressControl } from "../support/renderApp";

test("the Player's reminder rewinds to the sleep onset", async () => {
  const app = await launchAutoPausedApp();
  await openPlayer(app);
  expect(
    screen.getByText("You fell asleep at 00:10:00 in Chapter 1 — rewind?"),
  ).toBeOnTheScreen();

  await pressControl("Rewind");

  expect(app.player.getPositionSec()).toBe(600);
});
