import type { EventSource } from "../eventEmitter";

export interface ClockEvents {
  /**
   * Fires about once a second while the process runs, also with the screen off.
   * A suspended process gets none, so compare deadlines instead of counting ticks.
   */
  tick: void;
}

export interface Clock extends EventSource<ClockEvents> {
  getTimeMs(): number;
  /** The offset of the device's time zone at `timeMs`, positive east of UTC. */
  getUtcOffsetMin(timeMs: number): number;
  uses24HourFormat(): boolean;
}
