import { act } from "@testing-library/react-native";

import { type BookOptions, buildBook } from "../../dev/samples/bookBuilder";
import { createRuntimeLoader } from "../../src/app/runtimeLoader";
import { visibleToastAtom } from "../../src/atoms/toastAtoms";
import { insertBook } from "../../src/core/database/repositories/bookRepository";
import { invalidateScope } from "../../src/core/queryClient";
import {
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from "../../src/core/time/constants";
import {
  createTestPlatform,
  type DeviceState,
  flushPromises,
} from "./testPlatform";

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts every service on fakes, with no component mounted. */
export async function launchApp(platform = createTestPlatform()) {
  const runtime = await createRuntimeLoader(platform)();
  await flushPromises();
  return { ...runtime, platform };
}

/** Force-quits `app` and launches a new process on the same device. */
export function relaunchApp(app: TestApp, changes?: DeviceState) {
  return launchApp(
    createTestPlatform({ ...app.platform.captureDeviceState(), ...changes }),
  );
}

/** Runs `action` and all the work that it causes, renders included. */
export async function performAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

export function advanceSeconds(app: TestApp, seconds: number) {
  return performAction(() =>
    app.platform.clock.advanceTime(seconds * MS_PER_SECOND),
  );
}

export function advanceMinutes(app: TestApp, minutes: number) {
  return advanceSeconds(app, minutes * SECONDS_PER_MINUTE);
}

export async function addBook({ context }: TestApp, options?: BookOptions) {
  const { book, chapters } = buildBook(options);
  for (const { filePath } of chapters.filter(
    ({ isAvailable }) => isAvailable,
  )) {
    await context.platform.fileSystem.writeBytes(filePath, new Uint8Array(1));
  }
  await context.database.runTransaction((transaction) =>
    insertBook(transaction, { book, chapters }),
  );
  invalidateScope(context.queryClient, "books");
  return { book, chapters };
}

/** Launches the app with a new book playing from `positionSec`. */
export async function launchPlayingApp({
  positionSec = 0,
  ...options
}: BookOptions & { positionSec?: number } = {}) {
  const app = await launchApp();
  const { book, chapters } = await addBook(app, options);
  await app.player.restorePosition(book.id, positionSec);
  await app.player.startPlayback();
  await flushPromises();
  return { ...app, book, chapters };
}

export function getToast({ context }: TestApp) {
  return context.store.get(visibleToastAtom);
}
