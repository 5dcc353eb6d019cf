import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from "strtok3";

import { clampNumber } from "../math";

/** Each read crosses the native bridge as base64, so a larger one would block the JS thread. */
export const MAX_READ_BYTES = 256 * 1024;

export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the source. */
  readBytes(position: number, length: number): Promise<Uint8Array>;
}

/** Gives music-metadata random access to a file. It has no name or MIME type, so only content is used. */
export class StoredFileTokenizer extends AbstractRandomAccessTokenizer {
  readonly fileInfo: IRandomAccessFileInfo;
  private readonly readBytes: ByteSource["readBytes"];

  constructor({ sizeBytes, readBytes }: ByteSource) {
    super();
    this.fileInfo = { size: sizeBytes };
    this.readBytes = readBytes;
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const byteCount = clampNumber(this.fileInfo.size - position, 0, length);
    if (byteCount < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    for (let offset = 0; offset < byteCount; offset += MAX_READ_BYTES) {
      const chunkLength = Math.min(MAX_READ_BYTES, byteCount - offset);
      target.set(await this.readBytes(position + offset, chunkLength), offset);
    }
    return byteCount;
  }
}
