import {
  type AudioMetadata,
  readAudioMetadata,
} from "../../../core/audio/audioMetadata";
import type { Clock } from "../../../core/platform/Clock";
import type { PickedFile } from "../../../core/platform/DocumentPicker";
import {
  DiskFullError,
  type FileSystem,
} from "../../../core/platform/FileSystem";
import { computeFingerprint } from "./fileFingerprint";
import { compareFileNames, getGroupKey, type StagedFile } from "./fileGrouping";

/** The share of a file's progress that its copy takes. Parsing takes the rest. */
const COPY_FRACTION = 0.8;

export class ImportCanceledError extends Error {
  name = "ImportCanceledError";
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** Of the whole batch, from 0 to 1. */
  fraction: number;
}

export interface StagingOptions {
  fileSystem: FileSystem;
  clock: Clock;
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
  /** The file is skipped and the batch continues. */
  onFileRejected(file: PickedFile, error: unknown): void;
}

/** The staged files of one book, in no particular order. */
export interface FileGroup {
  files: StagedFile[];
  cover: { stagingPath: string; extension: string } | null;
}

export function throwIfCanceled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ImportCanceledError("The import's signal was aborted");
  }
}

/** Reports once per percent of the file, because a parser makes thousands of reads. */
function createProgressReporter(
  { onProgress }: StagingOptions,
  file: Omit<ImportProgress, "fraction">,
): (fileFraction: number) => void {
  let reportedPercent: number | null = null;
  return (fileFraction) => {
    const percent = Math.floor(fileFraction * 100);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress({
        ...file,
        fraction: (file.fileIndex + fileFraction) / file.fileCount,
      });
    }
  };
}

/** The platform's copy reports no progress, so the size of its destination is polled. */
async function copyFile(
  { fileSystem, clock }: StagingOptions,
  { uri, sizeBytes }: PickedFile,
  stagingPath: string,
  onProgress: (copiedFraction: number) => void,
): Promise<void> {
  let isCopying = true;
  const stopPolling = clock.addListener("tick", async () => {
    // The destination does not exist until the provider starts to deliver the file.
    const copiedBytes = await fileSystem
      .getFileSize(stagingPath)
      .catch(() => 0);
    if (isCopying && sizeBytes) {
      onProgress(copiedBytes / sizeBytes);
    }
  });
  try {
    await fileSystem.copyPickedFile(uri, stagingPath);
  } finally {
    isCopying = false;
    stopPolling();
  }
}

/** Returns null for a rejected file. */
async function stageFile(
  options: StagingOptions,
  file: PickedFile,
  stagingPath: string,
  onProgress: (fileFraction: number) => void,
): Promise<AudioMetadata | null> {
  const { fileSystem, signal } = options;
  try {
    onProgress(0);
    await copyFile(options, file, stagingPath, (copiedFraction) =>
      onProgress(COPY_FRACTION * copiedFraction),
    );
    return await readAudioMetadata(fileSystem, stagingPath, (readFraction) => {
      throwIfCanceled(signal);
      onProgress(COPY_FRACTION + (1 - COPY_FRACTION) * readFraction);
    });
  } catch (error) {
    throwIfCanceled(signal);
    if (error instanceof DiskFullError) {
      throw error;
    }
    options.onFileRejected(file, error);
    await fileSystem.deletePath(stagingPath);
    return null;
  }
}

/** Copies `pickedFiles` into `stagingDirectory` one at a time, and groups the distinct readable ones by book. */
export async function stageFiles(
  options: StagingOptions,
  pickedFiles: PickedFile[],
  stagingDirectory: string,
): Promise<FileGroup[]> {
  const { fileSystem, signal } = options;
  const sortedFiles = [...pickedFiles].sort(compareFileNames);
  const fileCount = sortedFiles.length;
  const groupsByKey = new Map<string, FileGroup>();
  const fingerprints = new Set<string>();

  async function addToGroup(
    name: string,
    stagingPath: string,
    { cover, ...metadata }: AudioMetadata,
  ): Promise<void> {
    const file = { ...metadata, name, stagingPath };
    const fingerprint = await computeFingerprint(fileSystem, file);
    if (fingerprints.has(fingerprint)) {
      return;
    }
    fingerprints.add(fingerprint);
    const key = getGroupKey(file);
    const group = groupsByKey.get(key) ?? { files: [], cover: null };
    groupsByKey.set(key, group);
    group.files.push(file);
    // Written at once, so that a large batch holds one image in memory at most.
    if (cover && !group.cover) {
      const coverPath = `${stagingPath}-cover`;
      await fileSystem.writeBytes(coverPath, cover.bytes);
      group.cover = { stagingPath: coverPath, extension: cover.extension };
    }
  }

  await fileSystem.createDirectory(stagingDirectory);
  for (const [fileIndex, file] of sortedFiles.entries()) {
    throwIfCanceled(signal);
    const stagingPath = `${stagingDirectory}/${fileIndex}`;
    const metadata = await stageFile(
      options,
      file,
      stagingPath,
      createProgressReporter(options, {
        fileName: file.name,
        fileIndex,
        fileCount,
      }),
    );
    if (metadata) {
      await addToGroup(file.name, stagingPath, metadata);
    }
  }
  return [...groupsByKey.values()];
}
