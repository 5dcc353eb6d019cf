import {
  createEventEmitter,
  type EventSource,
} from "../../src/core/eventEmitter";
import type {
  WatchConnection,
  WatchConnectionEvents,
  WatchStatus,
} from "../../src/core/platform/WatchConnection";
import type { WatchCommand, WatchDisplay } from "../../src/core/watch/messages";

interface SimulationEvents {
  displayChanged: void;
}

export interface FakeWatchConnection extends WatchConnection {
  simulation: EventSource<SimulationEvents>;
  setStatus(status: WatchStatus): void;
  /** Whether the watch app can exchange messages. Its controls need no heart-rate permission. */
  isReachable(): boolean;
  /** Null until the phone has set a display. */
  getDisplay(): WatchDisplay | null;
  /** Operates a control on the watch. The command is lost while the watch is not reachable. */
  sendCommand(command: WatchCommand): void;
}

export function createFakeWatchConnection(): FakeWatchConnection {
  const { addListener, emitEvent } =
    createEventEmitter<WatchConnectionEvents>();
  const simulation = createEventEmitter<SimulationEvents>();
  let currentStatus: WatchStatus = "connected";
  let currentDisplay: WatchDisplay | null = null;
  let isOpen = false;

  const isReachable = (): boolean =>
    isOpen && ["connected", "permissionDenied"].includes(currentStatus);

  return {
    addListener,
    simulation,
    isReachable,
    getStatus: () => currentStatus,
    getDisplay: () => currentDisplay,
    openConnection() {
      isOpen = true;
    },
    updateDisplay(display) {
      if (JSON.stringify(display) !== JSON.stringify(currentDisplay)) {
        currentDisplay = display;
        simulation.emitEvent("displayChanged");
      }
    },
    setStatus(status) {
      currentStatus = status;
      emitEvent("statusChanged", status);
    },
    sendCommand(command) {
      if (isReachable()) {
        emitEvent("command", command);
      }
    },
  };
}
