import { performAction, type TestApp } from "./testApp";
import type { TestPlatform } from "./testPlatform";

/** Returns a promise that stays pending until `releaseBarrier` is called. */
export function createBarrier() {
  let resolveBarrier: () => void;
  const barrier = new Promise<void>((resolve) => {
    resolveBarrier = resolve;
  });
  return { barrier, releaseBarrier: () => performAction(resolveBarrier) };
}

/** Delays every later SQL statement until the returned function is called. */
export function blockDatabase({ context }: TestApp) {
  const { barrier, releaseBarrier } = createBarrier();
  void context.database.runTransaction(() => barrier);
  return releaseBarrier;
}

/** Delays every later `activateSession` until the returned function is called. */
export function blockSessionActivation({ platform }: TestApp) {
  const { barrier, releaseBarrier } = createBarrier();
  jest.spyOn(platform.audioSession, "activateSession").mockReturnValue(barrier);
  return releaseBarrier;
}

/**
 * Makes SQL, session activation and the engine's asynchronous calls wait, as they do on a phone.
 * Returns the pending calls: removing and invoking one lets it proceed. `isEnabled` is read at each call.
 */
export function deferPlatformCalls(
  { audioEngine, audioSession, database }: TestPlatform,
  isEnabled: () => boolean,
) {
  const pendingCalls: (() => void)[] = [];
  const { openConnection } = database;
  const { closeFile, openFile, pausePlayback, startPlayback } = audioEngine;
  let shouldPlay = false;

  function deferFunction<Parameters extends unknown[], Result>(
    call: (...parameters: Parameters) => Promise<Result>,
  ) {
    return async (...parameters: Parameters) => {
      if (isEnabled()) {
        await new Promise<void>((resolve) => pendingCalls.push(resolve));
      }
      return call(...parameters);
    };
  }

  database.openConnection = async () => ({
    executeSql: deferFunction((await openConnection()).executeSql),
  });
  audioSession.activateSession = deferFunction(audioSession.activateSession);
  audioEngine.openFile = deferFunction(openFile);
  audioEngine.startPlayback = () => {
    shouldPlay = true;
    return deferFunction(async () =>
      shouldPlay ? startPlayback() : undefined,
    )();
  };
  audioEngine.pausePlayback = () => {
    shouldPlay = false;
    pausePlayback();
  };
  audioEngine.closeFile = () => {
    shouldPlay = false;
    closeFile();
  };
  return pendingCalls;
}
