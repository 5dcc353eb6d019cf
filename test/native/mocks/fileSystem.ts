// Models the native module of the patched @dr.pogodin/react-native-fs on both systems.
import { Buffer } from "node:buffer";
import { posix } from "node:path";

import { createEventMethods } from "./nativeEvents";
import { isAndroid } from "./operatingSystem";

const DOCUMENT_DIRECTORY = "/data/Documents";
const DEFAULT_FREE_BYTES = 2 ** 36;

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  pathsExcludedFromBackup: new Set<string>(),
  freeBytes: DEFAULT_FREE_BYTES,
};

beforeEach(() => {
  disk.files.clear();
  disk.directories.clear();
  disk.pathsExcludedFromBackup.clear();
  disk.freeBytes = DEFAULT_FREE_BYTES;
});

function createError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

function listPaths() {
  return [...disk.directories, ...disk.files.keys()];
}

function requirePath(path: string) {
  if (!listPaths().includes(path)) {
    throw createError("ENOENT", `ENOENT: no such file or directory '${path}'`);
  }
}

function readContent(path: string) {
  requirePath(path);
  return disk.files.get(path)!;
}

function storeContent(path: string, content: Buffer, iosErrorCode: string) {
  requirePath(posix.dirname(path));
  if (content.length > disk.freeBytes) {
    throw isAndroid()
      ? createError("RNFS", "write failed: ENOSPC (No space left on device)")
      : createError(iosErrorCode, "A localized description");
  }
  disk.files.set(path, content);
}

async function copyFile(sourcePath: string, destinationPath: string) {
  if (!isAndroid() && disk.files.has(destinationPath)) {
    throw createError("NSCocoaErrorDomain:516", "The item already exists");
  }
  storeContent(
    destinationPath,
    readContent(sourcePath),
    "NSCocoaErrorDomain:640",
  );
}

function describePath(path: string) {
  requirePath(path);
  const content = disk.files.get(path);
  return {
    path,
    name: posix.basename(path),
    type: content ? "file" : "directory",
    size: content?.length ?? 4096,
  };
}

export const fileSystemModule = {
  ...createEventMethods(
    "onDownloadBegin",
    "onDownloadProgress",
    "onDownloadResumable",
  ),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  copyFile: jest.fn(copyFile),
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENT_DIRECTORY,
    FileTypeDirectory: "directory",
    FileTypeRegular: "file",
  }),
  getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
  exists: async (path: string) => listPaths().includes(path),
  stat: async (path: string) => describePath(path),
  async readDir(directory: string) {
    requirePath(directory);
    return listPaths()
      .filter((path) => posix.dirname(path) === directory)
      .map(describePath);
  },
  async mkdir(path: string, options) {
    for (let parent = path; parent !== "/"; parent = posix.dirname(parent)) {
      disk.directories.add(parent);
    }
    if (options.NSURLIsExcludedFromBackupKey) {
      disk.pathsExcludedFromBackup.add(path);
    }
  },
  async read(path: string, length: number, position: number) {
    const end = length === 0 && !isAndroid() ? undefined : position + length;
    return readContent(path).toString("base64", position, end);
  },
  // iOS reports every failed write as a missing file.
  writeFile: async (path: string, base64: string) =>
    storeContent(path, Buffer.from(base64, "base64"), "ENOENT"),
  async moveFile(sourcePath: string, destinationPath: string) {
    await copyFile(sourcePath, destinationPath);
    disk.files.delete(sourcePath);
  },
  async unlink(deletedPath: string) {
    requirePath(deletedPath);
    for (const path of listPaths()) {
      if (`${path}/`.startsWith(`${deletedPath}/`)) {
        disk.files.delete(path);
        disk.directories.delete(path);
      }
    }
  },
};
