import { screen } from "@testing-library/react-native";

import { buildStepFeed } from "../../dev/samples/heartRateFeeds";
import { launchNightApp } from "../support/nightScenarios";
import { openTab, pressControl, renderApp } from "../support/renderApp";
import { advanceMinutes } from "../support/testApp";

test("auto-pauses at 23:00 and 00:10, with a resume at 23:20, are one night with one chart", async () => {
  const app = await launchNightApp({ startTime: "2027-01-07T22:40" });
  await advanceMinutes(app, 40);
  await app.player.startPlayback();
  app.platform.heartRateSource.replayFeed(buildStepFeed(40));
  await advanceMinutes(app, 51);

  await renderApp(app);
  await openTab("Sleep");
  expect(
    await screen.findAllByRole("button", { name: /Asleep at/ }),
  ).toHaveLength(1);

  await pressControl(/Asleep at 22:50/);
  expect(
    screen.getAllByLabelText(
      /Heart-rate chart.*Paused at 23:00\. Paused at 00:10\./,
    ),
  ).toHaveLength(1);
});
