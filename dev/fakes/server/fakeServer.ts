import type { ApiTransport } from "../../../src/core/platform/ApiTransport";
import type { Clock } from "../../../src/core/platform/Clock";
import type { NetworkMonitor } from "../../../src/core/platform/NetworkMonitor";
import { createAuthRoutes } from "./authRoutes";
import { createCatalogRoutes } from "./catalogRoutes";
import { createEntitlementRoutes } from "./entitlementRoutes";
import {
  createEntitlementSockets,
  type EntitlementSockets,
} from "./entitlementSockets";
import { createFakeHttpAdapter } from "./fakeHttpAdapter";
import { type FakeRequest, type FakeResponse, routeRequest } from "./routing";
import type { ServerState } from "./serverState";

/** The API in memory, with the development server's `/dev` routes. */
interface FakeServer extends ApiTransport, EntitlementSockets {
  /** Every request that arrived, oldest first. */
  requests: FakeRequest[];
  /** Takes the server down while the phone stays online. */
  setRunning(isRunning: boolean): void;
  /** Delays the response to each later request, on the fake clock. */
  setLatency(latencyMs: number): void;
  /** Replaces the response of an `endpoint` such as "GET /plans". Null restores its route. */
  overrideResponse(endpoint: string, response: FakeResponse | null): void;
}

export function createFakeServer(
  state: ServerState,
  clock: Clock,
  networkMonitor: NetworkMonitor,
): FakeServer {
  const requests: FakeRequest[] = [];
  const overrides = new Map<string, FakeResponse | null>();
  let isRunning = true;
  let latencyMs = 0;
  const isReachable = (): boolean => isRunning && networkMonitor.isOnline();

  const sockets = createEntitlementSockets(state, clock, isReachable);
  const context = { state, clock, notifySockets: sockets.notifySockets };
  const routes = [
    ...createAuthRoutes(context),
    ...createCatalogRoutes(context),
    ...createEntitlementRoutes(context),
  ];

  function handleRequest(request: FakeRequest): FakeResponse {
    requests.push(request);
    return overrides.get(request.endpoint) ?? routeRequest(routes, request);
  }

  return {
    ...sockets,
    baseUrl: "https://api.dozemark.test",
    httpAdapter: createFakeHttpAdapter(clock, (request) => ({
      response: isReachable() ? handleRequest(request) : null,
      latencyMs,
    })),
    requests,
    setRunning(value) {
      isRunning = value;
    },
    setLatency(value) {
      latencyMs = value;
    },
    overrideResponse(endpoint, response) {
      overrides.set(endpoint, response);
    },
  };
}
