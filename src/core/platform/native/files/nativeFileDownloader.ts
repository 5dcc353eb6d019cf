import { downloadFile, stopDownload } from "@dr.pogodin/react-native-fs";

import { MS_PER_DAY } from "../../../time/constants";
import type { DownloadRequest, FileDownloader } from "../../FileDownloader";
import { getAbsolutePath, rethrowWriteError } from "./appStorage";

const HTTP_OK = 200;
const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 500;

/** Settles only after the native transfer has stopped writing, so the caller can delete the file. */
async function transferFile({
  url,
  destinationPath,
  signal,
  onProgress,
}: DownloadRequest): Promise<void> {
  /** Negative when the response has no Content-Length. */
  let expectedBytes = -1;
  let reportInterruption: () => void;
  const interruption = new Promise<never>((_, reject) => {
    reportInterruption = () =>
      reject(new Error("The transfer was interrupted"));
  });

  const { jobId, promise } = downloadFile({
    fromUrl: url,
    toFile: getAbsolutePath(destinationPath),
    background: true,
    backgroundTimeout: MS_PER_DAY,
    cacheable: false,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    readTimeout: READ_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin({ contentLength }) {
      expectedBytes = contentLength;
    },
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
    // On iOS, `promise` never settles for a stopped transfer that could be resumed.
    resumable: () => reportInterruption(),
  });
  const stopTransfer = (): void => stopDownload(jobId);

  signal.addEventListener("abort", stopTransfer);
  const { statusCode, bytesWritten } = await Promise.race([
    promise,
    interruption,
  ]).finally(() => signal.removeEventListener("abort", stopTransfer));

  if (statusCode !== HTTP_OK) {
    throw new Error(`The server responded with status ${statusCode}`);
  }
  if (bytesWritten < expectedBytes) {
    throw new Error(`Received ${bytesWritten} of ${expectedBytes} bytes`);
  }
}

export function createNativeFileDownloader(): FileDownloader {
  return {
    async downloadFile(request) {
      if (!request.signal.aborted) {
        await transferFile(request).catch(rethrowWriteError);
      }
      if (request.signal.aborted) {
        throw new Error("The download was aborted");
      }
    },
  };
}
