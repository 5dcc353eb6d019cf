import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../core/ServiceContext";
import { createTaskQueue } from "../../../core/taskQueue";
import type { WatchCommand } from "../../../core/watch/messages";
import type { PlayerService } from "../../player/services/PlayerService";
import type { NightService } from "../../sleep/services/NightService";
import type { TimerService } from "../../timer/services/TimerService";

const VOLUME_STEP_DB = 2;

export interface ControlledServices {
  player: PlayerService;
  timer: TimerService;
  night: NightService;
}

export function createCommandExecutor(
  { store }: ServiceContext,
  { player, timer, night }: ControlledServices,
): (command: WatchCommand) => Promise<void> {
  // Each step starts from the stored volume, so it waits for the previous step's write.
  const volumeQueue = createTaskQueue();

  function changeVolume(stepCount: number): Promise<void> {
    const { volumeDb } = store.get(userSettingsAtom);
    return player.setVolume(volumeDb + stepCount * VOLUME_STEP_DB, "watch");
  }

  return async (command) => {
    switch (command.type) {
      case "play":
        return player.startPlayback("watch");
      case "pause":
        return player.pausePlayback("watch");
      case "skipBackward":
        return player.skipBySeconds(
          -store.get(userSettingsAtom).skipSec,
          "watch",
        );
      case "skipForward":
        return player.skipBySeconds(
          store.get(userSettingsAtom).skipSec,
          "watch",
        );
      case "changeVolume":
        return volumeQueue.enqueueTask(() => changeVolume(command.stepCount));
      case "startNight":
        return night.startNight("watch");
      case "endNight":
        return night.endNight();
      case "startTimer":
        return timer.startTimer({ mode: "minutes", minutes: command.minutes });
      case "startChapterTimer":
        return timer.startTimer({ mode: "endOfChapter" });
      case "cancelTimer":
        return timer.cancelTimer();
    }
  };
}
