/* eslint-disable no-bitwise -- MP3 headers are bit fields. */
import { hasConsecutiveFrames } from "./frameCounting";
import { parseMp3Header } from "./frameHeaders";
import type { ByteSource } from "./StoredFileTokenizer";

const ID3_HEADER_BYTES = 10;
const MAX_MP3_FRAME_BYTES = 1441;
const SEARCH_WINDOW_BYTES = 16 * 1024;

/** A Xing header follows the frame's side information, which has one of three sizes. */
const XING_OFFSETS = [13, 21, 36];
const XING_FRAME_AND_BYTE_COUNT_FLAGS = 0b11;

interface FirstFrame {
  position: number;
  /** The size of the whole stream according to the frame's Xing header, or null without one. */
  declaredStreamBytes: number | null;
}

export function hasText(
  bytes: Uint8Array,
  offset: number,
  text: string,
): boolean {
  return (
    String.fromCharCode(...bytes.slice(offset, offset + text.length)) === text
  );
}

function readDeclaredStreamBytes(
  bytes: Uint8Array,
  frameOffset: number,
): number | null {
  const xingOffset = XING_OFFSETS.map((offset) => frameOffset + offset).find(
    (offset) =>
      hasText(bytes, offset, "Xing") || hasText(bytes, offset, "Info"),
  );
  if (xingOffset === undefined) {
    return null;
  }
  // Four bytes each: the name, the flags, the frame count and the byte count.
  const fields = new DataView(bytes.buffer, bytes.byteOffset + xingOffset);
  const flags = fields.getUint32(4) & XING_FRAME_AND_BYTE_COUNT_FLAGS;
  return flags === XING_FRAME_AND_BYTE_COUNT_FLAGS
    ? fields.getUint32(12)
    : null;
}

/** Returns the position after the ID3v2 tags that start at `position`. */
async function skipId3Tags(
  source: ByteSource,
  position: number,
): Promise<number> {
  const header = await source.readBytes(position, ID3_HEADER_BYTES);
  if (!hasText(header, 0, "ID3")) {
    return position;
  }
  // The last four bytes hold seven bits of the size each.
  const bodyBytes = header
    .subarray(6)
    .reduce((size, byte) => (size << 7) | byte, 0);
  return skipId3Tags(source, position + ID3_HEADER_BYTES + bodyBytes);
}

/**
 * Finds the first MP3 frame after the ID3v2 tags, zero padding and at most one partial frame.
 * Returns null when there is none, and for a ZIP archive, which may hold MP3 files uncompressed.
 */
export async function findFirstMp3Frame(
  source: ByteSource,
): Promise<FirstFrame | null> {
  const windowPosition = await skipId3Tags(source, 0);
  const bytes = await source.readBytes(windowPosition, SEARCH_WINDOW_BYTES);
  const paddingBytes = bytes.findIndex((byte) => byte !== 0);
  if (paddingBytes < 0 || hasText(bytes, 0, "PK\x03\x04")) {
    return null;
  }
  for (
    let offset = paddingBytes;
    offset < paddingBytes + MAX_MP3_FRAME_BYTES;
    offset++
  ) {
    if (hasConsecutiveFrames(bytes, offset, parseMp3Header)) {
      return {
        position: windowPosition + offset,
        declaredStreamBytes: readDeclaredStreamBytes(bytes, offset),
      };
    }
  }
  return null;
}
