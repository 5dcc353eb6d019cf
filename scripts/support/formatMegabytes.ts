const BYTES_PER_MEGABYTE = 1e6;

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
