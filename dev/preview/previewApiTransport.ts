import { AxiosError } from "axios";

import type { ApiSchemas } from "../../src/core/api/ApiSchemas";
import { createNetworkTransport } from "../../src/core/api/networkTransport";
import {
  createEventEmitter,
  type EventSource,
} from "../../src/core/eventEmitter";
import type { ApiTransport } from "../../src/core/platform/ApiTransport";
import type { NetworkMonitor } from "../../src/core/platform/NetworkMonitor";

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8000";

interface TransportEvents {
  /** The server has emailed a sign-in code. */
  codeSent: ApiSchemas["CodeRequest"];
}

export type PreviewApiTransport = ApiTransport & EventSource<TransportEvents>;

/** Reaches the development server, unless the panel has switched the connection off. */
export function createPreviewApiTransport(
  networkMonitor: NetworkMonitor,
): PreviewApiTransport {
  const transport = createNetworkTransport(API_URL);
  const { addListener, emitEvent } = createEventEmitter<TransportEvents>();

  return {
    ...transport,
    addListener,
    async httpAdapter(config) {
      if (!networkMonitor.isOnline()) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      const response = await transport.httpAdapter(config);
      if (config.url === "/auth/code") {
        emitEvent("codeSent", JSON.parse(config.data));
      }
      return response;
    },
  };
}
