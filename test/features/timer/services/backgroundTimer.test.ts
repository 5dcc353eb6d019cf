import { screen } from "@testing-library/react-native";

import { findProgress } from "../../../../src/core/database/repositories/progressRepository";
import { MS_PER_MINUTE } from "../../../../src/core/time/constants";
import { renderApp } from "../../../support/renderApp";
import { getStopReason, launchWithTimer } from "./timerScenarios";

/** As Android does with the screen off: no component tree, and no JS timer ever fires. */
async function launchInBackground() {
  const app = await launchWithTimer(30);
  await renderApp(app);
  screen.unmount();
  app.platform.appLifecycle.setForeground(false);
  jest.useFakeTimers();
  return app;
}

afterEach(() => jest.useRealTimers());

describe("with the tree unmounted and JS timers frozen", () => {
  test("a 30-minute timer fades and pauses on time", async () => {
    const app = await launchInBackground();
    const { audioEngine, clock } = app.platform;

    await clock.advanceTime(30 * MS_PER_MINUTE + 5000);
    expect(audioEngine.getGain()).toBeCloseTo(0.5);

    await clock.advanceTime(5000);
    expect(audioEngine.isPlaying()).toBe(false);
    expect(getStopReason(app)).toBe("timer");
  });

  test.each([
    ["while the timer runs", 20, 1200],
    ["when the timer stops", 31, 1810],
  ])("progress is saved %s", async (_when, elapsedMin, expectedPositionSec) => {
    const { book, context, platform } = await launchInBackground();
    await platform.clock.advanceTime(elapsedMin * MS_PER_MINUTE);
    const progress = await findProgress(context.database, book.id);
    expect(progress.positionSec).toBe(expectedPositionSec);
  });
});
