export interface CoverPalette {
  background: string;
  midground: string;
  foreground: string;
}

export const COVER_TEXT_COLOR = "#E6DDCB";
export const COVER_ACCENT_COLOR = "#CDAE7B";

const MOTIFS = ["hills", "sea", "mountains", "forest", "village"] as const;

export type CoverMotifName = (typeof MOTIFS)[number];

const PALETTES: CoverPalette[] = [
  { background: "#1F3D3A", midground: "#2F5D50", foreground: "#16292A" },
  { background: "#4A2838", midground: "#6E3F4E", foreground: "#2E1A26" },
  { background: "#3A3D20", midground: "#585C30", foreground: "#262816" },
  { background: "#21324F", midground: "#34496E", foreground: "#172236" },
  { background: "#4C2F20", midground: "#72472C", foreground: "#301E15" },
  { background: "#302A52", midground: "#4A4276", foreground: "#1E1A36" },
  { background: "#1D3946", midground: "#2D5667", foreground: "#14252F" },
];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_047_077;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) =>
      (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** The same title always gets the same palette and motif. */
export function getCoverStyle(title: string): {
  palette: CoverPalette;
  motif: CoverMotifName;
} {
  const hash = hashText(title);
  return {
    palette: PALETTES[hash % PALETTES.length],
    motif: MOTIFS[hash % MOTIFS.length],
  };
}
