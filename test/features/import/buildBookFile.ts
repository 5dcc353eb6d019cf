import type { BookFile } from "../../../src/features/import/services/bookAssembly";

/** An untagged one-minute MP3, with `changes`. */
export function buildBookFile(changes: Partial<BookFile> = {}): BookFile {
  const { name = "audio.mp3" } = changes;
  return {
    name,
    stagingPath: `staging/${name}`,
    filePath: `book/${name}`,
    extension: "mp3",
    durationSec: 60,
    title: "",
    album: "",
    artist: "",
    albumArtist: "",
    discNumber: null,
    trackNumber: null,
    markers: [],
    ...changes,
  };
}
