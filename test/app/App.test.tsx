import { render, screen } from "@testing-library/react-native";

import { createFakeDatabase } from "../../dev/fakes/fakeDatabase";
import { App } from "../../src/app/App";
import { createRuntimeLoader } from "../../src/app/runtimeLoader";
import { showToast } from "../../src/atoms/toastAtoms";
import { freezeTimers, pressControl, renderApp } from "../support/renderApp";
import { launchPlayingApp, performAction } from "../support/testApp";
import { createTestPlatform } from "../support/testPlatform";

// SQLite's WebAssembly compiles in real time, which findBy queries do not wait for under frozen timers.
beforeAll(() => createFakeDatabase().openConnection());
beforeEach(freezeTimers);

test("explains a database file that cannot be read", async () => {
  const platform = createTestPlatform({
    databaseContent: new Uint8Array(4096).fill(7),
  });
  render(<App loadRuntime={createRuntimeLoader(platform)} />);
  expect(
    await screen.findByText("Couldn’t open your Library"),
  ).toBeOnTheScreen();
});

test("Retry opens the Library once the database opens", async () => {
  const platform = createTestPlatform();
  const openConnection = jest
    .spyOn(platform.database, "openConnection")
    .mockRejectedValue(new Error("Injected failure"));
  render(<App loadRuntime={createRuntimeLoader(platform)} />);
  await screen.findByText("Couldn’t open your Library");

  openConnection.mockRestore();
  await pressControl("Retry");

  expect(
    await screen.findByRole("heading", { name: "Library" }),
  ).toBeOnTheScreen();
});

test("a render error shows a message while the book keeps playing", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const app = await launchPlayingApp();
  await renderApp(app);

  await performAction(() =>
    showToast(app.context, { message: { invalid: "child" } }),
  );

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  expect(app.platform.audioEngine.isPlaying()).toBe(true);
});
