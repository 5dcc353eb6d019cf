import { screen } from "@testing-library/react-native";

import {
  updateSettings,
  userSettingsAtom,
} from "../../../../src/atoms/settingsAtoms";
import { LIGHT_COLORS } from "../../../../src/theme/colors";
import { pressControl } from "../../../support/renderApp";
import { openSettings } from "../../../support/settingsNavigation";
import {
  getToast,
  launchApp,
  performAction,
  relaunchApp,
} from "../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchApp();
  await openSettings(app);
});

async function readStoredSettings() {
  return (await relaunchApp(app)).context.store.get(userSettingsAtom);
}

test("saves the skip length", async () => {
  await pressControl(/^Skip length/);
  await pressControl("15 s", "radio");
  expect(await readStoredSettings()).toMatchObject({ skipSec: 15 });
});

test("saves the default speed", async () => {
  await pressControl(/^Default speed/);
  await pressControl("1.25×", "radio");
  expect(await readStoredSettings()).toMatchObject({ defaultSpeed: 1.25 });
});

test("saves smart rewind", async () => {
  await pressControl("All playback settings");
  await pressControl("Smart rewind", "switch");
  expect(await readStoredSettings()).toMatchObject({ smartRewind: false });
});

test("saves the night timeout", async () => {
  await pressControl("All sleep settings");
  await pressControl(/^Stop anyway after/);
  await pressControl("Never", "radio");
  expect(await readStoredSettings()).toMatchObject({ nightTimeoutMin: null });
});

test("saves the evening reminder", async () => {
  await pressControl("Evening reminder", "switch");
  expect(await readStoredSettings()).toMatchObject({ eveningReminder: false });
});

test("switching the reminder on says when notifications are blocked", async () => {
  await performAction(() =>
    updateSettings(app.context, { eveningReminder: false }),
  );
  jest
    .spyOn(app.platform.notificationScheduler, "requestPermission")
    .mockResolvedValue(false);
  await pressControl("Evening reminder", "switch");
  expect(getToast(app).message).toBe("Notifications are off for Dozemark.");
});

test("a failed save is reported and keeps the earlier value", async () => {
  jest
    .spyOn(app.context.database, "runTransaction")
    .mockRejectedValue(new Error("Disk full"));
  await pressControl("Evening reminder", "switch");
  expect(getToast(app).message).toMatch("That didn’t work");
  expect(
    screen.getByRole("switch", { name: "Evening reminder" }),
  ).toBeChecked();
});

test("the appearance applies at once", async () => {
  await pressControl(/^Appearance/);
  await pressControl("Light", "radio");
  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: LIGHT_COLORS.onSurface,
  });
});

test("the watch row follows the watch's status", async () => {
  await performAction(() =>
    app.platform.watchConnection.setStatus("notPaired"),
  );
  expect(screen.getByText("Not paired")).toBeOnTheScreen();
});

test("storage is measured again when the tab is shown", async () => {
  await pressControl("Library");
  await app.platform.fileSystem.writeBytes(
    "books/a/1.mp3",
    new Uint8Array(2e6),
  );
  await app.platform.fileSystem.writeBytes(
    "books/b/1.mp3",
    new Uint8Array(5e5),
  );
  await pressControl("Settings");
  expect(screen.getByText(/^2\.5 MB used/)).toBeOnTheScreen();
});

test("the speaker guide has three steps", async () => {
  await pressControl("Speaker setup guide");
  expect(screen.getAllByRole("heading", { name: /^\d\. / })).toHaveLength(3);
});
