import { computeSum } from "../../src/core/math";
import {
  type DirectoryEntry,
  DiskFullError,
  type FileSystem,
} from "../../src/core/platform/FileSystem";
import type { KeyValueStore } from "./KeyValueStore";

const DEFAULT_CAPACITY_BYTES = 64e9;

/** A Blob lets a large file stay on disk and be read in slices. */
export type FileContent = Uint8Array | Blob;

export interface FakeFileSystem extends FileSystem {
  /** Files outside app storage, by URI. */
  externalFiles: Map<string, FileContent>;
  listAllPaths(): string[];
  setFreeBytes(freeBytes: number): void;
}

export function getContentSize(content: FileContent): number {
  return ArrayBuffer.isView(content) ? content.byteLength : content.size;
}

function requireContent(
  source: KeyValueStore<FileContent>,
  path: string,
): FileContent {
  const content = source.get(path);
  if (!content) {
    throw new Error(`No file exists at ${path}`);
  }
  return content;
}

export function createFakeFileSystem(
  files: KeyValueStore<FileContent>,
): FakeFileSystem {
  const externalFiles = new Map<string, FileContent>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  const listAllPaths = (): string[] => [...files.keys()];
  const listPathsUnder = (directory: string): string[] =>
    listAllPaths().filter((path) => path.startsWith(`${directory}/`));
  const getFileSize = (path: string): number =>
    getContentSize(requireContent(files, path));
  const getUsedBytes = (): number =>
    computeSum(listAllPaths().map(getFileSize));

  async function writeContent(
    path: string,
    content: FileContent,
  ): Promise<void> {
    const freeBytes = capacityBytes - getUsedBytes();
    if (getContentSize(content) > freeBytes) {
      // A real disk keeps the part that fitted.
      await files.set(path, content.slice(0, freeBytes));
      throw new DiskFullError(`No space is left for ${path}`);
    }
    await files.set(path, content);
  }

  return {
    externalFiles,
    listAllPaths,
    setFreeBytes(freeBytes) {
      capacityBytes = getUsedBytes() + freeBytes;
    },
    getFileUri: (path) => `file:///app-storage/${path}`,
    // Directories are implied by the paths of their files.
    createDirectory: async () => undefined,
    async listDirectory(directory) {
      const entries = new Map<string, DirectoryEntry>();
      for (const path of listPathsUnder(directory)) {
        const [name, ...descendants] = path
          .slice(directory.length + 1)
          .split("/");
        const isDirectory = descendants.length > 0;
        entries.set(name, {
          name,
          isDirectory,
          sizeBytes: isDirectory ? 0 : getFileSize(path),
        });
      }
      return [...entries.values()];
    },
    copyPickedFile: async (sourceUri, destinationPath) =>
      writeContent(destinationPath, requireContent(externalFiles, sourceUri)),
    getFileSize: async (path) => getFileSize(path),
    async readBytes(path, position, length) {
      const slice = requireContent(files, path).slice(
        position,
        position + length,
      );
      return ArrayBuffer.isView(slice)
        ? slice
        : new Uint8Array(await slice.arrayBuffer());
    },
    writeBytes: writeContent,
    async moveFile(sourcePath, destinationPath) {
      await files.set(destinationPath, requireContent(files, sourcePath));
      await files.delete(sourcePath);
    },
    async deletePath(path) {
      for (const filePath of [path, ...listPathsUnder(path)]) {
        await files.delete(filePath);
      }
    },
    getFreeBytes: async () => capacityBytes - getUsedBytes(),
  };
}
