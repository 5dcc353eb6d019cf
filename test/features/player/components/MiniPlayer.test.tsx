import { screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "../../../support/renderApp";
import {
  launchApp,
  launchPlayingApp,
  performAction,
} from "../../../support/testApp";

test("is absent until a book is loaded", async () => {
  await renderApp(await launchApp());
  expect(screen.queryByLabelText(/^Open player/)).toBeNull();
});

test("shows the chapter and its remaining time at the book's speed", async () => {
  await renderApp(await launchPlayingApp({ positionSec: 5400, speed: 2 }));
  expect(screen.getByText("Chapter 2 · 15 min left")).toBeOnTheScreen();
});

test("pauses the book", async () => {
  const app = await launchPlayingApp();
  await renderApp(app);
  await pressControl("Pause");
  expect(app.platform.audioEngine.isPlaying()).toBe(false);
});

test("says why playback stopped by itself", async () => {
  const app = await launchPlayingApp();
  await renderApp(app);
  await performAction(app.platform.audioEngine.failDecoding);
  expect(screen.getByText("Couldn’t play this chapter")).toBeOnTheScreen();
});
