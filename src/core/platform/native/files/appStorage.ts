import { DocumentDirectoryPath, getFSInfo } from "@dr.pogodin/react-native-fs";

import { DiskFullError } from "../../FileSystem";

export const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/storage`;

/** Android's errno name, NSFileWriteOutOfSpaceError and POSIX ENOSPC. */
const DISK_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28/;

/** iOS gives no cause for some failed writes. Below this, the cause is taken to be a full disk. */
const MIN_FREE_BYTES = 16 * 1024 * 1024;

export function getAbsolutePath(path: string): string {
  return `${STORAGE_DIRECTORY}/${path}`;
}

export async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

/** Rejects with `error`, or with DiskFullError when a full disk caused it. */
export async function rethrowWriteError(
  error: Error & { code?: string },
): Promise<never> {
  const isDiskFull =
    DISK_FULL_PATTERN.test(`${error.code} ${error.message}`) ||
    (await getFreeBytes()) < MIN_FREE_BYTES;
  throw isDiskFull
    ? new DiskFullError("No space is left in app storage")
    : error;
}
