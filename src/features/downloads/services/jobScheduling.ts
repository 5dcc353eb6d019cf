import { MS_PER_SECOND } from "../../../core/time/constants";
import { getElapsedMs } from "../../../core/time/elapsedTime";
import type { DownloadJob } from "../../../models/DownloadJob";

const MAX_CONCURRENT_SECTION_COUNT = 2;
const MAX_CONCURRENT_COVER_COUNT = 1;

/** The backoff before each retry. */
export const RETRY_DELAYS_SEC = [2, 8, 30];

/** A job with the state that lasts only as long as the process. */
export interface TrackedJob extends DownloadJob {
  receivedBytes: number;
  retryCount: number;
  lastFailureAtMs: number;
}

export function isJobPending({ state }: DownloadJob): boolean {
  return state === "queued" || state === "downloading";
}

export function isSectionJob({ chapterIndex }: DownloadJob): boolean {
  return chapterIndex !== null;
}

function isInBackoff(job: TrackedJob, nowMs: number): boolean {
  const elapsedSec = getElapsedMs(job.lastFailureAtMs, nowMs) / MS_PER_SECOND;
  return (
    job.retryCount > 0 && elapsedSec < RETRY_DELAYS_SEC[job.retryCount - 1]
  );
}

/** A section keeps its slot during a backoff, so that sections arrive in order. Covers have their own slot. */
export function selectJobsToStart(
  jobs: TrackedJob[],
  nowMs: number,
): TrackedJob[] {
  function fillSlots(group: TrackedJob[], slotCount: number): TrackedJob[] {
    const runningJobs = group.filter(({ state }) => state === "downloading");
    return group
      .filter(({ state }) => state === "queued")
      .slice(0, slotCount - runningJobs.length);
  }

  const isDue = (job: TrackedJob): boolean =>
    job.state === "downloading" || !isInBackoff(job, nowMs);
  const sectionJobs = jobs.filter(isSectionJob);
  const coverJobs = jobs.filter((job) => !isSectionJob(job));
  return [
    ...fillSlots(coverJobs.filter(isDue), MAX_CONCURRENT_COVER_COUNT),
    ...fillSlots(sectionJobs, MAX_CONCURRENT_SECTION_COUNT).filter(isDue),
  ];
}
