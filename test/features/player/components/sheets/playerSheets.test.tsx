import { screen } from "@testing-library/react-native";

import { launchPlayerScreen } from "../../../../support/playerScenarios";
import { pressControl } from "../../../../support/renderApp";

test("choosing a chapter plays it from its start", async () => {
  const { player } = await launchPlayerScreen();
  await pressControl("Pause");
  await pressControl("Chapters: Chapter 1");
  await pressControl(/Chapter 3/);
  expect(player.getPositionSec()).toBe(7200);
  expect(player.getPlaybackState().isPlaying).toBe(true);
});

test("a list of 1,000 chapters renders only those near the current one", async () => {
  await launchPlayerScreen({
    chapterDurationsSec: Array(1000).fill(60),
    positionSec: 700 * 60,
  });
  await pressControl(/^Chapters/);
  expect(screen.getByText("Chapter 701")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Chapter \d+$/).length).toBeLessThan(50);
});

test("a preset sets the book's speed", async () => {
  const { player } = await launchPlayerScreen();
  await pressControl("Speed: 1.0×");
  await pressControl("1.25×", "radio");
  expect(player.getSpeed()).toBe(1.25);
});

test("speed steps add up without a rounding error", async () => {
  const { player } = await launchPlayerScreen();
  await pressControl("Speed: 1.0×");
  await pressControl("Slower");
  await pressControl("Slower");
  expect(player.getSpeed()).toBe(0.9);
});

test("Faster is disabled at the highest speed", async () => {
  await launchPlayerScreen({ speed: 3 });
  await pressControl("Speed: 3.0×");
  expect(screen.getByLabelText("Faster")).toBeDisabled();
});

test("a speed that fails to save is not shown as set", async () => {
  const { context } = await launchPlayerScreen();
  await pressControl("Speed: 1.0×");
  jest
    .spyOn(context.database, "executeSql")
    .mockRejectedValueOnce(new Error("Injected failure"));
  await pressControl("2.0×", "radio");
  expect(screen.getByRole("radio", { name: "1.0×" })).toBeChecked();
});

test("Quieter lowers the volume by 1 dB", async () => {
  const { platform } = await launchPlayerScreen();
  await pressControl("More options");
  await pressControl("Volume");
  await pressControl("Quieter");
  expect(platform.audioEngine.getGain()).toBeCloseTo(0.891);
});
