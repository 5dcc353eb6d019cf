import { screen } from "@testing-library/react-native";

import {
  getLatestNight,
  launchAutoPausedApp,
} from "../../../support/nightScenarios";
import { pressControl, renderApp } from "../../../support/renderApp";
import { advanceSeconds, relaunchApp } from "../../../support/testApp";

async function openSummary(localTime = "2027-01-08T07:30") {
  const app = await relaunchApp(await launchAutoPausedApp(), {
    timeMs: Date.parse(`${localTime}Z`),
  });
  await renderApp(app);
  await screen.findByText("You fell asleep at about");
  return app;
}

test("shows the onset's time and its position in the book", async () => {
  await openSummary();
  expect(screen.getByText("22:10")).toBeOnTheScreen();
  expect(screen.getByText("Chapter 1 · 00:10:00")).toBeOnTheScreen();
});

test.each([
  ["02:00", "Awake again?"],
  ["07:30", "Good morning"],
  ["13:00", "Good afternoon"],
  ["19:00", "Good evening"],
])("greets at %s with %s", async (time, expectedGreeting) => {
  await openSummary(`2027-01-08T${time}`);
  expect(
    screen.getByRole("heading", { name: expectedGreeting }),
  ).toBeOnTheScreen();
});

test.each([
  ["Keep my place", "dismissed"],
  ["Close", "offered"],
])("%s leaves the offer %s", async (buttonName, expectedState) => {
  const app = await openSummary();
  await pressControl(buttonName);
  expect(getLatestNight(app).rewindOfferState).toBe(expectedState);
});

test("Undo disappears after 10 s", async () => {
  const app = await openSummary();
  await pressControl("Rewind to when I fell asleep");
  await advanceSeconds(app, 10);
  expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
});
