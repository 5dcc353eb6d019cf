import axios, {
  AxiosError,
  type AxiosRequestConfig,
  HttpStatusCode,
} from "axios";

import type { ApiTransport } from "../platform/ApiTransport";
import { ApiError } from "./ApiError";
import type { ApiSchemas } from "./ApiSchemas";

const REQUEST_TIMEOUT_MS = 15_000;

/** `method` defaults to GET. */
type ApiRequest = Pick<
  AxiosRequestConfig,
  "method" | "params" | "data" | "signal"
> & { url: string };

/** A proxy in front of the server may answer with any body. */
type ErrorBody = Partial<ApiSchemas["ErrorResponse"]> | null;

/** Both methods resolve to the response body, and reject with ApiError unless `signal` aborted the request. */
export interface ApiClient {
  /** Sends the bearer token if there is one. */
  sendRequest<Body>(request: ApiRequest): Promise<Body>;
  /** Without a token, rejects with `unauthorized` and sends nothing. */
  sendAuthenticatedRequest<Body>(request: ApiRequest): Promise<Body>;
}

export interface Credentials {
  getToken(): string | null;
  /** Reports that the server refused `token`, which may have been replaced in the meantime. */
  invalidateToken(token: string): void;
}

function convertError({ code, response }: AxiosError<ErrorBody>): ApiError {
  if (!response) {
    return new ApiError(
      code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable",
    );
  }
  if (response.status === HttpStatusCode.Unauthorized) {
    return new ApiError("unauthorized");
  }
  return new ApiError(
    response.data?.code ?? "invalid_response",
    response.data?.retryAfterSec,
  );
}

export function createApiClient(
  { baseUrl, httpAdapter }: ApiTransport,
  credentials: Credentials,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // The token must never go to another host.
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const token = credentials.getToken();
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    try {
      const response = await http.request<Body>({ ...request, headers });
      return response.data;
    } catch (error) {
      if (request.signal?.aborted || !axios.isAxiosError<ErrorBody>(error)) {
        throw error;
      }
      const apiError = convertError(error);
      if (apiError.code === "unauthorized" && token !== null) {
        credentials.invalidateToken(token);
      }
      throw apiError;
    }
  }

  return {
    sendRequest,
    sendAuthenticatedRequest: (request) =>
      credentials.getToken() === null
        ? Promise.reject(new ApiError("unauthorized"))
        : sendRequest(request),
  };
}
