export interface DownloadRequest {
  url: string;
  /** Relative to app storage. Its directory must exist. */
  destinationPath: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export interface FileDownloader {
  /**
   * Rejects on a status other than 200, a dropped connection, a short body, a full disk
   * (DiskFullError) or an abort. The caller deletes the partial file.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
}
