import type { FileDownloader } from "../../src/core/platform/FileDownloader";
import { MS_PER_SECOND } from "../../src/core/time/constants";
import type { SharedFakes } from "../fakes/sharedFakes";

const SLOW_BYTES_PER_SECOND = 40_000;
const SLOW_STEP_BYTES = 10_000;

export function createBrowserDownloader({
  fileSystem,
  networkMonitor,
}: SharedFakes): FileDownloader {
  const { conditions } = networkMonitor;

  /** Returns how many of `availableBytes` the simulated network has delivered. */
  async function throttleBytes(availableBytes: number): Promise<number> {
    if (!conditions.isSlow) {
      return availableBytes;
    }
    const stepBytes = Math.min(availableBytes, SLOW_STEP_BYTES);
    await new Promise((resolve) =>
      setTimeout(resolve, (stepBytes / SLOW_BYTES_PER_SECOND) * MS_PER_SECOND),
    );
    return stepBytes;
  }

  return {
    async downloadFile({ url, destinationPath, signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (response.status !== 200 || !response.body) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }

      let receivedBytes = 0;
      const simulatedNetwork = new TransformStream<Uint8Array, Uint8Array>({
        async transform(chunk, controller) {
          const endBytes = receivedBytes + chunk.length;
          while (receivedBytes < endBytes) {
            receivedBytes += await throttleBytes(endBytes - receivedBytes);
            if (
              signal.aborted ||
              conditions.dropsConnections ||
              !networkMonitor.isOnline()
            ) {
              throw new Error(`The connection to ${url} was closed`);
            }
            onProgress(receivedBytes);
          }
          controller.enqueue(chunk);
        },
      });
      const body = await new Response(
        response.body.pipeThrough(simulatedNetwork),
      ).arrayBuffer();
      await fileSystem.writeBytes(destinationPath, new Uint8Array(body));
    },
  };
}
