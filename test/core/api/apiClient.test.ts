import axios from "axios";

import { createErrorResponse } from "../../../dev/fakes/server/routing";
import { createApiClient } from "../../../src/core/api/apiClient";
import {
  fetchEntitlement,
  fetchPlans,
} from "../../../src/core/api/entitlementApi";
import { createTestPlatform } from "../../support/testPlatform";

function createClient(token: string | null = null) {
  const { server, clock } = createTestPlatform();
  const invalidateToken = jest.fn();
  const client = createApiClient(server, {
    getToken: () => token,
    invalidateToken,
  });
  return { client, server, clock, invalidateToken };
}

test("sends the token as a bearer header", async () => {
  const { client, server } = createClient("secret");
  await fetchPlans(client).catch(() => {});
  expect(server.requests[0].token).toBe("secret");
});

test("an authenticated request without a token is not sent", async () => {
  const { client, server } = createClient();
  await expect(fetchEntitlement(client)).rejects.toMatchObject({
    code: "unauthorized",
  });
  expect(server.requests).toEqual([]);
});

test("a 401 invalidates the token that was sent", async () => {
  const { client, invalidateToken } = createClient("revoked");
  await fetchEntitlement(client).catch(() => {});
  expect(invalidateToken).toHaveBeenCalledWith("revoked");
});

test("a server error keeps the token", async () => {
  const { client, server, invalidateToken } = createClient("secret");
  server.overrideResponse(
    "GET /plans",
    createErrorResponse("database_unavailable"),
  );
  await fetchPlans(client).catch(() => {});
  expect(invalidateToken).not.toHaveBeenCalled();
});

test("a response within 15 s is accepted", async () => {
  const { client, server, clock } = createClient();
  server.setLatency(15_000);
  const [plans] = await Promise.all([
    fetchPlans(client),
    clock.advanceTime(15_000),
  ]);
  expect(plans).toHaveLength(2);
});

test("a request times out after 15 s", async () => {
  const { client, server, clock } = createClient();
  server.setLatency(16_000);
  await expect(
    Promise.all([fetchPlans(client), clock.advanceTime(15_000)]),
  ).rejects.toMatchObject({ code: "timeout" });
});

test("a stopped server is reported as unreachable", async () => {
  const { client, server } = createClient();
  server.setRunning(false);
  await expect(fetchPlans(client)).rejects.toMatchObject({
    code: "unreachable",
  });
});

test("an error response keeps its code and retry delay", async () => {
  const { client, server } = createClient();
  server.overrideResponse("GET /plans", createErrorResponse("rate_limited"));
  await expect(fetchPlans(client)).rejects.toMatchObject({
    code: "rate_limited",
    retryAfterSec: 1200,
  });
});

test.each([200, 502])(
  "an HTML page with status %i is an invalid response",
  async (status) => {
    const { client, server } = createClient();
    server.overrideResponse("GET /plans", {
      status,
      data: "<html>Maintenance</html>",
    });
    await expect(fetchPlans(client)).rejects.toMatchObject({
      code: "invalid_response",
    });
  },
);

test("an aborted request is a cancellation, not a connection error", async () => {
  const { client } = createClient();
  const error = await client
    .sendRequest({ url: "/plans", signal: AbortSignal.abort() })
    .catch((reason) => reason);
  expect(axios.isCancel(error)).toBe(true);
});
