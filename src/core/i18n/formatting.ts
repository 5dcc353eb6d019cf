import { i18n } from ".";

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

/** "1.0×" or "1.25×". */
export function formatSpeed(speed: number): string {
  return i18n.t("speed", { speed: speed.toFixed(2).replace(/0$/, "") });
}

/** "0.4 MB", "229 MB" or "1.2 GB". */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GIGABYTE) {
    return i18n.t("size.gigabytes", {
      size: (sizeBytes / BYTES_PER_GIGABYTE).toFixed(1),
    });
  }
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return i18n.t("size.megabytes", {
    size: Number(megabytes.toFixed(megabytes < 10 ? 1 : 0)),
  });
}
