import type { FileDownloader } from "../../src/core/platform/FileDownloader";
import type { SharedFakes } from "../fakes/sharedFakes";

export function createBrowserDownloader({
  fileSystem,
}: SharedFakes): FileDownloader {
  return {
    async downloadFile({ url, destinationPath, signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (response.status !== 200) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      const body = new Uint8Array(await response.arrayBuffer());
      await fileSystem.writeBytes(destinationPath, body);
      onProgress(body.length);
    },
  };
}
