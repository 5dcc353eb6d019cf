import { EventEmitter } from "node:events";

import { flushPromises } from "../../support/testPlatform";

const emitter = new EventEmitter();

beforeEach(() => {
  emitter.removeAllListeners();
});

/** Returns the subscription functions that codegen gives a module for `eventNames`. */
export function createEventMethods(...eventNames: string[]) {
  const createMethod = (eventName: string) => (listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
  return Object.fromEntries(
    eventNames.map((eventName) => [eventName, createMethod(eventName)]),
  );
}

export function emitNativeEvent(eventName: string, payload?: unknown) {
  emitter.emit(eventName, payload);
}

export async function emitTicks(tickCount: number) {
  for (let index = 0; index < tickCount; index++) {
    emitNativeEvent("onTick");
    await flushPromises();
  }
  await flushPromises();
}
