import { fireEvent, screen } from "@testing-library/react-native";

import { listBookmarks } from "../../../../src/core/database/repositories/bookmarkRepository";
import { launchPlayerScreen } from "../../../support/playerScenarios";
import { pressControl } from "../../../support/renderApp";
import { advanceSeconds, getToast } from "../../../support/testApp";

test("one press saves a bookmark without a note", async () => {
  const { book, context } = await launchPlayerScreen({ positionSec: 600 });
  await pressControl("Add bookmark");
  expect(await listBookmarks(context.database, book.id)).toMatchObject([
    { positionSec: 600, note: "" },
  ]);
});

test("the bookmark keeps its position while the note is typed", async () => {
  const app = await launchPlayerScreen({ positionSec: 600 });
  await pressControl("Add bookmark");
  await pressControl("Add note");
  await advanceSeconds(app, 30);
  fireEvent.changeText(screen.getByLabelText("Note"), "quote");
  await pressControl("Save");
  expect(await listBookmarks(app.context.database, app.book.id)).toMatchObject([
    { positionSec: 600, note: "quote" },
  ]);
});

test("a note of 501 characters cannot be saved", async () => {
  await launchPlayerScreen();
  await pressControl("Add bookmark");
  await pressControl("Add note");
  fireEvent.changeText(screen.getByLabelText("Note"), "a".repeat(501));
  expect(screen.getByLabelText("Save")).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/up to 500 characters/);
});

test("closing the Player withdraws the offer of a note", async () => {
  const app = await launchPlayerScreen();
  await pressControl("Add bookmark");
  await pressControl("Close player");
  expect(getToast(app)).toBeNull();
});
