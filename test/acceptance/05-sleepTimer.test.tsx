import { screen } from "@testing-library/react-native";

import { launchPlayerScreen } from "../support/playerScenarios";
import { pressControl } from "../support/renderApp";
import { advanceMinutes, advanceSeconds } from "../support/testApp";

test("a free user's 5-minute timer fades the volume and pauses", async () => {
  const app = await launchPlayerScreen();
  const { audioEngine } = app.platform;
  await pressControl("Sleep timer");
  await pressControl("5 min", "radio");

  await advanceMinutes(app, 5);
  expect(audioEngine.getGain()).toBe(1);

  await advanceSeconds(app, 5);
  expect(audioEngine.getGain()).toBeCloseTo(0.5);

  await advanceSeconds(app, 5);
  expect(audioEngine.isPlaying()).toBe(false);
  expect(app.player.getPlaybackState().stopReason).toBe("timer");
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});
