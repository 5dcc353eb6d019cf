import { launchBedtimeApp } from "../support/nightScenarios";
import { pressControl, renderApp } from "../support/renderApp";
import { addNight } from "../support/storedNights";
import { advanceSeconds, relaunchApp } from "../support/testApp";

test("Rewind moves to the onset at 3600 s, and Undo within 10 s returns to the pause at 5400 s", async () => {
  const previousApp = await launchBedtimeApp({ positionSec: 5400 });
  await addNight(previousApp, { isOfferOpen: true });
  const app = await relaunchApp(previousApp);
  await renderApp(app);

  await pressControl("Rewind to when I fell asleep");
  expect(app.player.getPositionSec()).toBe(3600);

  await advanceSeconds(app, 9);
  await pressControl("Undo");
  expect(app.player.getPositionSec()).toBe(5400);
});
