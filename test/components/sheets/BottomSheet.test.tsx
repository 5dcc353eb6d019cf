import { screen } from "@testing-library/react-native";
import { BackHandler, Keyboard } from "react-native";

import { jumpToTime, launchAutoPausedApp } from "../../support/nightScenarios";
import { launchPlayerScreen, openPlayer } from "../../support/playerScenarios";
import { pressControl } from "../../support/renderApp";
import { performAction } from "../../support/testApp";

function querySheet() {
  return screen.queryByRole("heading", { name: "Sleep timer" });
}

test("a sheet left open overnight does not cover the Morning Summary", async () => {
  const app = await launchAutoPausedApp();
  const { appLifecycle } = app.platform;
  await openPlayer(app);
  await pressControl("Sleep timer");

  await performAction(() => appLifecycle.setForeground(false));
  await jumpToTime(app, "2027-01-08T07:30");
  await performAction(() => appLifecycle.setForeground(true));

  await screen.findByText("Good morning");
  expect(querySheet()).toBeNull();
});

test("Android's back button closes the sheet and leaves its screen open", async () => {
  await launchPlayerScreen();
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await pressControl("Sleep timer");

  // Android calls the most recent listener first.
  await performAction(addListener.mock.lastCall[1]);

  expect(querySheet()).toBeNull();
  expect(
    screen.getByRole("button", { name: "Close player" }),
  ).toBeOnTheScreen();
});

test("opening a sheet dismisses the keyboard", async () => {
  await launchPlayerScreen();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await pressControl("Sleep timer");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
