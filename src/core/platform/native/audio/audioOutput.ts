import { AudioContext, type AudioNode } from "react-native-audio-api";

import type { AudioEngine } from "../../AudioEngine";

/** Fixed, because the device's preferred rate drops to 16 kHz while Bluetooth is on a call. */
const SAMPLE_RATE_HZ = 48_000;

/** The output stream, with a gain stage in front of it. */
export interface AudioOutput extends Pick<AudioEngine, "setGain" | "rampGain"> {
  context: AudioContext;
  inputNode: AudioNode;
}

export function createAudioOutput(): AudioOutput {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const gainNode = context.createGain();
  const gainParameter = gainNode.gain;
  /** Null once a ramp has started. The parameter's own value lags until audio renders. */
  let constantGain: number | null = 1;

  function setGain(gain: number): void {
    constantGain = gain;
    gainParameter.cancelScheduledValues(context.currentTime);
    gainParameter.setValueAtTime(gain, context.currentTime);
  }

  gainNode.connect(context.destination);

  return {
    context,
    inputNode: gainNode,
    setGain,
    rampGain(targetGain, durationSec) {
      // A ramp starts at the preceding automation event, however old that is.
      setGain(constantGain ?? gainParameter.value);
      constantGain = null;
      gainParameter.linearRampToValueAtTime(
        targetGain,
        context.currentTime + durationSec,
      );
    },
  };
}
