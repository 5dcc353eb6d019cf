import { openPlayer } from "../support/playerScenarios";
import { pressControl } from "../support/renderApp";
import {
  advanceSeconds,
  launchPlayingApp,
  relaunchApp,
} from "../support/testApp";

const QUIT_POSITION_SEC = 42 * 60 + 10;

test("Play after a force-quit resumes within 5 s of 00:42:10", async () => {
  const firstApp = await launchPlayingApp({
    positionSec: QUIT_POSITION_SEC - 64,
  });
  await advanceSeconds(firstApp, 64);

  const app = await relaunchApp(firstApp);
  await openPlayer(app);
  await pressControl("Play");

  const { audioEngine } = app.platform;
  expect(audioEngine.isPlaying()).toBe(true);
  expect(
    Math.abs(audioEngine.getOpenFile().positionSec - QUIT_POSITION_SEC),
  ).toBeLessThanOrEqual(5);
});
