import type { ApiSchemas } from "../../../src/core/api/ApiSchemas";

const STATUS_BY_ERROR_CODE: Record<ApiSchemas["ErrorCode"], number> = {
  wrong_code: 400,
  expired_code: 400,
  too_many_attempts: 400,
  unauthorized: 401,
  not_found: 404,
  method_not_allowed: 405,
  body_too_large: 413,
  query_too_long: 414,
  invalid_request: 422,
  invalid_email: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  email_unavailable: 503,
  provider_unavailable: 503,
};

const RETRY_AFTER_SEC = 20 * 60;

export interface FakeRequest {
  /** Such as "GET /plans". */
  endpoint: string;
  query: Record<string, string | number | undefined>;
  body: unknown;
  token: string | null;
}

export interface FakeResponse {
  status: number;
  data: unknown;
}

export interface FakeRoute {
  /** Such as "GET /discover/book/{source}/{id}". */
  endpoint: string;
  /** Returns the response body, or throws RouteError. */
  handleRequest(
    request: FakeRequest,
    pathParameters: Record<string, string>,
  ): unknown;
}

export class RouteError extends Error {
  readonly code: ApiSchemas["ErrorCode"];

  constructor(code: ApiSchemas["ErrorCode"]) {
    super(`The route answers with code ${code}`);
    this.code = code;
  }
}

export function createErrorResponse(
  code: ApiSchemas["ErrorCode"],
): FakeResponse {
  const data: ApiSchemas["ErrorResponse"] = {
    code,
    message: code,
    retryAfterSec: code === "rate_limited" ? RETRY_AFTER_SEC : null,
  };
  return { status: STATUS_BY_ERROR_CODE[code], data };
}

export function routeRequest(
  routes: FakeRoute[],
  request: FakeRequest,
): FakeResponse {
  for (const { endpoint, handleRequest } of routes) {
    const pattern = endpoint.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)");
    const match = new RegExp(`^${pattern}$`).exec(request.endpoint);
    if (!match) {
      continue;
    }
    try {
      const data = handleRequest(request, match.groups ?? {});
      return { status: data === undefined ? 204 : 200, data };
    } catch (error) {
      if (error instanceof RouteError) {
        return createErrorResponse(error.code);
      }
      throw error;
    }
  }
  return createErrorResponse("not_found");
}
