import { type AxiosAdapter, AxiosError } from "axios";

import type { Clock } from "../../../src/core/platform/Clock";
import type { FakeRequest, FakeResponse } from "./routing";

/** `response` is null when the server cannot be reached. */
type RequestHandler = (request: FakeRequest) => {
  response: FakeResponse | null;
  latencyMs: number;
};

function waitUntilTime(clock: Clock, timeMs: number): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = clock.addListener("tick", () => {
      if (clock.getTimeMs() >= timeMs) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Fails as axios's XMLHttpRequest adapter does, with latency and the timeout measured on `clock`. */
export function createFakeHttpAdapter(
  clock: Clock,
  handleRequest: RequestHandler,
): AxiosAdapter {
  return async (config) => {
    const { method = "get", url, params = {}, data, headers } = config;
    const timeoutMs = config.timeout || Infinity;
    const { response, latencyMs } = handleRequest({
      endpoint: `${method.toUpperCase()} ${url}`,
      query: params,
      body: data ? JSON.parse(data) : undefined,
      token: /^Bearer (.+)$/.exec(String(headers.Authorization))?.[1] ?? null,
    });

    if (!response) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if (latencyMs > 0) {
      const delayMs = Math.min(latencyMs, timeoutMs);
      await waitUntilTime(clock, clock.getTimeMs() + delayMs);
    }
    if (latencyMs > timeoutMs) {
      const code = config.transitional?.clarifyTimeoutError
        ? AxiosError.ETIMEDOUT
        : AxiosError.ECONNABORTED;
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, code, config);
    }
    const axiosResponse = { ...response, statusText: "", headers: {}, config };
    if (!config.validateStatus?.(response.status)) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, undefined, config, null, axiosResponse);
    }
    return axiosResponse;
  };
}
