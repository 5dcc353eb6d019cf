import { AxiosError } from "axios";

import { createNetworkTransport } from "../../src/core/api/networkTransport";
import type { ApiTransport } from "../../src/core/platform/ApiTransport";
import type { NetworkMonitor } from "../../src/core/platform/NetworkMonitor";

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8000";

/** Reaches the development server, unless the panel has switched the connection off. */
export function createPreviewApiTransport(
  networkMonitor: NetworkMonitor,
): ApiTransport {
  const transport = createNetworkTransport(API_URL);
  return {
    ...transport,
    async httpAdapter(config) {
      if (!networkMonitor.isOnline()) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      return transport.httpAdapter(config);
    },
  };
}
