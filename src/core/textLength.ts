/** Counts code points, so an emoji is one character. */
export function getTrimmedLength(text: string): number {
  return [...text.trim()].length;
}
