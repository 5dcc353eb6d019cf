import { fireEvent, screen } from "@testing-library/react-native";

import { launchBedtimeApp } from "../../../support/nightScenarios";
import { openTab, pressControl, renderApp } from "../../../support/renderApp";
import { addNight } from "../../../support/storedNights";

async function openNight(options) {
  const app = await launchBedtimeApp();
  await addNight(app, options);
  await renderApp(app);
  await openTab("Sleep");
  await pressControl(/Asleep at/);
  return app;
}

function selectMinuteBeforeOnset() {
  fireEvent(screen.getByLabelText(/Heart-rate chart/), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });
}

test("describes the chart to a screen reader", async () => {
  await openNight();
  expect(
    screen.getByLabelText(
      "Heart-rate chart from 22:00 to 23:00. 60–70 bpm. Fell asleep at about 22:10. Paused at 22:40.",
    ),
  ).toBeOnTheScreen();
});

test("a selected moment shows its time, heart rate and book position", async () => {
  await openNight();
  selectMinuteBeforeOnset();
  expect(
    screen.getByText("22:09 · 70 bpm · book at 00:59:00"),
  ).toBeOnTheScreen();
});

test("Play from here starts at the selected moment", async () => {
  const { platform } = await openNight();
  selectMinuteBeforeOnset();
  await pressControl("Play from here");
  expect(platform.audioEngine.getOpenFile().positionSec).toBe(3540);
});

test("rewinds to the onset of a night whose offer has expired", async () => {
  const { player } = await openNight();
  await pressControl("Rewind to when I fell asleep");
  expect(player.getPositionSec()).toBe(3600);
});

test("offers no rewind in a deleted book", async () => {
  await openNight({ bookId: "deleted" });
  expect(screen.getByText("Deleted book")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: /Rewind/ }),
  ).not.toBeOnTheScreen();
});

test("deleting the night returns to the updated history", async () => {
  await openNight();
  await pressControl("Delete night");
  await pressControl("Delete night");
  expect(await screen.findByText("No nights recorded yet.")).toBeOnTheScreen();
});
