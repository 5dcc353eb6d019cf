import { DiskFullError, type FileSystem } from "./platform/FileSystem";

/** Imports and downloads leave this much free, so that the database can still save positions. */
export const RESERVED_BYTES = 50e6;

/** Rejects with DiskFullError unless `sizeBytes` fit beside RESERVED_BYTES. */
export async function assertFreeSpace(
  fileSystem: FileSystem,
  sizeBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < sizeBytes + RESERVED_BYTES) {
    throw new DiskFullError(
      `freeBytes ${freeBytes} is less than sizeBytes ${sizeBytes} plus ${RESERVED_BYTES} reserved`,
    );
  }
}
