export interface PickedFile {
  uri: string;
  name: string;
  /** Null when the file provider does not report it. */
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Returns an empty list when the listener cancels. */
  pickAudioFiles(): Promise<PickedFile[]>;
}
