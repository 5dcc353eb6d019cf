import { screen } from "@testing-library/react-native";

import { BLUETOOTH_ROUTE } from "../../dev/fakes/fakeAudioSession";
import { launchPlayerScreen } from "../support/playerScenarios";
import { advanceSeconds, performAction } from "../support/testApp";

test("switching the speaker off pauses, and the phone plays nothing", async () => {
  const app = await launchPlayerScreen({ positionSec: 600 });
  const { audioEngine, audioSession } = app.platform;
  await performAction(() => audioSession.selectRoute(BLUETOOTH_ROUTE));

  await performAction(audioSession.disconnectRoute);
  await advanceSeconds(app, 30);

  expect(audioEngine.isPlaying()).toBe(false);
  expect(audioEngine.getOpenFile().positionSec).toBe(600);
  expect(screen.getByRole("alert")).toHaveTextContent(/speaker disconnected/);
});
