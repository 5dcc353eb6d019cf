import {
  type NightChanges,
  updateNight,
} from "../../../../core/database/repositories/nightRepository";
import type { SqlExecutor } from "../../../../core/platform/Database";
import { invalidateScope } from "../../../../core/queryClient";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { getElapsedMs } from "../../../../core/time/elapsedTime";
import type { Night } from "../../../../models/Night";
import { activeNightAtom, latestNightAtom } from "../../atoms/nightAtoms";

/** Adds 2 commits a minute to the 12 of progress saving. */
const FLUSH_INTERVAL_MS = 30_000;

export type NightWrite = (transaction: SqlExecutor) => Promise<void>;

/**
 * Holds the latest night in memory and writes behind it, so a failing database cannot prevent an
 * auto-pause. Buffered writes keep their order and are retried until they commit.
 */
export interface NightStore {
  getActiveNight(): Night | null;
  /** Changes the latest night at once, and flushes. */
  changeNight(changes: NightChanges): void;
  /** Stores `changes` to any night atomically with `relatedWrite`. A failure changes nothing. */
  commitChanges(
    nightId: string,
    changes: NightChanges,
    relatedWrite?: NightWrite,
  ): Promise<void>;
  /** Adds `write` to the next commit, unless it is already buffered. */
  bufferWrite(write: NightWrite): void;
  flushWrites(): void;
  /** Runs `task` after the buffered writes, in the same transaction. `task` is not retried. */
  runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export function createNightStore(context: ServiceContext): NightStore {
  const { database, logger, queryClient, store } = context;
  const { appLifecycle, clock } = context.platform;
  let bufferedWrites = new Set<NightWrite>();
  let flushedAtMs = clock.getTimeMs();

  function invalidateQueries(): void {
    if (appLifecycle.isInForeground()) {
      invalidateScope(queryClient, "nights");
    }
  }

  async function runTransaction<Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    let writes: NightWrite[] = [];
    try {
      return await database.runTransaction(async (transaction) => {
        writes = [...bufferedWrites];
        bufferedWrites.clear();
        for (const write of writes) {
          await write(transaction);
        }
        return task(transaction);
      });
    } catch (error) {
      bufferedWrites = new Set([...writes, ...bufferedWrites]);
      throw error;
    } finally {
      invalidateQueries();
    }
  }

  function flushWrites(): void {
    flushedAtMs = clock.getTimeMs();
    if (bufferedWrites.size > 0) {
      logger.logRejection(
        "night.saveFailed",
        runTransaction(async () => undefined),
      );
    }
  }

  function publishChanges(nightId: string, changes: NightChanges): void {
    store.set(latestNightAtom, (night) =>
      night?.id === nightId ? { ...night, ...changes } : night,
    );
  }

  appLifecycle.addListener("enteredForeground", invalidateQueries);
  clock.addListener("tick", () => {
    if (getElapsedMs(flushedAtMs, clock.getTimeMs()) >= FLUSH_INTERVAL_MS) {
      flushWrites();
    }
  });

  return {
    getActiveNight: () => store.get(activeNightAtom),
    flushWrites,
    runTransaction,

    bufferWrite(write) {
      bufferedWrites.add(write);
    },

    changeNight(changes) {
      const nightId = store.get(latestNightAtom)?.id;
      if (nightId !== undefined) {
        bufferedWrites.add((transaction) =>
          updateNight(transaction, nightId, changes),
        );
        flushWrites();
        publishChanges(nightId, changes);
      }
    },

    async commitChanges(nightId, changes, relatedWrite) {
      await runTransaction(async (transaction) => {
        await updateNight(transaction, nightId, changes);
        await relatedWrite?.(transaction);
      });
      publishChanges(nightId, changes);
    },
  };
}
