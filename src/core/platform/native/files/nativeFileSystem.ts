import * as fs from "@dr.pogodin/react-native-fs";
import { fromByteArray, toByteArray } from "base64-js";

import type { FileSystem } from "../../FileSystem";
import {
  getAbsolutePath,
  getFreeBytes,
  rethrowWriteError,
  STORAGE_DIRECTORY,
} from "./appStorage";

const FILE_URI_PREFIX = "file://";

/** A copy keeps its source's protection class, which may make it unreadable on a locked iPhone. */
const FILE_PROTECTION = "NSFileProtectionCompleteUntilFirstUserAuthentication";

/** The library reads a content URI as it is, but does not percent-decode a file URI. */
function getSourcePath(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(getAbsolutePath(path))) {
    await fs.unlink(getAbsolutePath(path));
  }
}

export function createNativeFileSystem(): FileSystem {
  return {
    deletePath,
    getFreeBytes,
    getFileUri: (path) => FILE_URI_PREFIX + encodeURI(getAbsolutePath(path)),
    getFileSize: async (path) => (await fs.stat(getAbsolutePath(path))).size,

    async createDirectory(path) {
      // The database is excluded too, so a restored phone has no books without audio.
      await fs
        .mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true })
        .catch(rethrowWriteError);
      await fs.mkdir(getAbsolutePath(path)).catch(rethrowWriteError);
    },

    async listDirectory(path) {
      if (!(await fs.exists(getAbsolutePath(path)))) {
        return [];
      }
      return (await fs.readDir(getAbsolutePath(path))).map((entry) => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.isDirectory() ? 0 : entry.size,
      }));
    },

    async copyPickedFile(sourceUri, destinationPath) {
      await fs
        .copyFile(getSourcePath(sourceUri), getAbsolutePath(destinationPath), {
          NSFileProtectionKey: FILE_PROTECTION,
        })
        .catch(rethrowWriteError);
    },

    async readBytes(path, position, length) {
      // On iOS, a length of 0 reads to the end of the file.
      if (length === 0) {
        return new Uint8Array(0);
      }
      return toByteArray(
        await fs.read(getAbsolutePath(path), length, position, "base64"),
      );
    },

    async writeBytes(path, bytes) {
      await fs
        .writeFile(getAbsolutePath(path), fromByteArray(bytes), "base64")
        .catch(rethrowWriteError);
    },

    async moveFile(sourcePath, destinationPath) {
      // iOS refuses to move onto an existing file.
      await deletePath(destinationPath);
      await fs
        .moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath))
        .catch(rethrowWriteError);
    },
  };
}
