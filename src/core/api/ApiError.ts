import type { ApiSchemas } from "./ApiSchemas";

/** The server's codes, and three for a request that got no valid answer. */
type ApiErrorCode =
  ApiSchemas["ErrorCode"] | "timeout" | "unreachable" | "invalid_response";

export class ApiError extends Error {
  name = "ApiError";
  readonly code: ApiErrorCode;
  /** Set for `rate_limited`. */
  readonly retryAfterSec: number | null;

  constructor(code: ApiErrorCode, retryAfterSec: number | null = null) {
    super(`The API request failed with code ${code}`);
    this.code = code;
    this.retryAfterSec = retryAfterSec;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "timeout", "unreachable");
}
