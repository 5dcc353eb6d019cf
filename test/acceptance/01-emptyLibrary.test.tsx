import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";
import { launchApp } from "../support/testApp";

test("shows the empty state with Import and Discover on a fresh install", async () => {
  await renderApp(await launchApp());

  expect(screen.getByRole("heading", { name: "No books yet" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Import" })).toBeVisible();
  // One is the button of the empty state, the other the tab.
  expect(screen.getAllByRole("button", { name: "Discover" })).toHaveLength(2);
});
