import {
  CLOSE_CODE_UNAUTHORIZED,
  openEntitlementSocket,
} from "../../../core/api/entitlementApi";
import type { Socket } from "../../../core/platform/ApiTransport";
import type { ServiceContext } from "../../../core/ServiceContext";
import { getElapsedMs } from "../../../core/time/elapsedTime";
import type { AuthService } from "../../auth/services/AuthService";

const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not all reconnect at once after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return (delayMs * (1 + Math.random())) / 2;
}

/** Keeps the entitlement WebSocket open while the app is signed in, online and in the foreground. */
export function startLiveUpdates(
  { platform }: ServiceContext,
  auth: AuthService,
  onUpdate: () => void,
): void {
  const { apiTransport, appLifecycle, clock, networkMonitor } = platform;
  let connection: { token: string; socket: Socket } | null = null;
  let failureCount = 0;
  let closedAtMs = 0;
  let reconnectDelayMs = 0;

  function openConnection(token: string): void {
    const socket = openEntitlementSocket(apiTransport, token, {
      onUpdate() {
        failureCount = 0;
        onUpdate();
      },
      onClose(code) {
        connection = null;
        if (code === CLOSE_CODE_UNAUTHORIZED) {
          auth.invalidateToken(token);
        } else {
          closedAtMs = clock.getTimeMs();
          reconnectDelayMs = getReconnectDelayMs(failureCount);
          failureCount += 1;
        }
      },
    });
    connection = { token, socket };
  }

  function updateConnection(): void {
    const isActive = appLifecycle.isInForeground() && networkMonitor.isOnline();
    const token = isActive ? auth.getToken() : null;
    if (connection && connection.token !== token) {
      connection.socket.closeSocket();
      connection = null;
    }
    const isInBackoff =
      getElapsedMs(closedAtMs, clock.getTimeMs()) < reconnectDelayMs;
    if (!connection && token !== null && !isInBackoff) {
      openConnection(token);
    }
  }

  appLifecycle.addListener("enteredForeground", updateConnection);
  appLifecycle.addListener("enteredBackground", updateConnection);
  networkMonitor.addListener("connectivityChanged", updateConnection);
  auth.addListener("sessionChanged", updateConnection);
  clock.addListener("tick", updateConnection);
  updateConnection();
}
