import { fireEvent, screen } from "@testing-library/react-native";

import { updateSettings } from "../../../../src/atoms/settingsAtoms";
import * as touchableModule from "../../../../src/components/Touchable";
import { launchPlayerScreen } from "../../../support/playerScenarios";
import { pressControl } from "../../../support/renderApp";
import { advanceSeconds, performAction } from "../../../support/testApp";

test("Pause stops the audio", async () => {
  const { platform } = await launchPlayerScreen();
  await pressControl("Pause");
  expect(platform.audioEngine.isPlaying()).toBe(false);
});

test("the elapsed time is that of the chapter", async () => {
  const app = await launchPlayerScreen({ positionSec: 3660 });
  await advanceSeconds(app, 5);
  expect(screen.getByText("1:05")).toBeOnTheScreen();
});

test("the remaining times allow for the speed", async () => {
  const { player } = await launchPlayerScreen();
  await performAction(() => player.setSpeed(2));
  expect(screen.getByText("−30:00")).toBeOnTheScreen();
  expect(screen.getByText("1 h 30 min left in book")).toBeOnTheScreen();
});

test.each([
  ["Skip back 15 seconds", 585],
  ["Skip forward 15 seconds", 615],
])("%s follows the skip length setting", async (label, expectedPositionSec) => {
  const { context, player } = await launchPlayerScreen({ positionSec: 600 });
  await performAction(() => updateSettings(context, { skipSec: 15 }));
  await pressControl(label);
  expect(player.getPositionSec()).toBe(expectedPositionSec);
});

test.each([
  [4000, 3600],
  [3602, 0],
  [2, 0],
])(
  "Previous chapter at %p s goes to %p s",
  async (positionSec, expectedPositionSec) => {
    const { player } = await launchPlayerScreen({ positionSec });
    await pressControl("Previous chapter");
    expect(player.getPositionSec()).toBe(expectedPositionSec);
  },
);

test("Next chapter is disabled in the last chapter", async () => {
  await launchPlayerScreen({ positionSec: 7200 });
  expect(screen.getByLabelText("Next chapter")).toBeDisabled();
});

test("Undo returns from a jump", async () => {
  const { player } = await launchPlayerScreen({ positionSec: 600 });
  await pressControl("Next chapter");
  await pressControl("Undo");
  expect(player.getPositionSec()).toBe(600);
});

test.each([
  ["increment", "10:30 of 1:00:00"],
  ["decrement", "9:30 of 1:00:00"],
])(
  "a screen reader's %s moves the scrubber by the skip length",
  async (actionName, text) => {
    await launchPlayerScreen({ positionSec: 4200 });
    const scrubber = screen.getByRole("adjustable");
    await performAction(() =>
      fireEvent(scrubber, "accessibilityAction", {
        nativeEvent: { actionName },
      }),
    );
    expect(scrubber).toHaveAccessibilityValue({ text });
  },
);

test("the output chip names the route chosen in the system's picker", async () => {
  await launchPlayerScreen();
  await pressControl("Audio output: This phone");
  expect(screen.getByText("Bedroom speaker")).toBeOnTheScreen();
});

test("without a book it leads to the Library", async () => {
  const { book, player } = await launchPlayerScreen();
  await performAction(() => player.unloadBook(book.id));
  await pressControl("Open Library");
  expect(screen.getByRole("heading", { name: "Library" })).toBeOnTheScreen();
});

test("a position update renders no button", async () => {
  const renderButton = jest.spyOn(touchableModule, "Touchable");
  const app = await launchPlayerScreen();
  expect(renderButton).toHaveBeenCalled();

  renderButton.mockClear();
  await advanceSeconds(app, 10);
  expect(renderButton).toHaveBeenCalledTimes(0);
});
