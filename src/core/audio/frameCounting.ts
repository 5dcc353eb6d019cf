import type { Frame, HeaderParser } from "./frameHeaders";
import { type ByteSource, MAX_READ_BYTES } from "./StoredFileTokenizer";

/** Other data can resemble one frame header, but not this many in a row. */
const MIN_CONSECUTIVE_FRAME_COUNT = 4;

/** The largest size that an ADTS header can state. MP3 frames are smaller. */
const MAX_FRAME_BYTES = 8191;

const LOOKAHEAD_BYTES = MIN_CONSECUTIVE_FRAME_COUNT * MAX_FRAME_BYTES;

export function hasConsecutiveFrames(
  bytes: Uint8Array,
  startOffset: number,
  parseHeader: HeaderParser,
): boolean {
  let offset = startOffset;
  for (let count = 0; count < MIN_CONSECUTIVE_FRAME_COUNT; count++) {
    const frame = parseHeader(bytes, offset);
    if (!frame) {
      return false;
    }
    offset += frame.sizeBytes;
  }
  return true;
}

/** Sums the frames of the whole `source`, and skips the tags and damaged data between them. */
export async function measureDurationSec(
  source: ByteSource,
  parseHeader: HeaderParser,
): Promise<number> {
  let position = 0;
  let durationSec = 0;
  let frame: Frame | null = null;
  let isLastChunk = false;

  while (!isLastChunk) {
    const bytes = await source.readBytes(position, MAX_READ_BYTES);
    isLastChunk = bytes.length < MAX_READ_BYTES;
    const endOffset = bytes.length - (isLastChunk ? 0 : LOOKAHEAD_BYTES);
    let offset = 0;
    while (offset < endOffset) {
      const isSynchronized: boolean =
        frame !== null || hasConsecutiveFrames(bytes, offset, parseHeader);
      frame = isSynchronized ? parseHeader(bytes, offset) : null;
      durationSec += frame?.durationSec ?? 0;
      offset += frame?.sizeBytes ?? 1;
    }
    position += offset;
  }
  return durationSec;
}
