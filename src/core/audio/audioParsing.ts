import {
  CouldNotDetermineFileTypeError,
  type IAudioMetadata,
  type IOptions,
  parseFromTokenizer,
} from "music-metadata";
import { ReadAheadTokenizer } from "strtok3";

import { findFirstMp3Frame } from "./mp3Frames";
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

/** The Xing header of concatenated MP3 files describes only the first, so their frames are counted. */
async function correctMp3Duration(
  source: ByteSource,
  metadata: IAudioMetadata,
): Promise<IAudioMetadata> {
  const frame = await findFirstMp3Frame(source);
  if (!frame?.declaredStreamBytes) {
    return metadata;
  }
  const trailingBytes =
    source.sizeBytes - frame.position - frame.declaredStreamBytes;
  if (trailingBytes <= MAX_TRAILING_TAG_BYTES) {
    return metadata;
  }
  const { format } = await parseFromPosition(
    source,
    frame.position + frame.sizeBytes,
    { duration: true },
  );
  return {
    ...metadata,
    format: { ...metadata.format, duration: format.duration },
  };
}

/** Runs music-metadata, and also handles the MP3 files that were cut or concatenated without an audio editor. */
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
  return metadata.format.container === "MPEG"
    ? correctMp3Duration(source, metadata)
    : metadata;
}
