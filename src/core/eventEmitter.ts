export type Unsubscribe = () => void;

/** `Events` maps each event name to its payload type. */
export interface EventSource<Events> {
  addListener<Name extends keyof Events>(
    name: Name,
    listener: (payload: Events[Name]) => void,
  ): Unsubscribe;
}

export interface EventEmitter<Events> extends EventSource<Events> {
  /** Calls the listeners synchronously, in the order they were added. */
  emitEvent<Name extends keyof Events>(
    name: Name,
    ...payload: Events[Name] extends void ? [] : [Events[Name]]
  ): void;
}

export function createEventEmitter<Events>(): EventEmitter<Events> {
  const listenersByName = new Map<
    keyof Events,
    Set<(payload: never) => void>
  >();

  return {
    addListener(name, listener) {
      const listeners = listenersByName.get(name) ?? new Set();
      listenersByName.set(name, listeners.add(listener));
      return () => {
        listeners.delete(listener);
      };
    },
    emitEvent(name, ...payload) {
      for (const listener of [...(listenersByName.get(name) ?? [])]) {
        listener(payload[0] as never);
      }
    },
  };
}
