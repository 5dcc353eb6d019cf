import type { ImportProgress } from "./fileStaging";

/** The failure of the last batch. Only after "filesRejected" may books have been added. */
export type ImportReport =
  | { status: "filesRejected"; fileNames: string[] }
  | { status: "diskFull"; requiredBytes: number }
  | { status: "tooManyFiles"; maxFileCount: number }
  | { status: "writeFailed" };

export interface RunningImport {
  status: "importing";
  /** Null until the first file starts. */
  progress: ImportProgress | null;
  isCanceling: boolean;
}

export type ImportState = { status: "idle" } | RunningImport | ImportReport;

export interface ImportService {
  /**
   * Opens the file picker and imports the selection; the outcome goes to `importStateAtom`. Does
   * nothing while an import runs. Rejects only when the picker fails.
   */
  importFiles(): Promise<void>;
  /** Discards the running batch. A copy cannot be interrupted, so the current one finishes first. */
  cancelImport(): void;
  dismissReport(): void;
}
