import { isPremiumAtom } from "../../../atoms/premiumAtoms";
import { userSettingsAtom } from "../../../atoms/settingsAtoms";
import type { ServiceContext } from "../../../core/ServiceContext";
import { activeNightAtom } from "../../sleep/atoms/nightAtoms";
import { sleepTimerAtom } from "../../timer/atoms/timerAtoms";
import {
  type ControlledServices,
  createCommandExecutor,
} from "./commandExecutor";
import { getWatchDisplay } from "./watchDisplay";

const DISPLAYED_ATOMS = [
  userSettingsAtom,
  isPremiumAtom,
  activeNightAtom,
  sleepTimerAtom,
];
const DISPLAYED_EVENTS = [
  "started",
  "stopped",
  "seeked",
  "bookChanged",
] as const;

/** Keeps the watch's display current and executes its commands. `services` must have restored their state. */
export function startWatchService(
  context: ServiceContext,
  services: ControlledServices,
): void {
  const { logger, store } = context;
  const { audioSession, clock, watchConnection } = context.platform;
  const executeCommand = createCommandExecutor(context, services);

  const updateDisplay = (): void =>
    watchConnection.updateDisplay(getWatchDisplay(context, services.player));

  DISPLAYED_ATOMS.forEach((atom) => store.sub(atom, updateDisplay));
  DISPLAYED_EVENTS.forEach((name) =>
    services.player.addListener(name, updateDisplay),
  );
  // The chapter and the timer's remaining minutes change with time alone.
  clock.addListener("tick", updateDisplay);

  watchConnection.addListener("command", (command) =>
    logger.logRejection(
      "watch.commandFailed",
      // iOS wakes a suspended app only briefly for a message.
      audioSession.runBackgroundTask(() => executeCommand(command)),
    ),
  );
  watchConnection.addListener("statusChanged", (status) =>
    logger.logEvent("watch.statusChanged", status),
  );
  watchConnection.addListener("failed", (reason) =>
    logger.logEvent("watch.failed", reason),
  );

  updateDisplay();
  watchConnection.openConnection();
}
