import { screen } from "@testing-library/react-native";

import { launchDownloadingApp } from "../support/downloads";
import { openTab, pressControl, renderApp } from "../support/renderApp";

test("shows the offline banner in Discover while Library still plays a downloaded book", async () => {
  const app = await launchDownloadingApp();
  app.platform.networkMonitor.setOnline(false);
  await renderApp(app);

  await openTab("Discover");
  expect(screen.getByText("Discover needs a connection")).toBeOnTheScreen();

  await pressControl("Open Library");
  await pressControl(/^The Secret Garden/);
  await pressControl(/Chapter 1/);
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});
