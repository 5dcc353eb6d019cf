import { fireEvent, screen } from "@testing-library/react-native";

import { updateSettings } from "../../../../src/atoms/settingsAtoms";
import { launchPlayerScreen } from "../../../support/playerScenarios";
import { pressControl } from "../../../support/renderApp";
import { advanceSeconds, performAction } from "../../../support/testApp";

async function openTimerSheet(runningMinutes?: number) {
  const app = await launchPlayerScreen();
  if (runningMinutes) {
    await performAction(() =>
      app.timer.startTimer({ mode: "minutes", minutes: runningMinutes }),
    );
  }
  await pressControl(/^Sleep timer/);
  return app;
}

async function enterCustomLength(text: string) {
  await pressControl("Custom", "radio");
  fireEvent.changeText(screen.getByLabelText("Minutes (1 to 240)"), text);
}

test("shows the countdown and the time of the fade", async () => {
  const app = await openTimerSheet(30);
  await advanceSeconds(app, 50);
  expect(screen.getByRole("timer")).toHaveTextContent("29:10");
  expect(screen.getByText("Fades out at 22:30")).toBeOnTheScreen();
});

test("+ 10 min extends the countdown", async () => {
  await openTimerSheet(30);
  await pressControl("+ 10 min");
  expect(screen.getByRole("timer")).toHaveTextContent("40:00");
});

test("Cancel timer removes the timer", async () => {
  const { timer } = await openTimerSheet(30);
  await pressControl("Cancel timer");
  expect(timer.getTimer()).toBeNull();
});

test("End of chapter counts down the rest of the chapter", async () => {
  await openTimerSheet();
  await pressControl(/^End of chapter/, "radio");
  expect(screen.getByLabelText("Sleep timer: 1 h left")).toBeOnTheScreen();
});

test.each([1, 240])("starts a custom timer of %p minutes", async (minutes) => {
  const { timer } = await openTimerSheet();
  await enterCustomLength(String(minutes));
  await pressControl("Start timer");
  expect(timer.getTimer().selection).toEqual({ mode: "minutes", minutes });
});

test.each(["0", "241", "2.5", "soon"])(
  "explains the invalid length %p",
  async (text) => {
    await openTimerSheet();
    await enterCustomLength(text);
    expect(screen.getByRole("alert")).toHaveTextContent(/from 1 to 240/);
    expect(screen.getByLabelText("Start timer")).toBeDisabled();
  },
);

test("the hours of Start every night are editable across midnight", async () => {
  const { context } = await openTimerSheet();
  await performAction(() =>
    updateSettings(context, { autoTimerStartMinuteOfDay: 0 }),
  );
  await pressControl(/^Start every night/, "switch");
  await pressControl("Start earlier than 00:00");
  await pressControl("End later than 06:00");
  expect(
    screen.getByText("When you press play from 23:30 to 06:30"),
  ).toBeOnTheScreen();
});
