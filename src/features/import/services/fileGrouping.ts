import type { AudioMetadata } from "../../../core/audio/audioMetadata";
import { normalizeTitle } from "../../../core/bookTitles";

/** A picked file that was copied to `stagingPath` and parsed. */
export interface StagedFile extends Omit<AudioMetadata, "cover"> {
  name: string;
  stagingPath: string;
}

/** Matches ", Part 2", " - Disc 2" and " (CD 2 of 3)". */
const PART_SUFFIX_PATTERN =
  /[\s,:([–—-]+(?:part|disc|cd)\s*(\d+)(?:\s*of\s*\d+)?[)\]]?$/i;

const NATURAL_ORDER = new Intl.Collator("en", { numeric: true });

export function removeExtension(fileName: string): string {
  return fileName.replace(/(.)\.[a-z\d]{2,4}$/i, "$1");
}

export function parseAlbum(albumTag: string): {
  title: string;
  partNumber: number;
} {
  const album = normalizeTitle(albumTag);
  const suffix = PART_SUFFIX_PATTERN.exec(album);
  return {
    title: album.slice(0, suffix?.index),
    partNumber: Number(suffix?.[1] ?? 1),
  };
}

function isM4b({ extension, name, markers }: StagedFile): boolean {
  return extension === "m4a" && (/\.m4b$/i.test(name) || markers.length > 1);
}

/** Files with the same key are one book. */
export function getGroupKey(file: StagedFile): string {
  const album = parseAlbum(file.album).title.toLowerCase();
  return album === "" && isM4b(file)
    ? `file:${file.stagingPath}`
    : `album:${album}`;
}

export function compareFileNames(
  left: { name: string },
  right: { name: string },
): number {
  return NATURAL_ORDER.compare(
    removeExtension(left.name),
    removeExtension(right.name),
  );
}

/** Whether the track numbers run 1, 2, 3, 1, 2, …, as those of several discs do. */
function hasSequentialTracks(files: StagedFile[]): boolean {
  const trackNumbers = files.map(({ trackNumber }) => trackNumber ?? 0);
  return trackNumbers.every((trackNumber, index) =>
    trackNumber === 1
      ? trackNumbers[index + 1] === 2
      : trackNumbers[index - 1] === trackNumber - 1,
  );
}

/** Returns one book's files in playback order. */
export function sortBookFiles(files: StagedFile[]): StagedFile[] {
  const filesByName = [...files].sort(compareFileNames);
  // Sorting these by track would interleave the discs that have no disc number.
  const ignoresTracks = hasSequentialTracks(filesByName);
  const getTrackNumber = ({ trackNumber }: StagedFile): number =>
    ignoresTracks ? 0 : (trackNumber ?? Number.MAX_SAFE_INTEGER);
  return filesByName.sort(
    (left, right) =>
      parseAlbum(left.album).partNumber - parseAlbum(right.album).partNumber ||
      (left.discNumber ?? 1) - (right.discNumber ?? 1) ||
      getTrackNumber(left) - getTrackNumber(right) ||
      compareFileNames(left, right),
  );
}
