import { updateSettings } from "../../../../../src/atoms/settingsAtoms";
import { shiftClock } from "../../../../support/deviceEvents";
import {
  getLatestNight,
  launchNightApp,
} from "../../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../../support/testApp";

let app;

beforeEach(async () => {
  app = await launchNightApp({ feed: [] });
});

test("stops like a timer 90 minutes after the last command", async () => {
  await advanceMinutes(app, 5);
  await app.player.skipBySeconds(30);
  await advanceMinutes(app, 91);
  expect(getLatestNight(app)).toMatchObject({
    pausedAt: "2027-01-07T23:35:10.000Z",
    pauseReason: "timer",
    rewindOfferState: "none",
  });
});

test("a command during the fade restores the volume", async () => {
  await advanceSeconds(app, 90 * 60 + 5);
  await app.player.skipBySeconds(-30);
  await advanceMinutes(app, 1);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
  expect(app.platform.audioEngine.getGain()).toBe(1);
});

test.each([
  [
    "the setting is off",
    () => updateSettings(app.context, { nightTimeoutMin: null }),
  ],
  ["the night has ended", () => app.night.endNight()],
])("keeps playing when %s", async (_condition, applyCondition) => {
  await applyCondition();
  await advanceMinutes(app, 91);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});

test("ending the night during the fade keeps the book playing", async () => {
  await advanceSeconds(app, 90 * 60 + 5);
  await app.night.endNight();
  await advanceMinutes(app, 1);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});

test("stops on time when the clock is set back", async () => {
  await advanceMinutes(app, 30);
  await shiftClock(app, -3);
  await advanceMinutes(app, 61);
  expect(app.player.getPositionSec()).toBe(90 * 60 + 10);
});

describe("while a 90-minute timer fades too", () => {
  beforeEach(async () => {
    await app.timer.startTimer({ mode: "minutes", minutes: 90 });
    await advanceSeconds(app, 90 * 60 + 5);
  });

  test("a volume change does not disable the timer", async () => {
    await app.player.setVolume(-3);
    await advanceMinutes(app, 1);
    expect(app.player.getPlaybackState().stopReason).toBe("timer");
  });

  test("+ 10 min keeps the book playing", async () => {
    app.timer.extendTimer();
    await advanceMinutes(app, 1);
    expect(app.platform.audioEngine.isPlaying()).toBe(true);
  });
});
