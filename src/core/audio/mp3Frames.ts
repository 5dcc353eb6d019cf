/* eslint-disable no-bitwise -- MP3 headers are bit fields. */
import type { ByteSource } from "./StoredFileTokenizer";

const ID3_HEADER_BYTES = 10;
const MAX_FRAME_BYTES = 1441;
const SEARCH_WINDOW_BYTES = 16 * 1024;

/** Other data can resemble one frame header, but not this many in a row. */
const MIN_CONSECUTIVE_FRAME_COUNT = 4;

const MPEG1_KBPS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KBPS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];

/** Layer 3 of MPEG 2.5, a reserved value, MPEG 2 and MPEG 1, indexed by the header's version bits. */
const MPEG_VERSIONS = [
  { sampleCount: 576, kbps: MPEG2_KBPS, sampleRatesHz: [11025, 12000, 8000] },
  null,
  { sampleCount: 576, kbps: MPEG2_KBPS, sampleRatesHz: [22050, 24000, 16000] },
  { sampleCount: 1152, kbps: MPEG1_KBPS, sampleRatesHz: [44100, 48000, 32000] },
];

/** A Xing header follows the frame's side information, which has one of three sizes. */
const XING_OFFSETS = [13, 21, 36];
const XING_FRAME_AND_BYTE_COUNT_FLAGS = 0b11;

interface FirstFrame {
  position: number;
  sizeBytes: number;
  /** The size of the whole stream according to the frame's Xing header, or null without one. */
  declaredStreamBytes: number | null;
}

function hasText(bytes: Uint8Array, offset: number, text: string): boolean {
  return (
    String.fromCharCode(...bytes.slice(offset, offset + text.length)) === text
  );
}

/** Returns 0 when no MP3 frame starts at `offset`. */
function getFrameSize(bytes: Uint8Array, offset: number): number {
  const [syncByte, formatByte, rateByte] = bytes.subarray(offset, offset + 3);
  const version = MPEG_VERSIONS[(formatByte >> 3) & 0b11];
  const isLayer3Header = syncByte === 0xff && (formatByte & 0xe6) === 0xe2;
  const kbps = version?.kbps.at(rateByte >> 4);
  const sampleRateHz = version?.sampleRatesHz.at((rateByte >> 2) & 0b11);
  if (!isLayer3Header || !version || !kbps || !sampleRateHz) {
    return 0;
  }
  const bytesPerSecond = (kbps * 1000) / 8;
  const paddingBytes = (rateByte >> 1) & 1;
  return (
    Math.floor((version.sampleCount * bytesPerSecond) / sampleRateHz) +
    paddingBytes
  );
}

function hasConsecutiveFrames(
  bytes: Uint8Array,
  offset: number,
  frameCount: number,
): boolean {
  const sizeBytes = getFrameSize(bytes, offset);
  return (
    sizeBytes > 0 &&
    (frameCount === 1 ||
      hasConsecutiveFrames(bytes, offset + sizeBytes, frameCount - 1))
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
    offset < paddingBytes + MAX_FRAME_BYTES;
    offset++
  ) {
    if (hasConsecutiveFrames(bytes, offset, MIN_CONSECUTIVE_FRAME_COUNT)) {
      return {
        position: windowPosition + offset,
        sizeBytes: getFrameSize(bytes, offset),
        declaredStreamBytes: readDeclaredStreamBytes(bytes, offset),
      };
    }
  }
  return null;
}
