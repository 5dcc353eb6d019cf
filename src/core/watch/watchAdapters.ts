import { createEventEmitter } from "../eventEmitter";
import type { Clock } from "../platform/Clock";
import type { HeartRateSourceEvents } from "../platform/HeartRateSource";
import type { Platform } from "../platform/Platform";
import type {
  WatchConnectionEvents,
  WatchStatus,
} from "../platform/WatchConnection";
import { createCommandFilter } from "./commandFilter";
import {
  decodeWatchMessage,
  encodePhoneState,
  type WatchDisplay,
  type WatchReport,
} from "./messages";
import { emitSamples } from "./sampleEmission";
import {
  type ConnectionState,
  deriveWatchStatus,
  INITIAL_CONNECTION_STATE,
  isWatchMeasuring,
} from "./watchStatus";
import type { LinkStatus, WatchTransport } from "./WatchTransport";

export type WatchAdapters = Pick<
  Platform,
  "watchConnection" | "heartRateSource"
>;

/** The phone's side of docs/watch-protocol.md. It keeps no state that must outlive the process. */
export function createWatchAdapters(
  transport: WatchTransport,
  clock: Clock,
): WatchAdapters {
  const events = createEventEmitter<WatchConnectionEvents>();
  const sampleEvents = createEventEmitter<HeartRateSourceEvents>();
  const acceptCommand = createCommandFilter(clock);
  const state = { ...INITIAL_CONNECTION_STATE };
  let status: WatchStatus = state.linkStatus;
  let display: WatchDisplay | null = null;
  let shouldMeasure = false;
  let isOpen = false;

  function sendState(acknowledgedBatchNumber: number | null = null): void {
    if (isOpen && display) {
      transport.sendMessage(
        encodePhoneState({
          ...display,
          sentAtMs: Math.floor(clock.getTimeMs()),
          shouldMeasure,
          acknowledgedBatchNumber,
        }),
      );
    }
  }

  function launchWatchApp(): void {
    transport
      .launchWatchApp()
      .catch(() => events.emitEvent("failed", "launchRefused"));
  }

  /** Launches once per start of playback or reconnect, because a launch can light the watch's screen. */
  function launchWatchAppIfNeeded(): void {
    const isNightPlaying = shouldMeasure && display?.playback?.isPlaying;
    if (!isNightPlaying || state.linkStatus !== "connected") {
      state.reportsExpectedSinceMs = null;
    } else if (state.reportsExpectedSinceMs === null) {
      state.reportsExpectedSinceMs = clock.getTimeMs();
      if (!isWatchMeasuring(state, clock.getTimeMs())) {
        launchWatchApp();
      }
    }
  }

  function updateState(changes?: Partial<ConnectionState>): void {
    Object.assign(state, changes);
    launchWatchAppIfNeeded();
    const previousStatus = status;
    status = deriveWatchStatus(state, clock.getTimeMs());
    if (status === previousStatus) {
      return;
    }
    if (status === "unreachable" && state.linkStatus === "connected") {
      // The reports timed out: the launch was lost, or the system ended the watch app.
      launchWatchApp();
    }
    events.emitEvent("statusChanged", status);
  }

  function handleReport({ sensorStatus, batches }: WatchReport): void {
    updateState({ sensorStatus, lastReportAtMs: clock.getTimeMs() });
    emitSamples(sampleEvents, batches, clock.getTimeMs());
    sendState(batches.at(-1)?.number);
  }

  function handleMessage(text: string): void {
    const message = decodeWatchMessage(text);
    // A message that started the process arrives before the link status.
    state.linkStatus = "connected";
    state.isVersionSupported = message.type !== "unsupportedVersion";
    if (message.type === "report") {
      handleReport(message);
      return;
    }

    updateState();
    if (message.type !== "command") {
      events.emitEvent("failed", message.type);
    } else if (acceptCommand(message.issuedAtMs)) {
      events.emitEvent("command", message.command);
    } else {
      events.emitEvent("failed", "staleCommand");
    }
    sendState();
  }

  function handleLinkStatus(linkStatus: LinkStatus): void {
    // What one installation reported does not apply to the next.
    const isInstalled =
      linkStatus === "connected" || linkStatus === "unreachable";
    sendState();
    updateState({
      ...(isInstalled ? {} : INITIAL_CONNECTION_STATE),
      linkStatus,
    });
  }

  function setShouldMeasure(value: boolean): void {
    if (value !== shouldMeasure) {
      shouldMeasure = value;
      sendState();
      updateState();
    }
  }

  transport.addListener("message", handleMessage);
  transport.addListener("linkStatusChanged", handleLinkStatus);
  clock.addListener("tick", () => updateState());

  return {
    heartRateSource: {
      addListener: sampleEvents.addListener,
      startMeasurement: () => setShouldMeasure(true),
      stopMeasurement: () => setShouldMeasure(false),
    },
    watchConnection: {
      addListener: events.addListener,
      getStatus: () => status,
      updateDisplay(nextDisplay) {
        if (JSON.stringify(nextDisplay) !== JSON.stringify(display)) {
          display = nextDisplay;
          sendState();
          updateState();
        }
      },
      openConnection() {
        isOpen = true;
        transport.startListening();
      },
    },
  };
}
