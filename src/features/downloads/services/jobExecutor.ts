import { readAudioMetadata } from "../../../core/audio/audioMetadata";
import { updateBook } from "../../../core/database/repositories/bookRepository";
import { updateDownloadJob } from "../../../core/database/repositories/downloadJobRepository";
import { assertFreeSpace } from "../../../core/freeSpace";
import type { SqlExecutor } from "../../../core/platform/Database";
import type { DownloadRequest } from "../../../core/platform/FileDownloader";
import { invalidateScope } from "../../../core/queryClient";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getBookDirectory } from "../../../core/storagePaths";
import { createTaskQueue } from "../../../core/taskQueue";
import type { DownloadJob } from "../../../models/DownloadJob";
import type { TimelineChange } from "../../../models/TimelineChange";
import type { PlayerService } from "../../player/services/PlayerService";
import { publishTimeline, saveSection } from "./sectionSaving";

/** The server converts every cover to JPEG. */
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Makes one attempt at `job` and resolves to the file's size. A failed attempt leaves no file. */
export type JobExecutor = (
  job: DownloadJob,
  transfer: Pick<DownloadRequest, "signal" | "onProgress">,
) => Promise<number>;

function getJobPath(job: DownloadJob, extension: string): string {
  return `${getBookDirectory(job.bookId)}/${job.chapterIndex ?? "cover"}.${extension}`;
}

function getTemporaryPath(job: DownloadJob): string {
  return getJobPath(job, "part");
}

export function createJobExecutor(
  context: ServiceContext,
  player: PlayerService,
  onTimelineChange: (change: TimelineChange) => void,
): JobExecutor {
  const { database, logger, queryClient } = context;
  const { fileDownloader, fileSystem } = context.platform;
  const timelineQueue = createTaskQueue();

  /** The file is stored by then, so a failure must not fail the job. */
  function logPublishError(error: unknown): void {
    logger.logError("download.publishFailed", error);
  }

  async function deleteOnFailure<Result>(
    path: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await task();
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
  }

  /** Renames the temporary file, then runs `saveRows` and completes the job in one transaction. */
  function commitFile<Result>(
    job: DownloadJob,
    filePath: string,
    saveRows: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return deleteOnFailure(filePath, async () => {
      await fileSystem.moveFile(getTemporaryPath(job), filePath);
      return database.runTransaction(async (transaction) => {
        await updateDownloadJob(transaction, job.id, {
          state: "done",
          bytes: job.bytes,
        });
        return saveRows(transaction);
      });
    });
  }

  async function storeSection(job: DownloadJob, index: number): Promise<void> {
    const { extension, durationSec } = await readAudioMetadata(
      fileSystem,
      getTemporaryPath(job),
    );
    const filePath = getJobPath(job, extension);
    const section = { bookId: job.bookId, index, filePath, durationSec };
    await timelineQueue.enqueueTask(async () => {
      const savedSection = await commitFile(job, filePath, (transaction) =>
        saveSection(transaction, section),
      );
      await publishTimeline(
        context,
        player,
        savedSection,
        onTimelineChange,
      ).catch(logPublishError);
    });
  }

  async function storeCover(job: DownloadJob): Promise<void> {
    const signature = await fileSystem.readBytes(
      getTemporaryPath(job),
      0,
      JPEG_SIGNATURE.length,
    );
    if (JPEG_SIGNATURE.some((byte, index) => byte !== signature[index])) {
      throw new TypeError(`The body of ${job.url} is not a JPEG image`);
    }
    const coverPath = getJobPath(job, "jpg");
    await commitFile(job, coverPath, (transaction) =>
      updateBook(transaction, job.bookId, { coverPath }),
    );
    invalidateScope(queryClient, "books");
    await player.reloadBook(job.bookId).catch(logPublishError);
  }

  return (job, transfer) => {
    const destinationPath = getTemporaryPath(job);
    return deleteOnFailure(destinationPath, async () => {
      await assertFreeSpace(fileSystem, job.bytes);
      await fileSystem.createDirectory(getBookDirectory(job.bookId));
      await fileDownloader.downloadFile({
        url: job.url,
        destinationPath,
        ...transfer,
      });
      const bytes = await fileSystem.getFileSize(destinationPath);
      await (job.chapterIndex === null
        ? storeCover({ ...job, bytes })
        : storeSection({ ...job, bytes }, job.chapterIndex));
      return bytes;
    });
  };
}
