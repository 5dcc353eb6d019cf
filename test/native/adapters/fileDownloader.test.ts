import "../mocks/installMocks";

import { DiskFullError } from "../../../src/core/platform/FileSystem";
import { createNativeFileDownloader } from "../../../src/core/platform/native/files/nativeFileDownloader";
import { flushPromises } from "../../support/testPlatform";
import { fileSystemModule } from "../mocks/fileSystem";
import { emitNativeEvent } from "../mocks/nativeEvents";

function startDownload(abortController = new AbortController()) {
  let job;
  fileSystemModule.downloadFile.mockImplementation(
    ({ jobId }) =>
      new Promise((resolve, reject) => {
        job = { jobId, resolve, reject };
      }),
  );
  const onProgress = jest.fn();
  const result = createNativeFileDownloader().downloadFile({
    url: "https://media.example.com/1.mp3",
    destinationPath: "books/1/1.part",
    signal: abortController.signal,
    onProgress,
  });
  return { ...job, result, onProgress, abortController };
}

test.each([1000, -1])(
  "completes a response whose length is %d",
  async (contentLength) => {
    const { jobId, resolve, result } = startDownload();
    emitNativeEvent("onDownloadBegin", { jobId, contentLength });
    resolve({ statusCode: 200, bytesWritten: 1000 });

    await expect(result).resolves.toBeUndefined();
  },
);

test("reports the received bytes", () => {
  const { jobId, onProgress } = startDownload();
  emitNativeEvent("onDownloadProgress", { jobId, bytesWritten: 400 });

  expect(onProgress.mock.calls).toEqual([[400]]);
});

test("rejects an HTTP error, which the library resolves", async () => {
  const { resolve, result } = startDownload();
  resolve({ statusCode: 503, bytesWritten: 0 });

  await expect(result).rejects.toThrow("status 503");
});

test("rejects a short body", async () => {
  const { jobId, resolve, result } = startDownload();
  emitNativeEvent("onDownloadBegin", { jobId, contentLength: 1000 });
  resolve({ statusCode: 200, bytesWritten: 600 });

  await expect(result).rejects.toThrow("600 of 1000 bytes");
});

test("rejects a dropped connection, for which iOS never settles", async () => {
  const { jobId, result } = startDownload();
  emitNativeEvent("onDownloadResumable", { jobId });

  await expect(result).rejects.toThrow("interrupted");
});

test("rejects with DiskFullError when no space is left", async () => {
  const { reject, result } = startDownload();
  reject(new Error("write failed: ENOSPC (No space left on device)"));

  await expect(result).rejects.toThrow(DiskFullError);
});

test("settles an abort only after the transfer has stopped", async () => {
  const { jobId, reject, result, abortController } = startDownload();
  abortController.abort();

  expect(fileSystemModule.stopDownload).toHaveBeenCalledWith(jobId);
  await expect(
    Promise.race([result, flushPromises().then(() => "pending")]),
  ).resolves.toBe("pending");
  reject(new Error("Download has been aborted"));
  await expect(result).rejects.toThrow("aborted");
});

test("starts no transfer for an aborted signal", async () => {
  const abortController = new AbortController();
  abortController.abort();

  await expect(startDownload(abortController).result).rejects.toThrow(
    "aborted",
  );
  expect(fileSystemModule.downloadFile).not.toHaveBeenCalled();
});
