import { fromByteArray } from "base64-js";

import type { FileSystem } from "../../../core/platform/FileSystem";
import type { StagedFile } from "./fileGrouping";

const SAMPLE_COUNT = 16;
const SAMPLE_BYTES = 64;

/**
 * Equal for copies of one file, whatever their names. It holds the tags, the size and evenly
 * spaced samples of the content, because reading a whole book across the native bridge takes minutes.
 */
export async function computeFingerprint(
  fileSystem: FileSystem,
  { stagingPath, album, title, discNumber, trackNumber }: StagedFile,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(stagingPath);
  const samples = await Promise.all(
    Array.from({ length: SAMPLE_COUNT }, async (_, index) => {
      const position = Math.floor((sizeBytes * index) / SAMPLE_COUNT);
      return fromByteArray(
        await fileSystem.readBytes(stagingPath, position, SAMPLE_BYTES),
      );
    }),
  );
  return JSON.stringify([
    album,
    title,
    discNumber,
    trackNumber,
    sizeBytes,
    samples,
  ]);
}
