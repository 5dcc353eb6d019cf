import { screen } from "@testing-library/react-native";

import { openSettings } from "../../../support/settingsNavigation";
import { launchApp } from "../../../support/testApp";

test.each([
  ["Privacy policy", "Heart rate and movement"],
  ["Terms of use", "Not a medical device"],
])("opens the %s", async (title, expectedHeading) => {
  await openSettings(await launchApp(), "About", title);
  expect(
    screen.getByRole("heading", { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test.each([
  [/^FFmpeg/, /GNU Lesser General Public License, version 3/],
  [/^Figtree/, /SIL Open Font License/],
  [/^Literata/, /SIL Open Font License/],
])("shows the license of %s", async (name, expectedText) => {
  await openSettings(await launchApp(), "About", "Open-source licenses", name);
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test("shows the app's version", async () => {
  await openSettings(await launchApp(), "About");
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});
