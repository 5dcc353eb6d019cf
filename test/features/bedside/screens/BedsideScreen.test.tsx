import { fireEvent, screen } from "@testing-library/react-native";

import { buildWeakSignalFeed } from "../../../../dev/samples/heartRateFeeds";
import { setPremium } from "../../../../dev/samples/premium";
import { PaywallScreen } from "../../../../src/features/subscription/screens/PaywallScreen";
import {
  getLatestNight,
  launchBedtimeApp,
  launchNightApp,
} from "../../../support/nightScenarios";
import { openPlayer } from "../../../support/playerScenarios";
import { pressControl } from "../../../support/renderApp";
import {
  advanceMinutes,
  launchPlayingApp,
  performAction,
} from "../../../support/testApp";

async function openBedside(launch = launchPlayingApp) {
  const app = await launch();
  await openPlayer(app);
  await pressControl("Bedside Mode");
  return app;
}

/** Taps `elements` in quick succession, then lets the double-tap timeout pass. */
async function tapElements(...elements) {
  await performAction(() => {
    jest.useFakeTimers();
    elements.forEach((element) => fireEvent.press(element));
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
}

const queryExitHint = () => screen.queryByText("Tap twice to exit");

test("dims the display while it is open", async () => {
  const { display } = (await openBedside()).platform;
  expect(display.isDimmed()).toBe(true);
  await tapElements(queryExitHint(), queryExitHint());
  expect(display.isDimmed()).toBe(false);
});

test("one tap on the button pauses", async () => {
  const { platform } = await openBedside();
  await tapElements(screen.getByLabelText("Pause"));
  expect(platform.audioEngine.isPlaying()).toBe(false);
});

test("two separate taps do not exit", async () => {
  await openBedside();
  await tapElements(queryExitHint());
  await tapElements(queryExitHint());
  expect(queryExitHint()).toBeOnTheScreen();
});

test("a double tap on the button exits without pausing", async () => {
  const { platform } = await openBedside();
  const button = screen.getByLabelText("Pause");
  await tapElements(button, button);
  expect(queryExitHint()).toBeNull();
  expect(platform.audioEngine.isPlaying()).toBe(true);
});

test("a screen reader exits with one activation", async () => {
  await openBedside();
  await performAction(() =>
    fireEvent(
      screen.getByLabelText("Exit Bedside Mode"),
      "accessibilityAction",
      {
        nativeEvent: { actionName: "activate" },
      },
    ),
  );
  expect(queryExitHint()).toBeNull();
});

test("starts the last-used timer and shows its remaining minutes", async () => {
  const app = await openBedside();
  await tapElements(screen.getByLabelText("Set timer for 30 min"));
  await advanceMinutes(app, 1);
  expect(screen.getByRole("timer")).toHaveTextContent("29 min");
});

describe("Start night", () => {
  test("starts the night and the book", async () => {
    const { platform } = await openBedside(launchBedtimeApp);
    await tapElements(screen.getByRole("switch"));
    expect(screen.getByRole("switch")).toBeChecked();
    expect(platform.audioEngine.isPlaying()).toBe(true);
  });

  test("leads a free user to the Paywall", async () => {
    await openBedside();
    await tapElements(screen.getByRole("switch"));
    expect(screen.UNSAFE_queryByType(PaywallScreen)).not.toBeNull();
  });

  test.each([
    ["notPaired", "Pair a watch to use auto-pause.", true],
    ["appNotInstalled", /Install Dozemark on your watch/, true],
    ["permissionDenied", "Allow heart-rate access in system settings.", true],
    ["unreachable", /Watch disconnected/, false],
  ])(
    "gives the next step for the watch status %s",
    async (status, hint, disabled) => {
      const { platform } = await openBedside(launchBedtimeApp);
      await performAction(() => platform.watchConnection.setStatus(status));
      expect(
        screen.getByRole("switch", { name: hint, disabled }),
      ).toBeOnTheScreen();
    },
  );

  test("reports a weak signal", async () => {
    const app = await openBedside(() =>
      launchNightApp({ feed: buildWeakSignalFeed() }),
    );
    await advanceMinutes(app, 12);
    expect(screen.getByText(/^Watch signal weak\./)).toBeOnTheScreen();
  });

  test("can be switched off after Premium and the watch are gone", async () => {
    const app = await openBedside(launchNightApp);
    await performAction(() => setPremium(app, false));
    await performAction(() =>
      app.platform.watchConnection.setStatus("notPaired"),
    );
    await tapElements(screen.getByRole("switch"));
    expect(getLatestNight(app).state).toBe("ended");
  });
});
