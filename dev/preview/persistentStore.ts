import { clear, del, entries, set } from "idb-keyval";

import type { KeyValueStore } from "../fakes/KeyValueStore";

let isErased = false;

/** A map that is mirrored to IndexedDB, so it survives a reload. */
export async function openPersistentStore<Value>(
  storeName: string,
): Promise<KeyValueStore<Value>> {
  const storedEntries = await entries<[string, string], Value>();
  const values = new Map(
    storedEntries
      .filter(([[name]]) => name === storeName)
      .map(([[, key], value]) => [key, value]),
  );

  return {
    keys: () => values.keys(),
    get: (key) => values.get(key),
    async set(key, value) {
      values.set(key, value);
      if (!isErased) {
        await set([storeName, key], value);
      }
    },
    async delete(key) {
      values.delete(key);
      await del([storeName, key]);
    },
  };
}

/** Erases everything that the preview stored, and reloads it as a fresh install. */
export async function reinstallApp(): Promise<void> {
  isErased = true;
  await clear();
  localStorage.clear();
  location.reload();
}
