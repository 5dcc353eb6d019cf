/* eslint-disable no-bitwise -- Frame headers are bit fields. */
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

const ADTS_HEADER_BYTES = 7;
const ADTS_SAMPLES_PER_BLOCK = 1024;
const ADTS_SAMPLE_RATES_HZ = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025,
  8000, 7350,
];

export interface Frame {
  sizeBytes: number;
  durationSec: number;
}

/** Returns null when no frame starts at `offset`. */
export type HeaderParser = (bytes: Uint8Array, offset: number) => Frame | null;

export function parseMp3Header(
  bytes: Uint8Array,
  offset: number,
): Frame | null {
  const formatByte = bytes[offset + 1];
  const rateByte = bytes[offset + 2];
  const version = MPEG_VERSIONS[(formatByte >> 3) & 0b11];
  const isLayer3Header = bytes[offset] === 0xff && (formatByte & 0xe6) === 0xe2;
  const kbps = version?.kbps[rateByte >> 4];
  const sampleRateHz = version?.sampleRatesHz[(rateByte >> 2) & 0b11];
  if (!isLayer3Header || !kbps || !sampleRateHz) {
    return null;
  }
  const bytesPerSecond = (kbps * 1000) / 8;
  const paddingBytes = (rateByte >> 1) & 1;
  return {
    sizeBytes:
      Math.floor((version.sampleCount * bytesPerSecond) / sampleRateHz) +
      paddingBytes,
    durationSec: version.sampleCount / sampleRateHz,
  };
}

export function parseAdtsHeader(
  bytes: Uint8Array,
  offset: number,
): Frame | null {
  const isAdtsHeader =
    bytes[offset] === 0xff && (bytes[offset + 1] & 0xf6) === 0xf0;
  const sampleRateHz = ADTS_SAMPLE_RATES_HZ[(bytes[offset + 2] >> 2) & 0b1111];
  const sizeBytes =
    ((bytes[offset + 3] & 0b11) << 11) |
    (bytes[offset + 4] << 3) |
    (bytes[offset + 5] >> 5);
  if (!isAdtsHeader || !sampleRateHz || sizeBytes <= ADTS_HEADER_BYTES) {
    return null;
  }
  const blockCount = (bytes[offset + 6] & 0b11) + 1;
  return {
    sizeBytes,
    durationSec: (blockCount * ADTS_SAMPLES_PER_BLOCK) / sampleRateHz,
  };
}
