import { performAction, type TestApp } from "./testApp";

function createBarrier() {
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
