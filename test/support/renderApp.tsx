import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { performAction, type TestApp } from "./testApp";
import { flushPromises } from "./testPlatform";

/** List batching and animations would otherwise update the tree between act() calls. */
export function freezeTimers() {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
}

/** Mounts the whole component tree on the running `app`. */
export async function renderApp(app: TestApp) {
  freezeTimers();
  render(<App loadRuntime={async () => app} />);
  await performAction(flushPromises);
  await performAction(flushPromises);
}

export async function pressControl(name: string | RegExp, role = "button") {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
  // A screen that the press opened has only now started its queries.
  await performAction(flushPromises);
}

export async function enterText(label: string, text: string) {
  await performAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
  // A query that depends on the text has only now started.
  await performAction(flushPromises);
}

export async function openTab(name: string) {
  // A screen may have a button of the same name, before the bar.
  const tab = screen.getAllByRole("button", { name }).at(-1);
  // Paper's bar ignores presses until it has been measured.
  await performAction(() =>
    fireEvent(tab, "layout", {
      nativeEvent: { layout: { width: 390, height: 80 } },
    }),
  );
  await performAction(() => fireEvent.press(tab));
  await performAction(flushPromises);
}

/** Runs the tree's pending timeouts, such as the one that tells a single tap from a double tap. */
export function runPendingTimers() {
  return performAction(() => jest.runOnlyPendingTimers());
}
