import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";
import { CLOSE_CODE_UNAUTHORIZED } from "../../../src/core/api/entitlementApi";
import { CLOSE_CODE_ABNORMAL } from "../../../src/core/api/networkTransport";
import type {
  ApiTransport,
  SocketHandlers,
} from "../../../src/core/platform/ApiTransport";
import type { Clock } from "../../../src/core/platform/Clock";
import { getEntitlement, type ServerState } from "./serverState";

export interface EntitlementSockets extends Pick<ApiTransport, "openSocket"> {
  notifySockets(): void;
  /** Closes every socket, as a server restart does. */
  dropSockets(): void;
  getSocketCount(): number;
}

export function createEntitlementSockets(
  state: ServerState,
  clock: Clock,
  isReachable: () => boolean,
): EntitlementSockets {
  /** The token is null until the client has authenticated. */
  const tokensByClient = new Map<SocketHandlers, string | null>();

  function disconnectClient(client: SocketHandlers, code: number): void {
    if (tokensByClient.delete(client)) {
      client.onClose(code);
    }
  }

  function pushEntitlement(client: SocketHandlers, token: string): void {
    const email = state.emailsByToken.get(token);
    if (email === undefined) {
      disconnectClient(client, CLOSE_CODE_UNAUTHORIZED);
      return;
    }
    const message: ApiSchemas["EntitlementMessage"] = {
      type: "entitlement",
      entitlement: getEntitlement(state, email, clock.getTimeMs()),
    };
    client.onMessage(JSON.stringify(message));
  }

  return {
    openSocket(_path, client) {
      tokensByClient.set(client, null);
      void Promise.resolve().then(() =>
        isReachable() && tokensByClient.has(client)
          ? client.onOpen()
          : disconnectClient(client, CLOSE_CODE_ABNORMAL),
      );
      return {
        sendText(text) {
          const { token } = JSON.parse(text) as ApiSchemas["AuthenticateMessage"];
          tokensByClient.set(client, token);
          pushEntitlement(client, token);
        },
        closeSocket: () => void tokensByClient.delete(client),
      };
    },
    notifySockets() {
      for (const [client, token] of [...tokensByClient]) {
        if (token !== null) {
          pushEntitlement(client, token);
        }
      }
    },
    dropSockets() {
      for (const client of [...tokensByClient.keys()]) {
        disconnectClient(client, CLOSE_CODE_ABNORMAL);
      }
    },
    getSocketCount: () => tokensByClient.size,
  };
}
