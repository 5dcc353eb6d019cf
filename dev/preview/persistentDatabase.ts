import type { Database } from "../../src/core/platform/Database";
import { createFakeDatabase } from "../fakes/fakeDatabase";
import { openPersistentStore } from "./persistentStore";

const CONTENT_KEY = "content";

/** SQLite in memory, with a snapshot stored after each burst of commits. */
export async function createPersistentDatabase(): Promise<Database> {
  const store = await openPersistentStore<Uint8Array>("database");
  const database = createFakeDatabase(
    store.get(CONTENT_KEY),
    () => void saveSnapshots(),
  );
  let hasUnsavedCommit = false;
  let isSaving = false;

  async function saveSnapshots(): Promise<void> {
    hasUnsavedCommit = true;
    if (isSaving) {
      return;
    }
    isSaving = true;
    try {
      // An open transaction calls this function again when it commits.
      while (hasUnsavedCommit && !database.isInTransaction()) {
        hasUnsavedCommit = false;
        await store.set(CONTENT_KEY, database.exportContent());
      }
    } finally {
      isSaving = false;
    }
  }

  return database;
}
