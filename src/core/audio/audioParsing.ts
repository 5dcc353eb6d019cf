import {
  CouldNotDetermineFileTypeError,
  type IAudioMetadata,
  type IOptions,
  parseFromTokenizer,
} from "music-metadata";
import { ReadAheadTokenizer } from "strtok3";

import { measureDurationSec } from "./frameCounting";
import { parseAdtsHeader, parseMp3Header } from "./frameHeaders";
import { findFirstMp3Frame } from "./mp3Start";
import {
  type ByteSource,
  MAX_READ_BYTES,
  StoredFileTokenizer,
} from "./StoredFileTokenizer";

/** ID3v1 and APE tags without a cover follow the audio within this size. */
const MAX_TRAILING_TAG_BYTES = 1024;

/** Parses the part of `source` that starts at `startPosition`. */
async function parseFromPosition(
  source: ByteSource,
  startPosition: number,
  options: IOptions,
): Promise<IAudioMetadata> {
  const tokenizer = new ReadAheadTokenizer(
    new StoredFileTokenizer({
      sizeBytes: source.sizeBytes - startPosition,
      readBytes: (position, length) =>
        source.readBytes(startPosition + position, length),
    }),
    { maxWindowSize: MAX_READ_BYTES },
  );
  try {
    return await parseFromTokenizer(tokenizer, options);
  } finally {
    await tokenizer.close();
  }
}

/**
 * Counts the frames where music-metadata's duration may be too short: its own count restarts, with
 * a warning, at damaged data, and the Xing header of concatenated files describes only the first.
 */
async function verifyDurationSec(
  source: ByteSource,
  { format, quality }: IAudioMetadata,
): Promise<number | undefined> {
  const hasWarnings = quality.warnings.length > 0;
  if (format.container?.startsWith("ADTS") && hasWarnings) {
    return measureDurationSec(source, parseAdtsHeader);
  }
  if (format.container !== "MPEG") {
    return format.duration;
  }
  const frame = await findFirstMp3Frame(source);
  const needsFrameCount = frame?.declaredStreamBytes
    ? source.sizeBytes - frame.position - frame.declaredStreamBytes >
      MAX_TRAILING_TAG_BYTES
    : hasWarnings;
  return needsFrameCount
    ? measureDurationSec(source, parseMp3Header)
    : format.duration;
}

/** Runs music-metadata, and also handles the files that were cut or concatenated without an audio editor. */
export async function parseAudio(
  source: ByteSource,
  options: IOptions,
): Promise<IAudioMetadata> {
  const metadata = await parseFromPosition(source, 0, options).catch(
    async (error: unknown) => {
      const frame =
        error instanceof CouldNotDetermineFileTypeError
          ? await findFirstMp3Frame(source)
          : null;
      if (!frame) {
        throw error;
      }
      return parseFromPosition(source, frame.position, options);
    },
  );
  const duration = await verifyDurationSec(source, metadata);
  return { ...metadata, format: { ...metadata.format, duration } };
}
