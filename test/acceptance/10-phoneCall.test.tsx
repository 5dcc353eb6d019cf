import { screen } from "@testing-library/react-native";

import { BLUETOOTH_ROUTE } from "../../dev/fakes/fakeAudioSession";
import { launchPlayerScreen } from "../support/playerScenarios";
import { advanceSeconds, performAction } from "../support/testApp";

test("a call pauses the book, which then resumes on the Bluetooth route", async () => {
  const app = await launchPlayerScreen();
  const { audioEngine, audioSession } = app.platform;
  await performAction(() => audioSession.selectRoute(BLUETOOTH_ROUTE));

  await performAction(audioSession.beginCall);
  await advanceSeconds(app, 30);
  expect(audioEngine.isPlaying()).toBe(false);

  await performAction(() => audioSession.endCall());
  expect(audioEngine.isPlaying()).toBe(true);
  expect(
    screen.getByLabelText("Audio output: Bedroom speaker"),
  ).toBeOnTheScreen();
});
