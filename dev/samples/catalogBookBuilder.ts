import type { CatalogBook } from "../../src/core/api/catalogApi";
import { computeSum } from "../../src/core/math";

/** MPEG-2 Layer III, 8 kbit/s, 24 kHz, mono. */
const FRAME_HEADER = [0xff, 0xf3, 0x14, 0xc0];
const FRAME_BYTES = 24;
const BYTES_PER_SECOND = 1000;

export interface CatalogBookOptions extends Partial<CatalogBook> {
  sectionDurationsSec?: number[];
}

/** The duration is exact when `durationSec` is a multiple of 3. */
export function buildSilentMp3(durationSec: number): Uint8Array {
  const frameCount = Math.round((durationSec * BYTES_PER_SECOND) / FRAME_BYTES);
  const bytes = new Uint8Array(frameCount * FRAME_BYTES);
  for (let index = 0; index < frameCount; index++) {
    bytes.set(FRAME_HEADER, index * FRAME_BYTES);
  }
  return bytes;
}

/** Builds a catalog record; by default four sections of one minute each. */
export function buildCatalogBook({
  id = "1",
  sectionDurationsSec = [60, 60, 60, 60],
  ...bookFields
}: CatalogBookOptions = {}): CatalogBook {
  const durationSec = computeSum(sectionDurationsSec);
  return {
    source: "librivox",
    id,
    title: "The Secret Garden",
    author: "Frances Hodgson Burnett",
    language: "English",
    description: "Mary Lennox finds the key to a walled garden.",
    durationSec,
    sizeBytes: durationSec * BYTES_PER_SECOND,
    coverUrl: `https://catalog.example/${id}/cover.jpg`,
    sourceName: "LibriVox",
    sourceUrl: `https://catalog.example/${id}`,
    sections: sectionDurationsSec.map((sectionDurationSec, index) => ({
      title: `Chapter ${index + 1}`,
      url: `https://catalog.example/${id}/${index}.mp3`,
      durationSec: sectionDurationSec,
      sizeBytes: sectionDurationSec * BYTES_PER_SECOND,
    })),
    ...bookFields,
  };
}
