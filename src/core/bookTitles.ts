export const MAX_TITLE_LENGTH = 200;

/** Returns `text` as one NFC line of at most MAX_TITLE_LENGTH characters. */
export function normalizeTitle(text: string): string {
  const line = text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  return [...line].slice(0, MAX_TITLE_LENGTH).join("").trimEnd();
}
