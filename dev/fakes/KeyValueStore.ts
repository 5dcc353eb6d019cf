/** The part of Map that the fakes store their data in. The preview's version persists, and returns promises from its writes. */
export interface KeyValueStore<Value> {
  keys(): Iterable<string>;
  get(key: string): Value | undefined;
  set(key: string, value: Value): unknown;
  delete(key: string): unknown;
}
