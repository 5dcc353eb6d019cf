import { listBookIds } from "../../../core/database/repositories/libraryRepository";
import type { ServiceContext } from "../../../core/ServiceContext";
import { BOOKS_DIRECTORY, getBookDirectory } from "../../../core/storagePaths";

/**
 * Deletes the book directories that an interrupted import or deletion left without a row. Only
 * those that exist at launch are candidates, and the work waits for the first clock tick, so that
 * it does not delay the first screen. The returned function starts it early, and resolves when it is done.
 */
export function scheduleOrphanCleanup({
  database,
  logger,
  platform: { clock, fileSystem },
}: ServiceContext): () => Promise<void> {
  const logFailure = (error: unknown): void =>
    logger.logError("storage.cleanupFailed", error);
  const launchEntries = fileSystem
    .listDirectory(BOOKS_DIRECTORY)
    .catch(logFailure);
  const stopListening = clock.addListener("tick", completeCleanup);
  let cleanup: Promise<void> | null = null;

  async function deleteOrphans(): Promise<void> {
    const entries = (await launchEntries) ?? [];
    const bookIds = new Set(await listBookIds(database));
    for (const { name } of entries) {
      if (!bookIds.has(name)) {
        await fileSystem.deletePath(getBookDirectory(name)).catch(logFailure);
      }
    }
  }

  function completeCleanup(): Promise<void> {
    stopListening();
    cleanup ??= deleteOrphans().catch(logFailure);
    return cleanup;
  }

  return completeCleanup;
}
