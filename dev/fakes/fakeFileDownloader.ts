import type { FileDownloader } from "../../src/core/platform/FileDownloader";
import type { FileSystem } from "../../src/core/platform/FileSystem";
import type { NetworkMonitor } from "../../src/core/platform/NetworkMonitor";

interface StalledTransfer {
  resumeTransfer(): void;
  dropConnection(): void;
}

interface FakeFileDownloader extends FileDownloader {
  /** Response bodies by URL. Any other URL returns status 404. */
  remoteFiles: Map<string, Uint8Array>;
  /** A transfer of one of these URLs stalls with half of the file written. */
  stallingUrls: Set<string>;
  /** By URL. */
  stalledTransfers: Map<string, StalledTransfer>;
  /** In order, with repetitions. */
  requestedUrls: string[];
}

export function createFakeFileDownloader(
  fileSystem: FileSystem,
  networkMonitor: NetworkMonitor,
): FakeFileDownloader {
  const remoteFiles = new Map<string, Uint8Array>();
  const stallingUrls = new Set<string>();
  const stalledTransfers = new Map<string, StalledTransfer>();
  const requestedUrls: string[] = [];

  function stallTransfer(url: string, signal: AbortSignal): Promise<void> {
    return new Promise<void>((resumeTransfer, reject) => {
      const dropConnection = (): void =>
        reject(new Error(`The connection to ${url} was closed`));
      stalledTransfers.set(url, { resumeTransfer, dropConnection });
      signal.addEventListener("abort", dropConnection);
      if (signal.aborted) {
        dropConnection();
      }
    }).finally(() => stalledTransfers.delete(url));
  }

  return {
    remoteFiles,
    stallingUrls,
    stalledTransfers,
    requestedUrls,
    async downloadFile({ url, destinationPath, signal, onProgress }) {
      requestedUrls.push(url);
      if (!networkMonitor.isOnline()) {
        throw new Error(`GET ${url} failed because the device is offline`);
      }
      const body = remoteFiles.get(url);
      if (!body) {
        throw new Error(`GET ${url} returned status 404`);
      }
      if (stallingUrls.has(url)) {
        const firstHalf = body.slice(0, body.length / 2);
        await fileSystem.writeBytes(destinationPath, firstHalf);
        onProgress(firstHalf.length);
        await stallTransfer(url, signal);
      }
      await fileSystem.writeBytes(destinationPath, body);
      onProgress(body.length);
    },
  };
}
