import { getCover, type IAudioMetadata, type IOptions } from "music-metadata";

import { clampNumber } from "../math";
import type { FileSystem } from "../platform/FileSystem";
import { type AudioExtension, findAudioExtension } from "./audioFormats";
import { parseAudio } from "./audioParsing";

const MAX_MARKER_COUNT = 10_000;

/** A cover is written in one call across the native bridge, and decoded for the lock screen. */
export const MAX_COVER_BYTES = 10e6;

const PARSER_OPTIONS: IOptions = {
  duration: true,
  estimateCbrDuration: true,
  includeChapters: true,
  // The parser truncates at its limit, so one more reveals a file that exceeds ours.
  maxChapterCount: MAX_MARKER_COUNT + 1,
  // Keeps an artist such as "AC/DC" whole.
  id3v23Separator: "",
};

/** The file is not audio, is corrupt, or has a codec that the engine cannot play. */
export class UnreadableAudioError extends Error {
  name = "UnreadableAudioError";
}

export interface ChapterMarker {
  title: string;
  startSec: number;
}

export interface CoverImage {
  extension: string;
  bytes: Uint8Array;
}

/** A missing text tag is an empty string. */
export interface AudioMetadata {
  extension: AudioExtension;
  /** Above 0. */
  durationSec: number;
  title: string;
  album: string;
  artist: string;
  albumArtist: string;
  discNumber: number | null;
  trackNumber: number | null;
  cover: CoverImage | null;
  /** As stored: they may be unordered, repeated or beyond the end of the audio. */
  markers: ChapterMarker[];
}

function findCover(metadata: IAudioMetadata): CoverImage | null {
  const picture = getCover(metadata);
  const extension = picture?.format.match(/^image\/(jpeg|png|gif|webp)$/)?.[1];
  return picture && extension && picture.data.length <= MAX_COVER_BYTES
    ? { extension, bytes: picture.data }
    : null;
}

function convertMetadata(metadata: IAudioMetadata): AudioMetadata {
  const { common, format } = metadata;
  const { container = "", codec = "", duration = 0, chapters = [] } = format;
  const extension = findAudioExtension(container, codec);
  if (!extension || !format.hasAudio) {
    throw new UnreadableAudioError(
      `Codec "${codec}" in container "${container}" is not playable`,
    );
  }
  if (!Number.isFinite(duration) || duration <= 0) {
    throw new UnreadableAudioError(`Duration ${duration} s is not playable`);
  }
  if (chapters.length > MAX_MARKER_COUNT) {
    throw new UnreadableAudioError(
      `The marker count exceeds ${MAX_MARKER_COUNT}`,
    );
  }
  return {
    extension,
    durationSec: duration,
    title: common.title?.trim() ?? "",
    album: common.album?.trim() ?? "",
    artist: common.getArtist()?.trim() ?? "",
    albumArtist: common.albumArtist?.trim() ?? "",
    discNumber: common.discNumber ?? null,
    trackNumber: common.trackNumber ?? null,
    cover: findCover(metadata),
    markers: chapters.map(({ title, start, timeScale = 1 }) => ({
      title: title.trim(),
      startSec: start / timeScale,
    })),
  };
}

/**
 * Reads the file at `path` by random access. Rejects with UnreadableAudioError for its content, and
 * with the original error for a failed read. `onProgress` gets the fraction of the file's bytes read
 * so far; an error that it throws ends the read.
 */
export async function readAudioMetadata(
  fileSystem: Pick<FileSystem, "getFileSize" | "readBytes">,
  path: string,
  onProgress?: (readFraction: number) => void,
): Promise<AudioMetadata> {
  const sizeBytes = await fileSystem.getFileSize(path);
  const readErrors: unknown[] = [];
  let readByteCount = 0;

  async function readBytes(
    position: number,
    maxLength: number,
  ): Promise<Uint8Array> {
    const length = clampNumber(sizeBytes - position, 0, maxLength);
    try {
      onProgress?.(readByteCount < sizeBytes ? readByteCount / sizeBytes : 1);
      readByteCount += length;
      return await fileSystem.readBytes(path, position, length);
    } catch (error) {
      readErrors.push(error);
      throw error;
    }
  }

  const [result] = await Promise.allSettled([
    parseAudio({ sizeBytes, readBytes }, PARSER_OPTIONS),
  ]);

  // Checked first, because a parser takes a failed read for corrupt content or the end of the file.
  if (readErrors.length > 0) {
    throw readErrors[0];
  }
  if (result.status === "rejected") {
    throw new UnreadableAudioError(`Parsing ${path} failed: ${result.reason}`);
  }
  return convertMetadata(result.value);
}
