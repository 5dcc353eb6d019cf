import { atom } from "jotai";

import { createServiceAtom } from "../../../atoms/serviceAtoms";
import type {
  BookDownload,
  DownloadService,
} from "../services/DownloadService";

export const downloadServiceAtom =
  createServiceAtom<DownloadService>("DownloadService");

/** The books that have sections left to download, by book id. */
export const bookDownloadsAtom = atom<ReadonlyMap<string, BookDownload>>(
  new Map(),
);

/** By book id. Separate from `bookDownloadsAtom`, because it changes every second. */
export const receivedBytesAtom = atom<ReadonlyMap<string, number>>(new Map());
