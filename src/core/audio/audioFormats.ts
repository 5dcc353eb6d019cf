/** The audio engine picks its decoder by a file's extension, so a stored file must carry the one of its content. */
export type AudioExtension =
  "mp3" | "m4a" | "aac" | "flac" | "wav" | "ogg" | "opus";

interface AudioFormat {
  extension: AudioExtension;
  container: RegExp;
  codec: RegExp;
}

/**
 * What the engine decodes, in music-metadata's names. An MP4 container is named by its list of
 * brands. An encrypted MP4 track has no codec name, so it matches nothing.
 */
const PLAYABLE_FORMATS: AudioFormat[] = [
  { extension: "mp3", container: /^MPEG$/, codec: /Layer 3$/ },
  {
    extension: "m4a",
    container: /M4[ABV]|mp4|iso|3gp|qt/,
    codec: /MPEG-4\/AAC|ALAC|layer 3/,
  },
  { extension: "aac", container: /^ADTS/, codec: /^AAC$/ },
  { extension: "flac", container: /^FLAC$/, codec: /^FLAC$/ },
  { extension: "wav", container: /^WAVE$/, codec: /^(PCM|IEEE_FLOAT)$/ },
  { extension: "ogg", container: /^Ogg$/, codec: /^Vorbis/ },
  { extension: "opus", container: /^Ogg$/, codec: /^Opus$/ },
];

/** Returns null when the engine cannot play `codec` in `container`. */
export function findAudioExtension(
  container: string,
  codec: string,
): AudioExtension | null {
  return (
    PLAYABLE_FORMATS.find(
      (format) => format.container.test(container) && format.codec.test(codec),
    )?.extension ?? null
  );
}
