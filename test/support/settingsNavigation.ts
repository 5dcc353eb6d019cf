import { openTab, pressControl, renderApp } from "./renderApp";
import type { TestApp } from "./testApp";

/** Mounts the app, opens the Settings tab and presses each of `controlNames` in turn. */
export async function openSettings(
  app: TestApp,
  ...controlNames: (string | RegExp)[]
) {
  await renderApp(app);
  await openTab("Settings");
  for (const name of controlNames) {
    await pressControl(name);
  }
}
