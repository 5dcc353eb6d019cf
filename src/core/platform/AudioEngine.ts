import type { EventSource } from "../eventEmitter";

export interface AudioEngineEvents {
  /** Fires a few times a second while audio renders. */
  positionChanged: { filePositionSec: number };
  /** The audio ran out at `filePositionSec`. The file is closed. */
  ended: { filePositionSec: number };
  /** Decoding or output failed. The file is closed. */
  failed: Error;
}

/** Streams one file at a time. Speed and gain carry over to the next file. */
export interface AudioEngine extends EventSource<AudioEngineEvents> {
  /**
   * Replaces the open file with `filePath` (relative to app storage), paused at 0.
   * Rejects when the file is missing or cannot be decoded.
   */
  openFile(filePath: string): Promise<void>;
  closeFile(): void;
  /** Starts rendering, and restarts an output that the system stopped. Safe to repeat. */
  startPlayback(): Promise<void>;
  /** Silences the file at once, also while `startPlayback` is pending. */
  pausePlayback(): void;
  /** Stops the output stream, after which the system may suspend the process. */
  suspendOutput(): Promise<void>;
  seekToPosition(filePositionSec: number): void;
  setSpeed(speed: number): void;
  /** Cancels a running ramp. `gain` is linear, from 0 to 1. */
  setGain(gain: number): void;
  /** Ramps linearly from the current gain, on the audio clock. */
  rampGain(targetGain: number, durationSec: number): void;
}
