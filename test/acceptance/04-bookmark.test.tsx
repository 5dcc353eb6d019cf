import { fireEvent, screen } from "@testing-library/react-native";

import { launchPlayerScreen } from "../support/playerScenarios";
import { pressControl } from "../support/renderApp";

test("tapping a bookmark returns to its position", async () => {
  const { player } = await launchPlayerScreen({ positionSec: 600 });
  await pressControl("Add bookmark");
  await pressControl("Add note");
  fireEvent.changeText(screen.getByLabelText("Note"), "quote");
  await pressControl("Save");
  await pressControl("Next chapter");
  expect(player.getPositionSec()).toBe(3600);

  await pressControl("More options");
  await pressControl("Book details and bookmarks");
  await pressControl("Bookmarks");
  await pressControl(/quote/);

  expect(player.getPositionSec()).toBe(600);
});
