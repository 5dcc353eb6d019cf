import { pressControl, renderApp } from "./renderApp";
import { launchPlayingApp, type TestApp } from "./testApp";

/** Mounts `app` and opens the Player from the mini-player. */
export async function openPlayer(app: TestApp) {
  await renderApp(app);
  await pressControl(/^Open player/);
}

/** Launches the app on the Player, with a new book playing. */
export async function launchPlayerScreen(
  options?: Parameters<typeof launchPlayingApp>[0],
) {
  const app = await launchPlayingApp(options);
  await openPlayer(app);
  return app;
}
