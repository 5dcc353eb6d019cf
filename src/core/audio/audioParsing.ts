import {
  CouldNotDetermineFileTypeError,
  type IAudioMetadata,
  type IOptions,
  parseFromTokenizer,
} from "music-metadata";
import { ReadAheadTokenizer } from "strtok3";

import { measureDurationSec } from "./frameCounting";
import { parseAdtsHeader, parseMp3Header } from "./frameHeaders";
import { findFirstMp3Frame, hasText } from "./mp3Start";
import {
  type ByteSource,
  MAX_READ_BYTES,
  StoredFileTokenizer,
} from "./StoredFileTokenizer";

/** ID3v1 and APE tags without a cover follow the audio within this size. */
const MAX_TRAILING_TAG_BYTES = 1024;
const ID3V1_TAG_BYTES = 128;

function sliceSource(
  source: ByteSource,
  startPosition: number,
  endPosition: number,
): ByteSource {
  return {
    sizeBytes: endPosition - startPosition,
    readBytes: (position, length) =>
      source.readBytes(startPosition + position, length),
  };
}

/** Returns `source` without the leading or trailing bytes that caused `error`, or null if it has none. */
async function trimSource(
  source: ByteSource,
  error: unknown,
): Promise<ByteSource | null> {
  if (error instanceof CouldNotDetermineFileTypeError) {
    const frame = await findFirstMp3Frame(source);
    return frame && sliceSource(source, frame.position, source.sizeBytes);
  }
  // MP3 tag editors also append this tag to MP4 files, where it reads as a corrupt atom.
  const tagPosition = source.sizeBytes - ID3V1_TAG_BYTES;
  const hasId3v1Tag =
    tagPosition > 0 &&
    hasText(await source.readBytes(tagPosition, ID3V1_TAG_BYTES), 0, "TAG");
  return hasId3v1Tag ? sliceSource(source, 0, tagPosition) : null;
}

async function parseSource(
  source: ByteSource,
  options: IOptions,
): Promise<IAudioMetadata> {
  const tokenizer = new ReadAheadTokenizer(new StoredFileTokenizer(source), {
    maxWindowSize: MAX_READ_BYTES,
  });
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

/** Runs music-metadata, and also handles the files that were cut, concatenated or tagged with the wrong tool. */
export async function parseAudio(
  source: ByteSource,
  options: IOptions,
): Promise<IAudioMetadata> {
  const metadata = await parseSource(source, options).catch(
    async (error: unknown) => {
      const trimmedSource = await trimSource(source, error);
      if (!trimmedSource) {
        throw error;
      }
      return parseSource(trimmedSource, options);
    },
  );
  const duration = await verifyDurationSec(source, metadata);
  return { ...metadata, format: { ...metadata.format, duration } };
}
