import { userSettingsAtom } from "../../../../atoms/settingsAtoms";
import type { EventSource } from "../../../../core/eventEmitter";
import type { ServiceContext } from "../../../../core/ServiceContext";
import { addRollbackListener } from "../../../../core/time/clockRollback";
import { MS_PER_SECOND } from "../../../../core/time/constants";
import type { FadeReason, PlayerEvents, PlayerService } from "../PlayerService";
import type { PlaybackController } from "./playbackController";

interface VolumeController extends Pick<
  PlayerService,
  "startFade" | "cancelFade"
> {
  /** Applies the volume setting. A running fade continues from there. */
  applyVolume(): void;
}

interface Fade {
  reason: FadeReason;
  endsAtMs: number;
  durationMs: number;
}

function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function createVolumeController(
  { store, platform }: ServiceContext,
  controller: PlaybackController,
  { addListener }: EventSource<PlayerEvents>,
): VolumeController {
  const { audioEngine, clock } = platform;
  const fades = new Map<FadeReason, Fade>();

  function findEarliestFade(): Fade | undefined {
    return [...fades.values()]
      .sort((left, right) => left.endsAtMs - right.endsAtMs)
      .at(0);
  }

  const getRemainingMs = (fade: Fade): number =>
    Math.max(0, fade.endsAtMs - clock.getTimeMs());

  function applyVolume(): void {
    const fadeFactors = [...fades.values()].map(
      (fade) => getRemainingMs(fade) / fade.durationMs,
    );
    audioEngine.setGain(
      convertDecibelsToGain(store.get(userSettingsAtom).volumeDb) *
        Math.min(1, ...fadeFactors),
    );

    const earliestFade = findEarliestFade();
    if (earliestFade) {
      audioEngine.rampGain(0, getRemainingMs(earliestFade) / MS_PER_SECOND);
    }
  }

  function stopIfFadeEnded(): void {
    const fade = findEarliestFade();
    if (fade && getRemainingMs(fade) === 0) {
      controller.stopPlayback(
        fade.reason === "nightTimeout" ? "timer" : fade.reason,
      );
    }
  }

  addRollbackListener(clock, (rollbackMs) => {
    for (const fade of fades.values()) {
      fade.endsAtMs -= rollbackMs;
    }
  });
  clock.addListener("tick", stopIfFadeEnded);
  addListener("positionChanged", stopIfFadeEnded);
  addListener("stopped", () => fades.clear());
  addListener("started", applyVolume);

  return {
    applyVolume,
    startFade(reason, durationSec) {
      if (controller.getState().isPlaying && !fades.has(reason)) {
        const durationMs = Math.max(1, durationSec * MS_PER_SECOND);
        fades.set(reason, {
          reason,
          durationMs,
          endsAtMs: clock.getTimeMs() + durationMs,
        });
        applyVolume();
      }
    },
    cancelFade(reason) {
      if (fades.delete(reason)) {
        applyVolume();
      }
    },
  };
}
