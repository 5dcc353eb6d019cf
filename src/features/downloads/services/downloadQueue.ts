import { updateDownloadJob } from "../../../core/database/repositories/downloadJobRepository";
import { computeSum } from "../../../core/math";
import { DiskFullError } from "../../../core/platform/FileSystem";
import type { ServiceContext } from "../../../core/ServiceContext";
import type { DownloadError, DownloadJob } from "../../../models/DownloadJob";
import { loadedBookAtom } from "../../player/atoms/playerAtoms";
import type { JobExecutor } from "./jobExecutor";
import {
  isJobPending,
  RETRY_DELAYS_SEC,
  selectJobsToStart,
  type TrackedJob,
} from "./jobScheduling";
import { publishJobStates, publishReceivedBytes } from "./progressPublishing";

/** Runs the jobs of each book in turn, retries them and publishes their progress. */
interface DownloadQueue {
  /** Tracks a book's stored `jobs`. The book must be new to the queue, or suspended. */
  loadBook(bookId: string, jobs: DownloadJob[]): void;
  /** Aborts the book's transfers and resolves once they have ended. None starts before `loadBook`. */
  suspendBook(bookId: string): Promise<void>;
  requeueBook(bookId: string): void;
  /** The size of the files that are queued or downloading. */
  getPendingBytes(): number;
}

interface Attempt {
  abortController: AbortController;
  completion: Promise<void>;
}

export function startDownloadQueue(
  { database, logger, platform, store }: ServiceContext,
  executeJob: JobExecutor,
): DownloadQueue {
  const { appLifecycle, clock, networkMonitor } = platform;
  const jobsByBookId = new Map<string, TrackedJob[]>();
  const attempts = new Map<TrackedJob, Attempt>();
  const listBookJobs = (bookId: string): TrackedJob[] =>
    jobsByBookId.get(bookId) ?? [];

  /** The book in the player comes first, so that playback does not wait for other books. */
  function listAllJobs(): TrackedJob[] {
    const loadedBookId = store.get(loadedBookAtom)?.book.id;
    const jobs = [...jobsByBookId.values()].flat();
    return [
      ...jobs.filter(({ bookId }) => bookId === loadedBookId),
      ...jobs.filter(({ bookId }) => bookId !== loadedBookId),
    ];
  }

  function publishBook(bookId: string): void {
    const jobs = jobsByBookId.get(bookId);
    if (!jobs) {
      return;
    }
    publishJobStates(store, bookId, jobs);
    if (jobs.every(({ state }) => state === "done")) {
      jobsByBookId.delete(bookId);
    }
  }

  function failJobs(jobs: TrackedJob[], error: DownloadError): void {
    const changes = { state: "failed", error } as const;
    jobs.forEach((job) => Object.assign(job, changes));
    // If this write fails, the jobs are still queued at the next launch.
    logger.logRejection(
      "download.saveFailed",
      database.runTransaction(async (transaction) => {
        for (const { id } of jobs) {
          await updateDownloadJob(transaction, id, changes);
        }
      }),
    );
  }

  function handleFailure(job: TrackedJob, error: unknown): void {
    logger.logError("download.attemptFailed", error);
    if (error instanceof DiskFullError) {
      const queuedJobs = listBookJobs(job.bookId).filter(
        ({ state }) => state === "queued",
      );
      failJobs(queuedJobs, "diskFull");
    } else if (job.retryCount < RETRY_DELAYS_SEC.length) {
      job.retryCount += 1;
      job.lastFailureAtMs = clock.getTimeMs();
    } else {
      failJobs([job], "transferFailed");
    }
  }

  async function runAttempt(
    job: TrackedJob,
    signal: AbortSignal,
  ): Promise<void> {
    job.state = "downloading";
    job.receivedBytes = 0;
    try {
      job.bytes = await executeJob(job, {
        signal,
        onProgress(receivedBytes) {
          job.receivedBytes = receivedBytes;
        },
      });
      job.state = "done";
    } catch (error) {
      job.state = "queued";
      if (!signal.aborted) {
        handleFailure(job, error);
      }
    }
    attempts.delete(job);
    advanceQueue(job.bookId);
  }

  /** Starts the jobs that are due, then publishes their books and `changedBookIds`. */
  function advanceQueue(...changedBookIds: string[]): void {
    const dueJobs = networkMonitor.isOnline()
      ? selectJobsToStart(listAllJobs(), clock.getTimeMs())
      : [];
    for (const job of dueJobs) {
      const abortController = new AbortController();
      const completion = runAttempt(job, abortController.signal);
      attempts.set(job, { abortController, completion });
    }
    new Set([
      ...changedBookIds,
      ...dueJobs.map(({ bookId }) => bookId),
    ]).forEach(publishBook);
  }

  async function abortAttempt(job: TrackedJob): Promise<void> {
    const attempt = attempts.get(job);
    attempt?.abortController.abort();
    await attempt?.completion;
  }

  function resetRetryCounts(): void {
    for (const job of listAllJobs()) {
      job.retryCount = 0;
    }
  }

  // The system may end a background app's transfers without reporting an outage.
  appLifecycle.addListener("enteredForeground", resetRetryCounts);

  clock.addListener("tick", () => {
    advanceQueue();
    if (attempts.size > 0 && appLifecycle.isInForeground()) {
      jobsByBookId.forEach((jobs, bookId) =>
        publishReceivedBytes(store, bookId, jobs),
      );
    }
  });

  networkMonitor.addListener("connectivityChanged", ({ isOnline }) => {
    if (!isOnline) {
      // Transfers fail before the system reports the outage.
      resetRetryCounts();
      listAllJobs().forEach(abortAttempt);
    }
    advanceQueue();
  });

  return {
    loadBook(bookId, jobs) {
      jobsByBookId.set(
        bookId,
        jobs.map((job) => ({
          ...job,
          receivedBytes: 0,
          retryCount: 0,
          lastFailureAtMs: 0,
        })),
      );
      advanceQueue(bookId);
    },
    async suspendBook(bookId) {
      const jobs = listBookJobs(bookId);
      jobsByBookId.delete(bookId);
      await Promise.all(jobs.map(abortAttempt));
    },
    requeueBook(bookId) {
      for (const job of listBookJobs(bookId)) {
        if (job.state === "failed") {
          Object.assign(job, { state: "queued", error: null, retryCount: 0 });
        }
      }
      advanceQueue(bookId);
    },
    getPendingBytes: () =>
      computeSum(
        listAllJobs()
          .filter(isJobPending)
          .map(({ bytes }) => bytes),
      ),
  };
}
