import type { WatchStatus } from "../platform/WatchConnection";
import { MS_PER_MINUTE } from "../time/constants";
import type { WatchReport } from "./messages";
import type { LinkStatus } from "./WatchTransport";

/** A measuring watch reports every 10 s. */
const REPORT_TIMEOUT_MS = 45_000;

/** A watch that has lost the phone keeps measuring for this long. */
const MEASUREMENT_TIMEOUT_MS = 30 * MS_PER_MINUTE;

export interface ConnectionState {
  linkStatus: LinkStatus;
  isVersionSupported: boolean;
  sensorStatus: WatchReport["sensorStatus"];
  lastReportAtMs: number;
  /** Null unless a night is playing and the link is connected. */
  reportsExpectedSinceMs: number | null;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  linkStatus: "notPaired",
  isVersionSupported: true,
  sensorStatus: "idle",
  lastReportAtMs: -Infinity,
  reportsExpectedSinceMs: null,
};

export function isWatchMeasuring(
  { sensorStatus, lastReportAtMs }: ConnectionState,
  timeMs: number,
): boolean {
  return (
    sensorStatus === "measuring" &&
    timeMs - lastReportAtMs < MEASUREMENT_TIMEOUT_MS
  );
}

export function deriveWatchStatus(
  state: ConnectionState,
  timeMs: number,
): WatchStatus {
  if (state.linkStatus !== "connected") {
    return state.linkStatus;
  }
  if (!state.isVersionSupported) {
    return "appNotInstalled";
  }
  if (state.sensorStatus === "permissionDenied") {
    return "permissionDenied";
  }
  // iOS cannot tell a closed watch app from a watch out of range, so only missing reports show the latter.
  const waitingSinceMs = Math.max(
    state.reportsExpectedSinceMs ?? timeMs,
    state.lastReportAtMs,
  );
  return timeMs - waitingSinceMs < REPORT_TIMEOUT_MS
    ? "connected"
    : "unreachable";
}
