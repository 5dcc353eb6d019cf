import { screen } from "@testing-library/react-native";

import { BLUETOOTH_ROUTE } from "../../../../dev/fakes/fakeAudioSession";
import { launchPlayerScreen } from "../../../support/playerScenarios";
import { pressControl } from "../../../support/renderApp";
import { advanceSeconds, performAction } from "../../../support/testApp";

test("the listener's own pause needs no message", async () => {
  await launchPlayerScreen();
  await pressControl("Pause");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Skip chapter plays on after a file error", async () => {
  const { platform, player } = await launchPlayerScreen({ positionSec: 600 });
  await performAction(platform.audioEngine.failDecoding);
  await pressControl("Skip chapter");
  expect(player.getPositionSec()).toBe(3600);
  expect(platform.audioEngine.isPlaying()).toBe(true);
});

test("says that playback waits for a download", async () => {
  await launchPlayerScreen({ availableChapterCount: 1, positionSec: 3600 });
  expect(screen.getByRole("alert")).toHaveTextContent(
    /Waiting for this chapter/,
  );
});

test("Pause ends the wait for a download", async () => {
  const { player } = await launchPlayerScreen({
    availableChapterCount: 1,
    positionSec: 3600,
  });
  await pressControl("Pause");
  expect(player.getPlaybackState().stopReason).toBe("user");
});

test("asks for Play once the speaker has reconnected", async () => {
  const { audioSession } = (await launchPlayerScreen()).platform;
  await performAction(() => audioSession.selectRoute(BLUETOOTH_ROUTE));
  await performAction(audioSession.disconnectRoute);
  await pressControl("Reconnect");
  expect(screen.getByRole("alert")).toHaveTextContent(/Press play to continue/);
});

test("explains a Play that a call refuses", async () => {
  const { platform } = await launchPlayerScreen();
  await performAction(platform.audioSession.beginCall);
  await pressControl("Play");
  expect(screen.getByRole("alert")).toHaveTextContent(/is using the audio/);
});

test.each([[["Start again"]], [["Play", "Play from the beginning"]]])(
  "%p plays a finished book from its start",
  async (labels) => {
    const app = await launchPlayerScreen({ chapterDurationsSec: [5] });
    await advanceSeconds(app, 5);
    for (const label of labels) {
      await pressControl(label);
    }
    expect(app.player.getPositionSec()).toBe(0);
    expect(app.platform.audioEngine.isPlaying()).toBe(true);
  },
);
