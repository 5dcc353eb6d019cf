import { MS_PER_SECOND } from "../../../core/time/constants";
import type { DownloadJob } from "../../../models/DownloadJob";
import type { BookDownload } from "./DownloadService";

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

function isSectionJob({ chapterIndex }: DownloadJob): boolean {
  return chapterIndex !== null;
}

function isInBackoff(job: TrackedJob, nowMs: number): boolean {
  // The absolute value keeps a clock that is set back from extending the backoff.
  const elapsedSec = Math.abs(nowMs - job.lastFailureAtMs) / MS_PER_SECOND;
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

function getReceivedBytes({ state, bytes, receivedBytes }: TrackedJob): number {
  if (state === "downloading") {
    return Math.min(receivedBytes, bytes);
  }
  return state === "done" ? bytes : 0;
}

/** Returns null when every section of the book is done. */
export function summarizeJobs(
  bookId: string,
  jobs: TrackedJob[],
): BookDownload | null {
  const sectionJobs = jobs.filter(isSectionJob);
  const doneJobs = sectionJobs.filter(({ state }) => state === "done");
  if (doneJobs.length === sectionJobs.length) {
    return null;
  }
  return {
    bookId,
    sectionStates: sectionJobs.map(({ state }) => state),
    doneSectionCount: doneJobs.length,
    receivedBytes: sectionJobs.reduce(
      (sum, job) => sum + getReceivedBytes(job),
      0,
    ),
    totalBytes: sectionJobs.reduce((sum, { bytes }) => sum + bytes, 0),
    isActive: sectionJobs.some(isJobPending),
    error: sectionJobs.find(({ state }) => state === "failed")?.error ?? null,
  };
}
