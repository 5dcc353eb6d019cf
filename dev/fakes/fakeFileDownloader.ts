import type { FileDownloader } from "../../src/core/platform/FileDownloader";
import type { FileSystem } from "../../src/core/platform/FileSystem";
import type { NetworkMonitor } from "../../src/core/platform/NetworkMonitor";

export interface FakeFileDownloader extends FileDownloader {
  /** Response bodies by URL. */
  remoteFiles: Map<string, Uint8Array>;
}

export function createFakeFileDownloader(
  fileSystem: FileSystem,
  networkMonitor: NetworkMonitor,
): FakeFileDownloader {
  const remoteFiles = new Map<string, Uint8Array>();

  return {
    remoteFiles,
    async downloadFile({ url, destinationPath, onProgress }) {
      const body = remoteFiles.get(url);
      if (!body || !networkMonitor.isOnline()) {
        throw new Error(`Download of ${url} failed`);
      }
      await fileSystem.writeBytes(destinationPath, body);
      onProgress(body.length);
    },
  };
}
