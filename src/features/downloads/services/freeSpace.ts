import {
  DiskFullError,
  type FileSystem,
} from "../../../core/platform/FileSystem";

/** Downloads leave this much free, so that the database can still save positions. */
export const RESERVED_BYTES = 50e6;

export async function assertFreeSpace(
  fileSystem: FileSystem,
  downloadBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < downloadBytes + RESERVED_BYTES) {
    throw new DiskFullError(
      `freeBytes ${freeBytes} is less than downloadBytes ${downloadBytes} plus ${RESERVED_BYTES} reserved`,
    );
  }
}
