import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { performAction, type TestApp } from "./testApp";
import { flushPromises } from "./testPlatform";

/** Mounts the whole component tree on the running `app`. */
export async function renderApp(app: TestApp) {
  render(<App loadRuntime={async () => app} />);
  await performAction(flushPromises);
  await performAction(flushPromises);
}

/** Presses a control. On iOS, which Jest simulates, a tab has the role "button". */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
  // A screen that the press opened has only now started its queries.
  await performAction(flushPromises);
}
