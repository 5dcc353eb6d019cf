import { clampNumber } from "../../src/core/math";
import type { AudioEngine } from "../../src/core/platform/AudioEngine";
import type { Clock } from "../../src/core/platform/Clock";
import { MS_PER_SECOND } from "../../src/core/time/constants";

export interface GainControl extends Pick<AudioEngine, "setGain" | "rampGain"> {
  getGain(): number;
}

/** A gain whose ramps follow `clock`, so they speed up with simulated time. */
export function createGainControl(clock: Clock): GainControl {
  let targetGain = 1;
  let ramp: { startGain: number; startMs: number; durationMs: number } | null =
    null;

  function getGain(): number {
    if (!ramp) {
      return targetGain;
    }
    const fraction = clampNumber(
      (clock.getTimeMs() - ramp.startMs) / ramp.durationMs,
      0,
      1,
    );
    return ramp.startGain + (targetGain - ramp.startGain) * fraction;
  }

  return {
    getGain,
    setGain(gain) {
      ramp = null;
      targetGain = gain;
    },
    rampGain(gain, durationSec) {
      ramp = {
        startGain: getGain(),
        startMs: clock.getTimeMs(),
        durationMs: Math.max(1, durationSec * MS_PER_SECOND),
      };
      targetGain = gain;
    },
  };
}
