import { computeSum } from "../../../core/math";
import type { Store } from "../../../core/ServiceContext";
import { bookDownloadsAtom, receivedBytesAtom } from "../atoms/downloadAtoms";
import type { BookDownload } from "./DownloadService";
import { isJobPending, isSectionJob, type TrackedJob } from "./jobScheduling";

/** Returns a copy of `map` in which `key` has `value`, or is absent when `value` is null. */
function replaceEntry<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | null,
): ReadonlyMap<string, Value> {
  const copy = new Map(map);
  if (value === null) {
    copy.delete(key);
  } else {
    copy.set(key, value);
  }
  return copy;
}

function getReceivedBytes({ state, bytes, receivedBytes }: TrackedJob): number {
  if (state === "downloading") {
    return Math.min(receivedBytes, bytes);
  }
  return state === "done" ? bytes : 0;
}

/** Returns null when every section of the book is done. */
function summarizeJobs(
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
    totalBytes: computeSum(sectionJobs.map(({ bytes }) => bytes)),
    isActive: sectionJobs.some(isJobPending),
    error: sectionJobs.find(({ state }) => state === "failed")?.error ?? null,
  };
}

export function publishReceivedBytes(
  store: Store,
  bookId: string,
  jobs: TrackedJob[],
): void {
  const receivedBytes = computeSum(
    jobs.filter(isSectionJob).map(getReceivedBytes),
  );
  store.set(receivedBytesAtom, (map) =>
    replaceEntry(map, bookId, receivedBytes),
  );
}

export function publishJobStates(
  store: Store,
  bookId: string,
  jobs: TrackedJob[],
): void {
  store.set(bookDownloadsAtom, (map) =>
    replaceEntry(map, bookId, summarizeJobs(bookId, jobs)),
  );
  publishReceivedBytes(store, bookId, jobs);
}
