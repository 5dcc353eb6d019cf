import type { FileContent } from "../fakes/fakeFileSystem";

const EMPTY_DATA_URL = "data:,";
const objectUrls = new WeakMap<FileContent, string>();

/** A missing file gets a URL that fails to decode, as its file URI would on a phone. */
export function getObjectUrl(content: FileContent | undefined): string {
  if (!content) {
    return EMPTY_DATA_URL;
  }
  const url =
    objectUrls.get(content) ??
    URL.createObjectURL(new Blob([content as BlobPart]));
  objectUrls.set(content, url);
  return url;
}
