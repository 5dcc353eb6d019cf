import { updateSettings } from "../../../../src/atoms/settingsAtoms";
import {
  getLatestNight,
  launchNightApp,
} from "../../../support/nightScenarios";
import { advanceMinutes, advanceSeconds } from "../../../support/testApp";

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
