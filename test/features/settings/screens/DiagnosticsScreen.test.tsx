import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { pressControl } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import { launchApp } from "../../../support/testApp";

beforeEach(async () => {
  const app = await launchApp();
  app.context.logger.logEvent("playback.stopped", "timer");
  await openSettings(app, /^Diagnostics/);
});

test("lists the logged events", () => {
  expect(screen.getByText("playback.stopped · timer")).toBeOnTheScreen();
});

test("shares the log as text", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  await pressControl("Share log");
  expect(share.mock.calls[0][0].message).toContain(
    "2027-01-07T22:00:00.000Z playback.stopped timer",
  );
});

test("Erase log empties the list", async () => {
  await pressControl("Erase log");
  expect(screen.getByText("Nothing logged yet")).toBeOnTheScreen();
});

test("opting out empties the list and says that the log is off", async () => {
  await pressControl("Keep a log", "switch");
  expect(screen.getByText("The log is off")).toBeOnTheScreen();
});
