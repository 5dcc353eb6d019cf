import {
  createEventEmitter,
  type EventSource,
} from "../../src/core/eventEmitter";
import type { Clock, ClockEvents } from "../../src/core/platform/Clock";
import { MS_PER_SECOND } from "../../src/core/time/constants";

interface SimulationEvents {
  /** Simulated time passed. Emitted before the tick, so that other fakes can catch up. */
  advanced: { elapsedMs: number };
}

export interface FakeClock extends Clock {
  simulation: EventSource<SimulationEvents>;
  /** Jumps to `timeMs` with a single tick, as a suspended app sees it. Audio does not advance. */
  setTime(timeMs: number): void;
  /** Simulates `durationMs` in ticks of one second, and lets pending work finish after each. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createFakeClock(
  startTimeMs: number,
  flushPendingTasks: () => Promise<void>,
): FakeClock {
  const { addListener, emitEvent } = createEventEmitter<ClockEvents>();
  const simulation = createEventEmitter<SimulationEvents>();
  let currentTimeMs = startTimeMs;

  return {
    addListener,
    simulation,
    getTimeMs: () => currentTimeMs,
    getUtcOffsetMin: () => 0,
    uses24HourFormat: () => true,
    setTime(timeMs) {
      currentTimeMs = timeMs;
      emitEvent("tick");
    },
    async advanceTime(durationMs) {
      await flushPendingTasks();
      for (
        let remainingMs = durationMs;
        remainingMs > 0;
        remainingMs -= MS_PER_SECOND
      ) {
        const elapsedMs = Math.min(remainingMs, MS_PER_SECOND);
        currentTimeMs += elapsedMs;
        simulation.emitEvent("advanced", { elapsedMs });
        emitEvent("tick");
        await flushPendingTasks();
      }
    },
  };
}
